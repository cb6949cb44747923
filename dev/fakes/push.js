import { createPollingPushGateway } from '../../src/push/createPollingPushGateway';

// Above any real sequence number, so that it replaces no real notification.
const SCRIPTED_SEQUENCE = 2 ** 31;

/** The phone's polling gateway, plus messages that a script emits without the server. */
export const createFakePush = () => {
  const handlers = new Set();

  const createPushGateway = store => {
    const gateway = createPollingPushGateway(store, 'android');
    return {
      register: gateway.register,
      onMessage: handler => {
        const stopPolling = gateway.onMessage(handler);
        handlers.add(handler);
        return () => {
          handlers.delete(handler);
          stopPolling();
        };
      },
    };
  };

  const emitTransferReceived = () =>
    handlers.forEach(handler =>
      handler({
        sequence: SCRIPTED_SEQUENCE,
        type: 'credit',
        values: {
          movementType: 'transferIn',
          amountCents: 20000,
          counterparty: 'Luis M. · 3907',
        },
        isRead: false,
        createdAt: new Date().toISOString(),
      }),
    );

  return { createPushGateway, push: { emitTransferReceived } };
};
