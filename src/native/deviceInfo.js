import { getVersion } from 'react-native-device-info';

export const deviceInfo = {
  /** @returns {string} A BCP 47 language tag, such as "es-MX". */
  getLocale: () => Intl.DateTimeFormat().resolvedOptions().locale,

  /** @returns {string} The version name of the native build, such as "0.1.0". */
  getAppVersion: () => getVersion(),
};
