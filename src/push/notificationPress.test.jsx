import { act, screen } from '@testing-library/react-native';

import { createSuccess } from '../../dev/fakes/api/responses';
import * as samples from '../../dev/fakes/api/samples';
import {
  advanceSeconds,
  enterPin,
  fakes,
  renderSignedIn,
  restartApp,
  setAppState,
} from '../../test/renderApp';

const CREDIT = {
  sequence: 1,
  type: 'credit',
  values: {
    movementId: samples.benefitMovement.id,
    movementType: 'benefit',
    amountCents: samples.benefitMovement.amountCents,
    counterparty: samples.benefitMovement.counterparty,
  },
  isRead: false,
  createdAt: samples.SAMPLE_TIME,
};

const pressNotification = async () => {
  const { notifications } = fakes.adapters;
  act(() =>
    notifications.pressNotification(notifications.listDisplayed()[0].id),
  );
  await advanceSeconds(0.1);
};
const queryReceiptTitle = () => screen.queryByText('Cobraste tu apoyo');

beforeEach(async () => {
  fakes.adapters.permissions.setStatus('notifications', 'granted');
  fakes.api.setResponse(
    'GET /notifications',
    createSuccess({ items: [CREDIT], nextCursor: null }),
  );
  await renderSignedIn();
  await advanceSeconds(16);
});

it('opens the receipt after the unlock', async () => {
  await restartApp();
  await pressNotification();
  expect(queryReceiptTitle()).toBeNull();

  await enterPin();

  expect(queryReceiptTitle()).toBeOnTheScreen();
});

it('opens the receipt when the press precedes the return that locks the app', async () => {
  await setAppState('background');
  jest.setSystemTime(Date.now() + 10 * 60 * 1000);
  await pressNotification();
  await setAppState('active');

  await enterPin();

  expect(queryReceiptTitle()).toBeOnTheScreen();
});

it("ignores a press on another holder's notification", async () => {
  await fakes.adapters.notifications.showNotification({
    id: '9',
    data: { userId: 'user-2', movementId: CREDIT.values.movementId },
  });

  await pressNotification();

  expect(queryReceiptTitle()).toBeNull();
});
