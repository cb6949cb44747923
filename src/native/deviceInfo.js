import {
  getBrand,
  getModel,
  getUniqueId,
  getVersion,
} from 'react-native-device-info';

// The server's limit on deviceName.
const MAX_NAME_LENGTH = 64;

export const deviceInfo = {
  /**
   * The name is the make and model, since the owner's own name for a phone is personal.
   *
   * @returns {Promise<{deviceId: string, deviceName: string}>}
   */
  getDevice: async () => ({
    deviceId: await getUniqueId(),
    deviceName: `${getBrand()} ${getModel()}`.slice(0, MAX_NAME_LENGTH),
  }),

  /** @returns {string} A BCP 47 language tag, such as "es-MX". */
  getLocale: () => Intl.DateTimeFormat().resolvedOptions().locale,

  /** @returns {string} The version name of the native build, such as "0.1.0". */
  getAppVersion: () => getVersion(),
};
