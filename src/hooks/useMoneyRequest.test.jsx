import { fireEvent, screen } from '@testing-library/react-native';

import { CONNECTION_LOST } from '../../dev/fakes/api/createFakeApi';
import { createSuccess, REFUSALS } from '../../dev/fakes/api/responses';
import {
  benefitMovement,
  withdrawalMovement,
} from '../../dev/fakes/api/samples';
import {
  advanceSeconds,
  createDeferred,
  enterPin,
  fakes,
  pressAndroidBack,
  pressButton,
  pressControl,
  renderSignedIn,
  restartApp,
  submitSignIn,
} from '../../test/renderApp';

const COLLECT = 'POST /deposits/{deposit_id}/collect';
const GET_OUTCOME = 'GET /requests/{idempotencyKey}';
const CANCEL = 'POST /requests/{idempotencyKey}/cancel';
const GET_MOVEMENT = 'GET /movements/{movement_id}';
const CONFIRM_LABEL = 'Cobrar $3,000.00';
const PENDING_TITLE = 'Estamos confirmando tu operación';
const RECEIPT_TITLE = 'Cobraste tu apoyo';

const createAcceptedOutcome = ({ id }) =>
  createSuccess({ status: 'completed', movementId: id, error: null });

const confirmWithResponse = async response => {
  fakes.api.setResponse(COLLECT, response);
  await pressButton(CONFIRM_LABEL);
};

beforeEach(async () => {
  await renderSignedIn();
  await pressButton(/^Cobrar Pensión/);
});

it('sends one request for two taps', async () => {
  fakes.api.setResponse(COLLECT, () => createDeferred().promise);
  const button = screen.getByRole('button', { name: CONFIRM_LABEL });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceSeconds(1);

  expect(fakes.api.listRequests(COLLECT)).toHaveLength(1);
});

it('stores the key before it sends', async () => {
  let storedText;
  await confirmWithResponse(() => {
    storedText = [...fakes.adapters.cacheStorage.items.values()].join();
    return createSuccess(benefitMovement);
  });

  expect(storedText).toContain(
    fakes.api.listRequests(COLLECT)[0].headers['idempotency-key'],
  );
});

it('sends nothing when the key cannot be stored', async () => {
  fakes.adapters.cacheStorage.setWriteError(new Error('Disk full'));

  await pressButton(CONFIRM_LABEL);

  expect(fakes.api.listRequests(COLLECT)).toEqual([]);
  expect(screen.getByText(/no tiene espacio/)).toBeOnTheScreen();
});

it('shows the reason for a refusal', async () => {
  await confirmWithResponse(REFUSALS.alreadyCollected);

  expect(
    screen.getByText(/Tu dinero no se movió\. Este apoyo ya se cobró/),
  ).toBeOnTheScreen();
});

it('shows a refusal that arrives after the holder has left the form', async () => {
  const response = createDeferred();
  await confirmWithResponse(() => response.promise);
  await pressAndroidBack();

  response.resolve(REFUSALS.alreadyCollected);
  await advanceSeconds(1);

  expect(screen.getByText(/Este apoyo ya se cobró/)).toBeOnTheScreen();
});

it('goes from the receipt back to Home, not to the confirmation', async () => {
  await pressButton(CONFIRM_LABEL);

  await pressAndroidBack();

  expect(screen.getByText('Saldo disponible')).toBeOnTheScreen();
  expect(
    screen.queryByText(CONFIRM_LABEL, { includeHiddenElements: true }),
  ).toBeNull();
});

describe('an unknown outcome', () => {
  it.each([
    ['a lost connection', CONNECTION_LOST],
    ['a 500 response', REFUSALS.internalError],
  ])('is shown as pending after %s', async (_cause, response) => {
    await confirmWithResponse(response);

    expect(screen.getByText(PENDING_TITLE)).toBeOnTheScreen();
  });

  it('blocks other money actions', async () => {
    await confirmWithResponse(REFUSALS.internalError);

    await pressButton('Ir al inicio');

    expect(screen.getByRole('button', { name: 'Retirar' })).toBeDisabled();
  });

  it('is not cancelled before 30 seconds', async () => {
    await confirmWithResponse(CONNECTION_LOST);

    await advanceSeconds(29);

    expect(fakes.api.listRequests(CANCEL)).toEqual([]);
  });

  it('is cancelled when the server has not seen the key after 30 seconds', async () => {
    await confirmWithResponse(CONNECTION_LOST);

    await advanceSeconds(29);
    await advanceSeconds(4);
    await advanceSeconds(4);

    expect(screen.getByText(/así que la cancelamos/)).toBeOnTheScreen();
  });

  it('resolves to the receipt after a restart', async () => {
    await confirmWithResponse(CONNECTION_LOST);
    fakes.api.setResponse(GET_OUTCOME, createAcceptedOutcome(benefitMovement));

    await restartApp();
    await enterPin();

    expect(await screen.findByText(RECEIPT_TITLE)).toBeOnTheScreen();
  });

  it('resolves to the receipt after a sign-out', async () => {
    await confirmWithResponse(CONNECTION_LOST);
    await pressButton('Ir al inicio');
    await pressControl('tab', 'Perfil');
    await pressButton('Cerrar sesión');
    await pressButton('Sí, cerrar sesión');
    fakes.api.setResponse(GET_OUTCOME, createAcceptedOutcome(benefitMovement));

    await submitSignIn();
    await enterPin();

    expect(await screen.findByText(RECEIPT_TITLE)).toBeOnTheScreen();
  });

  it('follows a pending movement until it fails', async () => {
    fakes.api.setResponse(
      GET_OUTCOME,
      createAcceptedOutcome(withdrawalMovement),
    );
    fakes.api.setResponse(GET_MOVEMENT, createSuccess(withdrawalMovement));
    await confirmWithResponse(REFUSALS.internalError);
    await screen.findByText('Pendiente');

    fakes.api.setResponse(
      GET_MOVEMENT,
      createSuccess({ ...withdrawalMovement, status: 'failed' }),
    );
    await advanceSeconds(3);

    expect(screen.getByText('La operación no se hizo')).toBeOnTheScreen();
    expect(screen.getByText(/No se te cobró nada/)).toBeOnTheScreen();
  });
});
