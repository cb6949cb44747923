import { screen } from '@testing-library/react-native';

import { CONNECTION_LOST } from '../../dev/fakes/api/createFakeApi';
import {
  createRefusal,
  createSuccess,
  REFUSALS,
} from '../../dev/fakes/api/responses';
import { benefitMovement } from '../../dev/fakes/api/samples';
import {
  advanceSeconds,
  fakes,
  pressButton,
  renderSignedIn,
} from '../../test/renderApp';

const COLLECT = 'POST /deposits/{deposit_id}/collect';
const GET_OUTCOME = 'GET /requests/{idempotencyKey}';
const CANCEL = 'POST /requests/{idempotencyKey}/cancel';
const PENDING_TITLE = 'Estamos confirmando tu operación';
const RATE_LIMITED = createRefusal(429, 'rate_limited');
const MAX_BACKOFF_SECONDS = 8;

const collectDeposit = async response => {
  fakes.api.setResponse(COLLECT, response);
  await pressButton('Cobrar $3,000.00');
  await advanceSeconds(MAX_BACKOFF_SECONDS);
};

beforeEach(async () => {
  await renderSignedIn();
  await pressButton(/^Cobrar Pensión/);
});

it.each([
  ['server_busy', REFUSALS.serverBusy],
  ['rate_limited', RATE_LIMITED],
  ['invalid_token', REFUSALS.invalidToken],
])('shows the receipt of a committed call after %s', async (_, response) => {
  const outcome = createSuccess({
    status: 'completed',
    movementId: benefitMovement.id,
    error: null,
  });
  fakes.api.setResponse(CANCEL, outcome);
  fakes.api.setResponse(GET_OUTCOME, outcome);

  await collectDeposit(response);

  expect(await screen.findByText('Cobraste tu apoyo')).toBeOnTheScreen();
});

it('says that no money moved once the server has cancelled the key', async () => {
  await collectDeposit(REFUSALS.serverBusy);

  const [{ headers }] = fakes.api.listRequests(COLLECT);
  expect(fakes.api.listRequests(CANCEL)).toMatchObject([
    { pathname: `/requests/${headers['idempotency-key']}/cancel` },
  ]);
  expect(
    screen.getByText(/Tu dinero no se movió\. Hay mucha gente/),
  ).toBeOnTheScreen();
});

it('shows the refusal that the server has stored for the key', async () => {
  fakes.api.setResponse(
    CANCEL,
    createSuccess({
      status: 'refused',
      movementId: null,
      error: REFUSALS.alreadyCollected.body,
    }),
  );

  await collectDeposit(RATE_LIMITED);

  expect(screen.getByText(/no se movió\..*cobr/)).toBeOnTheScreen();
});

it.each([
  ['is refused too', REFUSALS.serverBusy],
  ['gets no response', CONNECTION_LOST],
])('stays pending when the cancellation %s', async (_, response) => {
  fakes.api.setResponse(CANCEL, response);

  await collectDeposit(REFUSALS.serverBusy);

  expect(screen.getByText(PENDING_TITLE)).toBeOnTheScreen();
});

it('treats database_unavailable as an unknown outcome', async () => {
  await collectDeposit(createRefusal(503, 'database_unavailable'));

  expect(screen.getByText(PENDING_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText(/no se movió/)).toBeNull();
});
