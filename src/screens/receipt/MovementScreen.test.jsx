import { screen } from '@testing-library/react-native';

import { createSuccess } from '../../../dev/fakes/api/responses';
import {
  home,
  token,
  withdrawalMovement,
} from '../../../dev/fakes/api/samples';
import {
  advanceSeconds,
  fakes,
  pressButton,
  renderSignedIn,
} from '../../../test/renderApp';

const GET_MOVEMENT = 'GET /movements/{movement_id}';
const EXPIRY = { status: 'failed', failureReason: 'expired' };

const setMovement = fields =>
  fakes.api.setResponse(
    GET_MOVEMENT,
    createSuccess({ ...withdrawalMovement, ...fields }),
  );

const watchExpiry = async () => {
  setMovement(EXPIRY);
  await advanceSeconds(3);
};

beforeEach(async () => {
  fakes.api.setResponse(
    'GET /home',
    createSuccess({ ...home, activeTokens: [token] }),
  );
  setMovement({});
  await renderSignedIn();
  await pressButton(/Ver código/);
});

it('shows a completion that follows a reported expiry', async () => {
  await watchExpiry();
  await advanceSeconds(4);

  setMovement({ status: 'completed' });
  await advanceSeconds(3);

  expect(screen.getByText('−$500.00')).toBeOnTheScreen();
});

it('reloads the balance when a completion follows a reported expiry', async () => {
  await watchExpiry();
  const requestCount = fakes.api.listRequests('GET /home').length;

  setMovement({ status: 'completed' });
  await advanceSeconds(3);

  expect(fakes.api.listRequests('GET /home')).toHaveLength(requestCount + 1);
});

it('stops polling 10 seconds after an expiry', async () => {
  await watchExpiry();
  await advanceSeconds(10);
  const requestCount = fakes.api.listRequests(GET_MOVEMENT).length;

  await advanceSeconds(30);

  expect(fakes.api.listRequests(GET_MOVEMENT)).toHaveLength(requestCount);
});

it('shows the cancellation when the signal is lost just after it', async () => {
  fakes.api.setResponse('POST /withdrawals/{token_id}/cancel', () => {
    fakes.api.setReachable(false);
    return createSuccess({ ...token, status: 'cancelled' });
  });
  await pressButton(/^Cancelar/);

  await pressButton(/^Sí, cancelar/);
  await advanceSeconds(1);

  expect(
    screen.queryByTestId('token-code', { includeHiddenElements: true }),
  ).toBeNull();
  expect(screen.getByText('Cancelado')).toBeOnTheScreen();
});
