import { NativeModules } from 'react-native';

const bridge = { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() };
NativeModules.ReactNativeBiometrics = bridge;
// The library reads its native module at import.
const { biometrics } = require('./biometrics');

const PROMPT = { title: 'Abre Cauce', cancelLabel: 'Usar NIP' };

it.each([
  [{ available: true, biometryType: 'FaceID' }, 'face'],
  [{ available: true, biometryType: 'TouchID' }, 'fingerprint'],
  [{ available: true, biometryType: 'Biometrics' }, 'fingerprint'],
  [{ available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED' }, null],
])('maps the sensor %j to %s', async (sensor, expectedType) => {
  bridge.isSensorAvailable.mockResolvedValue(sensor);

  expect(await biometrics.getSensorType()).toBe(expectedType);
});

it.each([
  [{ success: true }, 'verified'],
  [{ success: false, error: 'User cancellation' }, 'cancelled'],
])('maps the prompt result %j to %s', async (result, expectedOutcome) => {
  bridge.simplePrompt.mockResolvedValue(result);

  expect(await biometrics.verifyUser(PROMPT)).toBe(expectedOutcome);
});

it('reports a lockout as a failure', async () => {
  bridge.simplePrompt.mockRejectedValue(new Error('Demasiados intentos'));

  expect(await biometrics.verifyUser(PROMPT)).toBe('failed');
});

it("prompts in the app's words and refuses the phone's passcode", async () => {
  bridge.simplePrompt.mockResolvedValue({ success: true });

  await biometrics.verifyUser(PROMPT);

  expect(bridge.simplePrompt).toHaveBeenLastCalledWith(
    expect.objectContaining({
      allowDeviceCredentials: false,
      cancelButtonText: 'Usar NIP',
      promptMessage: 'Abre Cauce',
    }),
  );
});
