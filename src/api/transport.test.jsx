import { createSuccess, REFUSALS } from '../../dev/fakes/api/responses';
import { home } from '../../dev/fakes/api/samples';
import {
  advanceSeconds,
  createDeferred,
  fakes,
  pressButton,
  renderApp,
  setAppState,
  submitSignIn,
} from '../../test/renderApp';

const COLLECT = 'POST /deposits/{deposit_id}/collect';
const EXPIRED_AUTHORIZATION = 'Bearer access-1';

// The server keeps one access token per session, so a second renewal would
// invalidate the requests that were resent after the first.
it('renews once when a 401 arrives after another request has renewed', async () => {
  await renderApp();
  await submitSignIn();
  await pressButton('Ahora no');
  await pressButton(/^Cobrar Pensión/);
  const lateResponse = createDeferred();
  fakes.api.setResponse('GET /home', ({ headers }) =>
    headers.authorization === EXPIRED_AUTHORIZATION
      ? lateResponse.promise
      : createSuccess(home),
  );
  fakes.api.setResponse(COLLECT, ({ headers }) =>
    headers.authorization === EXPIRED_AUTHORIZATION
      ? REFUSALS.invalidToken
      : createDeferred().promise,
  );
  await setAppState('active');
  await pressButton('Cobrar $3,000.00');

  lateResponse.resolve(REFUSALS.invalidToken);
  await advanceSeconds(1);

  expect(fakes.api.listRequests('POST /refresh')).toHaveLength(1);
});
