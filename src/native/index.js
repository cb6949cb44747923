import { biometrics } from './biometrics';
import { cacheStorage } from './cacheStorage';
import { clipboard } from './clipboard';
import CodeScanner from './CodeScanner';
import { crashReports } from './crashReports';
import DatePicker from './DatePicker';
import { deviceInfo } from './deviceInfo';
import { imageSharing } from './imageSharing';
import LinearGradient from './LinearGradient';
import { network } from './network';
import { permissions } from './permissions';
import { randomIds } from './randomIds';
import { screenProtection } from './screenProtection';
import { secureStorage } from './secureStorage';

export { config } from './config';
export { startCrashReports } from './crashReports';

export const adapters = {
  biometrics,
  cacheStorage,
  clipboard,
  crashReports,
  deviceInfo,
  imageSharing,
  network,
  permissions,
  randomIds,
  screenProtection,
  secureStorage,
  views: { CodeScanner, DatePicker, LinearGradient },
};
