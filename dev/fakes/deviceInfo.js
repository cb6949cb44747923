import { version } from '../../package.json';

export const createFakeDeviceInfo = (initialLocale = 'es-MX') => {
  let locale = initialLocale;

  return {
    getLocale: () => locale,
    getAppVersion: () => version,

    setLocale: nextLocale => {
      locale = nextLocale;
    },
  };
};
