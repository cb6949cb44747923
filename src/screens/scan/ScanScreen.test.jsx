import { act, screen } from '@testing-library/react-native';

import { createRefusal, createSuccess } from '../../../dev/fakes/api/responses';
import {
  advanceSeconds,
  createDeferred,
  fakes,
  pressButton,
  pressControl,
  renderSignedIn,
  setAppState,
} from '../../../test/renderApp';

const POST_SCANS = 'POST /scans';
const VALID_CODE = 'valid';
const STORE_SCAN = createSuccess({
  type: 'store',
  storeQrId: 'qr-1',
  name: 'Súper La Milpa',
  location: null,
  amountCents: 15050,
});

const listPayloads = () =>
  fakes.api.listRequests(POST_SCANS).map(({ body }) => body.payload);

const showFrames = async (values, format = 'qr') => {
  for (const value of values) {
    act(() => fakes.adapters.camera.scanCode({ format, value }));
    await advanceSeconds(1 / 30);
  }
};

const openScanner = async () => {
  fakes.api.setResponse(POST_SCANS, ({ body }) =>
    body.payload === VALID_CODE
      ? STORE_SCAN
      : createRefusal(422, 'unsupported_scan_payload'),
  );
  await renderSignedIn();
  await pressControl('tab', /Escanear/);
};

it('shows one error for thirty frames of an invalid code', async () => {
  await openScanner();

  await showFrames(Array(30).fill('invalid'));

  expect(listPayloads()).toEqual(['invalid']);
  expect(screen.getByText(/No reconocemos este código/)).toBeOnTheScreen();
});

it('navigates once for invalid and then valid frames, and scans again after Back', async () => {
  await openScanner();
  await showFrames([
    ...Array(15).fill('invalid'),
    ...Array(15).fill(VALID_CODE),
  ]);
  await pressButton('Regresar');
  expect(screen.queryByText('Vas a pagar')).toBeNull();

  await showFrames(Array(30).fill(VALID_CODE));

  expect(listPayloads()).toEqual(['invalid', VALID_CODE, VALID_CODE]);
  expect(screen.getByText('Vas a pagar')).toBeOnTheScreen();
});

it('reads a code that appeared while the server was refusing another', async () => {
  await openScanner();
  const refusal = createDeferred();
  fakes.api.setResponse(POST_SCANS, ({ body }) =>
    body.payload === VALID_CODE ? STORE_SCAN : refusal.promise,
  );
  await showFrames(['invalid', VALID_CODE, VALID_CODE]);

  refusal.resolve(createRefusal(422, 'unsupported_scan_payload'));

  expect(await screen.findByText('Vas a pagar')).toBeOnTheScreen();
});

it('uses only a barcode that is read twice, with its leading zeros', async () => {
  await openScanner();

  await showFrames(['0012345978', '0012345678', '0012345678'], 'itf');

  expect(listPayloads()).toEqual(['0012345678']);
});

it('tries a refused code again once it has left the picture', async () => {
  await openScanner();
  await showFrames(['invalid']);
  await advanceSeconds(3);

  await showFrames(['invalid']);

  expect(listPayloads()).toEqual(['invalid', 'invalid']);
});

it('turns the torch on', async () => {
  await openScanner();

  await pressButton(/Prender luz/);

  expect(fakes.adapters.camera.isTorchOn()).toBe(true);
});

it('stops the camera in the background', async () => {
  await openScanner();

  await setAppState('background');

  expect(fakes.adapters.camera.isActive()).toBe(false);
});

it('links to Settings when the permission is denied', async () => {
  fakes.adapters.permissions.setPromptResult('camera', 'denied');
  await openScanner();

  await pressButton('Abrir Ajustes');

  expect(fakes.adapters.permissions.getSettingsOpenCount()).toBe(1);
  expect(fakes.adapters.camera.isActive()).toBe(false);
});

it('starts the camera on return from Settings with the permission', async () => {
  fakes.adapters.permissions.setStatus('camera', 'blocked');
  await openScanner();
  await setAppState('background');

  fakes.adapters.permissions.setStatus('camera', 'granted');
  await setAppState('active');

  expect(fakes.adapters.camera.isActive()).toBe(true);
});

it('restarts a camera that failed', async () => {
  await openScanner();
  act(() => fakes.adapters.camera.reportError('camera_unavailable'));

  await pressButton('Intentar de nuevo');

  expect(fakes.adapters.camera.isActive()).toBe(true);
});
