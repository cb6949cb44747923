import { screen } from '@testing-library/react-native';

import { createRefusal } from '../../dev/fakes/api/responses';
import {
  enterPin,
  fakes,
  pressButton,
  pressControl,
  renderSignedIn,
  typeText,
} from '../../test/renderApp';

it('leaves no request to resolve after the fifth wrong PIN', async () => {
  fakes.api.setResponse(
    'POST /withdrawals',
    createRefusal(403, 'invalid_pin', { attemptsLeft: 0 }),
  );
  await renderSignedIn();
  await pressButton('Retirar');
  await pressButton(/En tienda/);
  await pressControl('radio', /Tiendita Express/);
  await pressButton('$200');
  await pressButton('Continuar');
  await enterPin('000000');

  typeText('Usuario', 'rosa4821');
  typeText('Contraseña', 'Cauce2468');
  await pressButton('Entrar');
  await enterPin();

  expect(screen.getByText('Saldo disponible')).toBeOnTheScreen();
  expect(fakes.api.listRequests('GET /requests/{idempotencyKey}')).toEqual([]);
});
