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
  setAirplaneMode,
  setAppState,
  spendInBackground,
} from '../../../test/renderApp';

const GET_MOVEMENT = 'GET /movements/{movement_id}';
const HOUR_MS = 3600000;

const openToken = async () => {
  fakes.api.setResponse(
    'GET /home',
    createSuccess({ ...home, activeTokens: [token] }),
  );
  fakes.api.setResponse(GET_MOVEMENT, createSuccess(withdrawalMovement));
  await renderSignedIn();
  await pressButton(/Ver código/);
};

it('counts the time spent in the background', async () => {
  await openToken();

  await spendInBackground(200);

  expect(screen.getByRole('timer')).toHaveTextContent(/Quedan 6 min (39|40) s/);
});

it("counts down by the server's clock when the phone's is an hour ahead", async () => {
  jest.setSystemTime(Date.now() + HOUR_MS);
  fakes.api.setClockOffsetMs(-HOUR_MS);

  await openToken();

  expect(screen.getByRole('timer')).toHaveTextContent(
    /Quedan (10 min 0|9 min 59) s/,
  );
});

it('hides the code when it expires offline', async () => {
  await openToken();
  await setAirplaneMode(true);

  await advanceSeconds(600);

  expect(screen.getByText('Este código venció')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Código QR para la caja')).toBeNull();
});

it('does not poll in the background', async () => {
  await openToken();
  await setAppState('background');
  const requestCount = fakes.api.listRequests(GET_MOVEMENT).length;

  await advanceSeconds(60);

  expect(fakes.api.listRequests(GET_MOVEMENT)).toHaveLength(requestCount);
});
