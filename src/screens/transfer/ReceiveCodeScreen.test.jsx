import { screen } from '@testing-library/react-native';

import { createSuccess, REFUSALS } from '../../../dev/fakes/api/responses';
import * as samples from '../../../dev/fakes/api/samples';
import {
  advanceSeconds,
  fakes,
  pressButton,
  renderSignedIn,
} from '../../../test/renderApp';

const GET_CODE = 'GET /me/receive-code';
const QR_LABEL = 'Código QR para recibir dinero';

beforeEach(async () => {
  fakes.api.setResponse(GET_CODE, () =>
    createSuccess({
      recipientToken: 'token-1',
      alias: samples.user.alias,
      expiresAt: new Date(Date.now() + 600000).toISOString(),
    }),
  );
  await renderSignedIn();
  await pressButton('Enviar');
  await pressButton('Mi código para recibir');
});

it('renews the code every 2 minutes', async () => {
  await advanceSeconds(121);

  expect(fakes.api.listRequests(GET_CODE)).toHaveLength(2);
});

it('keeps showing a valid code when its renewal fails', async () => {
  fakes.api.setResponse(GET_CODE, REFUSALS.internalError);

  await advanceSeconds(121);

  expect(screen.getByLabelText(QR_LABEL)).toBeOnTheScreen();
});
