import { Platform } from 'react-native';

import { createPollingPushGateway } from '../push/createPollingPushGateway';
import { biometrics } from './biometrics';
import { cacheStorage } from './cacheStorage';
import { clipboard } from './clipboard';
import CodeScanner from './CodeScanner';
import { crashReports } from './crashReports';
import DatePicker from './DatePicker';
import { deviceInfo } from './deviceInfo';
import { imageSharing } from './imageSharing';
import LinearGradient from './LinearGradient';
import { location } from './location';
import { network } from './network';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { randomIds } from './randomIds';
import { screenProtection } from './screenProtection';
import { secureStorage } from './secureStorage';
import StreetMap from './StreetMap';

export { config } from './config';
export { startCrashReports } from './crashReports';

export const adapters = {
  biometrics,
  cacheStorage,
  clipboard,
  crashReports,
  createPushGateway: store => createPollingPushGateway(store, Platform.OS),
  deviceInfo,
  imageSharing,
  location,
  network,
  notifications,
  permissions,
  randomIds,
  screenProtection,
  secureStorage,
  views: { CodeScanner, DatePicker, LinearGradient, StreetMap },
};
