import ReactNativeBiometrics, { BiometryTypes } from 'react-native-biometrics';

// The phone's passcode is often shared, so it does not stand in for a finger.
const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: false });

export const biometrics = {
  /** @returns {Promise<'face' | 'fingerprint' | null>} Null if nothing is enrolled. */
  getSensorType: async () => {
    const { available, biometryType } = await sensor.isSensorAvailable();
    if (!available) {
      return null;
    }
    return biometryType === BiometryTypes.FaceID ? 'face' : 'fingerprint';
  },

  /**
   * Shows the system's prompt.
   *
   * @returns {Promise<'verified' | 'cancelled' | 'failed'>}
   */
  verifyUser: ({ title, cancelLabel }) =>
    sensor
      .simplePrompt({ promptMessage: title, cancelButtonText: cancelLabel })
      .then(
        ({ success }) => (success ? 'verified' : 'cancelled'),
        // The library rejects on a lockout, with localized text as its code.
        () => 'failed',
      ),
};
