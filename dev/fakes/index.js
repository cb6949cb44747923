import { createFakeBiometrics } from './biometrics';
import { createFakeCamera } from './camera';
import { createFakeClipboard } from './clipboard';
import { createFakeCrashReports } from './crashReports';
import { createFakeDeviceInfo } from './deviceInfo';
import FakeDatePicker from './FakeDatePicker';
import FakeLinearGradient from './FakeLinearGradient';
import { createFakeImageSharing } from './imageSharing';
import { createFakeNetwork } from './network';
import { createFakePermissions } from './permissions';
import { createFakeRandomIds } from './randomIds';
import { createFakeScreenProtection } from './screenProtection';
import { createFakeStorage } from './storage';

/**
 * Creates the `adapters` prop of App, in memory and without the DOM. Each fake
 * also has controls for tests; `camera` controls `views.CodeScanner`.
 */
export const createFakeAdapters = () => {
  const { CodeScanner, ...camera } = createFakeCamera();
  return {
    secureStorage: createFakeStorage(),
    cacheStorage: createFakeStorage(),
    network: createFakeNetwork(),
    imageSharing: createFakeImageSharing(),
    deviceInfo: createFakeDeviceInfo(),
    biometrics: createFakeBiometrics(),
    randomIds: createFakeRandomIds(),
    permissions: createFakePermissions(),
    clipboard: createFakeClipboard(),
    crashReports: createFakeCrashReports(),
    screenProtection: createFakeScreenProtection(),
    camera,
    views: {
      CodeScanner,
      DatePicker: FakeDatePicker,
      LinearGradient: FakeLinearGradient,
    },
  };
};
