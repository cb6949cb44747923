import { act } from '@testing-library/react-native';

import { createSuccess, REFUSALS } from '../../dev/fakes/api/responses';
import * as samples from '../../dev/fakes/api/samples';
import {
  advanceSeconds,
  createDeferred,
  enterPin,
  fakes,
  pressButton,
  renderSignedIn,
  restartApp,
  setAppState,
} from '../../test/renderApp';

const POLL = 'GET /notifications';
const TRANSFER = {
  sequence: 1,
  type: 'credit',
  values: {
    movementId: 'movement-1',
    movementType: 'transferIn',
    amountCents: 20000,
    counterparty: 'Luis M. · 3907',
  },
  isRead: false,
  createdAt: samples.SAMPLE_TIME,
};

const setNotifications = items =>
  fakes.api.setResponse(POLL, ({ query }) =>
    createSuccess({
      items: items.filter(({ sequence }) => sequence > Number(query.after)),
      nextCursor: null,
    }),
  );
const countRequests = operation => fakes.api.listRequests(operation).length;
const listTitles = () =>
  fakes.adapters.notifications.listDisplayed().map(({ title }) => title);

beforeEach(() =>
  fakes.adapters.permissions.setStatus('notifications', 'granted'),
);

it('sends no push request before Home has loaded', async () => {
  fakes.api.setResponse('GET /home', () => createDeferred().promise);
  await renderSignedIn();

  await advanceSeconds(5);

  expect(countRequests('PUT /me/device') + countRequests(POLL)).toBe(0);
});

it('registers the phone once per sign-in', async () => {
  await renderSignedIn();
  await restartApp();
  await enterPin();

  expect(countRequests('PUT /me/device')).toBe(1);
});

it('polls every 15 seconds', async () => {
  await renderSignedIn();

  await advanceSeconds(31);

  expect(countRequests(POLL)).toBe(2);
});

it('polls every 2 seconds while the code to receive is shown', async () => {
  fakes.api.setResponse(
    'GET /me/receive-code',
    createSuccess({
      recipientToken: 'token-1',
      alias: samples.user.alias,
      expiresAt: samples.token.expiresAt,
    }),
  );
  await renderSignedIn();
  await pressButton('Enviar');
  await pressButton('Mi código para recibir');

  await advanceSeconds(7);

  expect(countRequests(POLL)).toBe(3);
});

it('does not poll in the background', async () => {
  await renderSignedIn();
  await setAppState('background');

  await advanceSeconds(60);

  expect(countRequests(POLL)).toBe(0);
});

it('doubles the interval after each failure', async () => {
  fakes.api.setResponse(POLL, REFUSALS.internalError);
  await renderSignedIn();

  await advanceSeconds(15 + 30 + 60 + 1);

  expect(countRequests(POLL)).toBe(3);
});

it('shows a message once, also across a restart', async () => {
  setNotifications([TRANSFER]);
  await renderSignedIn();
  await advanceSeconds(31);

  await restartApp();
  await enterPin();
  await advanceSeconds(16);

  expect(listTitles()).toEqual(['Recibiste $200.00']);
});

it('refreshes Home when a message arrives', async () => {
  setNotifications([TRANSFER]);
  await renderSignedIn();

  await advanceSeconds(16);

  expect(countRequests('GET /home')).toBe(2);
});

it('refreshes Home for a message that the inbox showed before the poll', async () => {
  await renderSignedIn();
  const page = { items: [TRANSFER], nextCursor: null };
  fakes.api.setResponse(POLL, createSuccess(page));
  fakes.api.setResponse(
    'PUT /notifications/read-marker',
    createSuccess({ lastSequence: 1, unreadCount: 0 }),
  );
  await pressButton('Avisos');
  await advanceSeconds(1);
  setNotifications([{ ...TRANSFER, isRead: true }]);

  await advanceSeconds(3);

  expect(countRequests('GET /home')).toBe(2);
});

it('does not push what preceded the sign-in', async () => {
  const inbox = { lastSequence: 1, unreadCount: 1 };
  fakes.api.setResponse('GET /home', createSuccess({ ...samples.home, inbox }));
  setNotifications([TRANSFER]);
  await renderSignedIn();

  await advanceSeconds(16);

  expect(listTitles()).toEqual([]);
});

it('clears the tray when the session is revoked', async () => {
  await renderSignedIn();
  await act(async () => fakes.adapters.push.emitTransferReceived());
  expect(listTitles()).toEqual(['Recibiste $200.00']);

  fakes.api.setResponse(POLL, REFUSALS.invalidToken);
  fakes.api.setResponse('POST /refresh', REFUSALS.sessionEnded);
  await advanceSeconds(16);

  expect(listTitles()).toEqual([]);
});
