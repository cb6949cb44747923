import { version } from '../../package.json';

/** @param settings Any object with the get and set methods of a Map. */
export const createFakeDeviceInfo = (
  initialLocale = 'es-MX',
  settings = new Map(),
) => {
  const deviceId = settings.get('deviceId') ?? crypto.randomUUID();
  settings.set('deviceId', deviceId);
  let locale = initialLocale;

  return {
    getLocale: () => locale,
    getAppVersion: () => version,
    getDevice: async () => ({ deviceId, deviceName: 'Motorola Moto E13' }),

    setLocale: nextLocale => {
      locale = nextLocale;
    },
  };
};
