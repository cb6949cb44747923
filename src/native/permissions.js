import { Platform } from 'react-native';
import {
  PERMISSIONS,
  check,
  openSettings,
  request,
} from 'react-native-permissions';

/** @typedef {'granted' | 'denied' | 'blocked' | 'unavailable'} PermissionStatus */

// An iOS permission also needs its entry in the Podfile's setup_permissions.
const PERMISSIONS_BY_NAME = {
  camera: { android: PERMISSIONS.ANDROID.CAMERA, ios: PERMISSIONS.IOS.CAMERA },
};

const getPlatformPermission = name => PERMISSIONS_BY_NAME[name][Platform.OS];

export const permissions = {
  /**
   * Android reports a blocked permission as "denied" here; only
   * `requestPermission` distinguishes the two.
   *
   * @param {'camera'} name
   * @returns {Promise<PermissionStatus>}
   */
  checkPermission: name => check(getPlatformPermission(name)),

  /**
   * @param {'camera'} name
   * @returns {Promise<PermissionStatus>}
   */
  requestPermission: name => request(getPlatformPermission(name)),

  /**
   * Opens the app's page in the system settings.
   *
   * @returns {Promise<void>}
   */
  openSettings: () => openSettings('application'),
};
