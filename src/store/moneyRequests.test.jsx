import { screen } from '@testing-library/react-native';

import { createSuccess } from '../../dev/fakes/api/responses';
import { chain, home, withdrawalMovement } from '../../dev/fakes/api/samples';
import {
  advanceSeconds,
  createDeferred,
  enterPin,
  fakes,
  pressButton,
  pressControl,
  renderSignedIn,
  setAirplaneMode,
  setAppState,
  typeText,
} from '../../test/renderApp';

it('keeps a new code when an earlier Home response arrives after it', async () => {
  await renderSignedIn();
  await pressButton('Retirar');
  await pressButton(/^En tienda/);
  await pressControl('radio', new RegExp(chain.name));
  typeText('Cantidad en pesos', '500');
  await pressButton('Continuar');
  const lateResponse = createDeferred();
  fakes.api.setResponse('GET /home', () => lateResponse.promise);
  fakes.api.setResponse(
    'GET /movements/{movement_id}',
    createSuccess(withdrawalMovement),
  );
  await setAppState('active');
  fakes.api.setResponse('GET /home', () => createDeferred().promise);
  await enterPin();
  await setAirplaneMode(true);

  lateResponse.resolve(createSuccess(home));
  await advanceSeconds(1);

  expect(screen.getByLabelText('Código QR para la caja')).toBeOnTheScreen();
});
