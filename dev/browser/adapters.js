import { createFakeAdapters } from '../fakes';
import { createFakeBiometrics } from '../fakes/biometrics';
import { createFakeDeviceInfo } from '../fakes/deviceInfo';
import { createFakePermissions } from '../fakes/permissions';
import { createFakeStorage } from '../fakes/storage';
import CssGradient from './CssGradient';
import DateInput from './DateInput';
import { imageDownload } from './imageDownload';
import { createLocalStorageMap } from './localStorageMap';

/** The fakes, with state that survives a reload as it survives an app restart. */
export const createBrowserAdapters = () => {
  const fakes = createFakeAdapters(
    createFakePermissions(createLocalStorageMap('permission')),
  );
  return {
    ...fakes,
    secureStorage: createFakeStorage(createLocalStorageMap('secure')),
    cacheStorage: createFakeStorage(createLocalStorageMap('cache')),
    deviceInfo: createFakeDeviceInfo(
      navigator.language,
      createLocalStorageMap('device'),
    ),
    biometrics: createFakeBiometrics(createLocalStorageMap('biometrics')),
    imageSharing: imageDownload,
    views: {
      ...fakes.views,
      DatePicker: DateInput,
      LinearGradient: CssGradient,
    },
  };
};
