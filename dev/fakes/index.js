import { createFakeBiometrics } from './biometrics';
import TileMap from '../../src/components/map/TileMap';
import { createFakeCamera } from './camera';
import { createFakeClipboard } from './clipboard';
import { createFakeCrashReports } from './crashReports';
import { createFakeDeviceInfo } from './deviceInfo';
import FakeDatePicker from './FakeDatePicker';
import FakeLinearGradient from './FakeLinearGradient';
import { createFakeImageSharing } from './imageSharing';
import { createFakeLocation } from './location';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakePermissions } from './permissions';
import { createFakePush } from './push';
import { createFakeRandomIds } from './randomIds';
import { createFakeScreenProtection } from './screenProtection';
import { createFakeStorage } from './storage';

/**
 * Creates the `adapters` prop of App, in memory and without the DOM. Each fake
 * also has controls for tests; `camera` controls `views.CodeScanner`.
 */
export const createFakeAdapters = (permissions = createFakePermissions()) => {
  const { CodeScanner, ...camera } = createFakeCamera();
  return {
    secureStorage: createFakeStorage(),
    cacheStorage: createFakeStorage(),
    network: createFakeNetwork(),
    imageSharing: createFakeImageSharing(),
    deviceInfo: createFakeDeviceInfo(),
    biometrics: createFakeBiometrics(),
    randomIds: createFakeRandomIds(),
    permissions,
    location: createFakeLocation(),
    notifications: createFakeNotifications(permissions),
    ...createFakePush(),
    clipboard: createFakeClipboard(),
    crashReports: createFakeCrashReports(),
    screenProtection: createFakeScreenProtection(),
    camera,
    views: {
      CodeScanner,
      DatePicker: FakeDatePicker,
      LinearGradient: FakeLinearGradient,
      StreetMap: TileMap,
    },
  };
};
