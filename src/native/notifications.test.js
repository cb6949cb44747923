import notifee, { AndroidStyle, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { notifications } from './notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const [[emitForegroundEvent]] = notifee.onForegroundEvent.mock.calls;
const [[emitBackgroundEvent]] = notifee.onBackgroundEvent.mock.calls;
const CONTENT = {
  id: '7',
  title: 'Recibiste $200.00',
  body: 'De Luis M.',
  data: { movementId: 'movement-1' },
};
const DETAIL = { notification: CONTENT };

it('displays on its channel with a press action', async () => {
  await notifications.showNotification({ ...CONTENT, channelName: 'Avisos' });

  const [{ id: channelId }] = notifee.createChannel.mock.lastCall;
  expect(notifee.displayNotification).toHaveBeenLastCalledWith({
    ...CONTENT,
    android: expect.objectContaining({
      channelId,
      pressAction: { id: 'default' },
    }),
  });
});

it.each([
  ['android', 'A&amp;B &lt;Centro>'],
  ['ios', 'A&B <Centro>'],
])('displays markup as literal text on %s', async (platform, expectedText) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const text = 'A&B <Centro>';

  await notifications.showNotification({ ...CONTENT, title: text, body: text });

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    title: expectedText,
    body: expectedText,
    android: { style: { type: AndroidStyle.BIGTEXT, text: expectedText } },
  });
});

it('rejects when the system refuses the notification', async () => {
  notifee.displayNotification.mockRejectedValueOnce(new Error('Refused'));

  await expect(
    notifications.showNotification({ ...CONTENT, channelName: 'Avisos' }),
  ).rejects.toThrow('Refused');
});

it('clears every notification', async () => {
  await notifications.clearNotifications();

  expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
});

it.each([
  ['foreground', emitForegroundEvent],
  ['background', emitBackgroundEvent],
])('reports a %s press and ignores a dismissal', (_name, emitEvent) => {
  const listener = jest.fn();
  const unsubscribe = notifications.subscribeToPresses(listener);

  emitEvent({ type: EventType.DISMISSED, detail: DETAIL });
  emitEvent({ type: EventType.PRESS, detail: DETAIL });
  unsubscribe();

  expect(listener.mock.calls).toEqual([[CONTENT.data]]);
});

it('delivers a press that had no listener to the next listener only', () => {
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];
  emitBackgroundEvent({ type: EventType.PRESS, detail: DETAIL });

  notifications.subscribeToPresses(firstListener)();
  notifications.subscribeToPresses(secondListener)();

  expect(firstListener.mock.calls).toEqual([[CONTENT.data]]);
  expect(secondListener).not.toHaveBeenCalled();
});
