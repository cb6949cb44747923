import { cacheStorage } from './cacheStorage';
import CodeScanner from './CodeScanner';
import DatePicker from './DatePicker';
import { deviceInfo } from './deviceInfo';
import { imageSharing } from './imageSharing';
import LinearGradient from './LinearGradient';
import { network } from './network';
import { permissions } from './permissions';
import { randomIds } from './randomIds';
import { secureStorage } from './secureStorage';

export { config } from './config';

export const adapters = {
  cacheStorage,
  deviceInfo,
  imageSharing,
  network,
  permissions,
  randomIds,
  secureStorage,
  views: { CodeScanner, DatePicker, LinearGradient },
};
