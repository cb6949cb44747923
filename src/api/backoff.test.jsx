import { screen } from '@testing-library/react-native';

import { CONNECTION_LOST } from '../../dev/fakes/api/createFakeApi';
import { createSuccess, REFUSALS } from '../../dev/fakes/api/responses';
import { benefitMovement, home } from '../../dev/fakes/api/samples';
import {
  advanceSeconds,
  fakes,
  pressAndroidBack,
  pressButton,
  pressControl,
  renderSignedIn,
  setAppState,
} from '../../test/renderApp';

const COLLECT = 'POST /deposits/{deposit_id}/collect';
const GET_OUTCOME = 'GET /requests/{idempotencyKey}';
const CONFIRM_LABEL = 'Cobrar $3,000.00';
const PENDING_TITLE = 'Estamos confirmando tu operación';
const RECEIPT_TITLE = 'Cobraste tu apoyo';
const BUSY_RESPONSE = {
  ...REFUSALS.serverBusy,
  headers: { 'Retry-After': '20' },
};

beforeEach(async () => {
  await renderSignedIn();
  await pressButton(/^Cobrar Pensión/);
});

describe('a money call during a backoff', () => {
  beforeEach(async () => {
    fakes.api.setResponse('GET /home', BUSY_RESPONSE);
    await setAppState('active');
    fakes.api.setResponse('GET /home', createSuccess(home));
    await pressButton(CONFIRM_LABEL);
    fakes.api.setResponse(COLLECT, createSuccess(benefitMovement));
  });

  it('says that no money moved', () => {
    expect(
      screen.getByText(/Tu dinero no se movió\. Hay mucha gente/),
    ).toBeOnTheScreen();
  });

  it('is neither sent nor queued when repeated before Retry-After', async () => {
    await pressButton(CONFIRM_LABEL);
    await advanceSeconds(60);

    expect(fakes.api.listRequests(COLLECT)).toHaveLength(0);
  });

  it('succeeds when repeated after Retry-After', async () => {
    await advanceSeconds(30);
    await pressButton(CONFIRM_LABEL);

    expect(screen.getByText(RECEIPT_TITLE)).toBeOnTheScreen();
  });

  it('delays a sign-out request instead of dropping it', async () => {
    await pressAndroidBack();
    await pressControl('tab', 'Perfil');
    await pressButton('Cerrar sesión');
    await pressButton('Sí, cerrar sesión');
    await advanceSeconds(30);

    expect(fakes.api.listRequests('POST /logout')).toHaveLength(1);
  });

  it('is not blocked by a clock that was set back', async () => {
    jest.setSystemTime(Date.now() - 3600 * 1000);
    await pressButton(CONFIRM_LABEL);

    expect(fakes.api.listRequests(COLLECT)).toHaveLength(1);
  });
});

describe('polling a busy server for an unknown outcome', () => {
  beforeEach(async () => {
    fakes.api.setResponse(COLLECT, CONNECTION_LOST);
    fakes.api.setResponse(GET_OUTCOME, BUSY_RESPONSE);
    await pressButton(CONFIRM_LABEL);
    await advanceSeconds(3);
    await advanceSeconds(1);
  });

  it('stays pending and says why', () => {
    expect(screen.getByText(PENDING_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(/Hay mucha gente/)).toBeOnTheScreen();
    expect(screen.queryByText(/no se movió/)).toBeNull();
  });

  it('waits for Retry-After', async () => {
    await advanceSeconds(15);

    expect(fakes.api.listRequests(GET_OUTCOME)).toHaveLength(1);
  });

  it('resumes and shows the receipt', async () => {
    fakes.api.setResponse(
      GET_OUTCOME,
      createSuccess({
        status: 'completed',
        movementId: benefitMovement.id,
        error: null,
      }),
    );
    await advanceSeconds(31);

    expect(await screen.findByText(RECEIPT_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(/Hay mucha gente/)).toBeNull();
  });
});
