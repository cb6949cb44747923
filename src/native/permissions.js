import { Platform } from 'react-native';
import {
  PERMISSIONS,
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  request,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

/** @typedef {'camera' | 'location' | 'notifications'} PermissionName */
/**
 * "limited" means that only the approximate location is allowed.
 *
 * @typedef {'granted' | 'limited' | 'denied' | 'blocked' | 'unavailable'} PermissionStatus
 */

const { ANDROID, IOS } = PERMISSIONS;
// A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist.
const ACCURACY_PURPOSE = { purposeKey: 'RadarAccuracy' };

const getCameraPermission = () =>
  Platform.OS === 'ios' ? IOS.CAMERA : ANDROID.CAMERA;

// Android 12 ignores a request for the fine location alone.
const getAndroidLocationStatus = async getStatuses => {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = ANDROID;
  const statuses = await getStatuses([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  const isApproximate =
    statuses[ACCESS_FINE_LOCATION] !== 'granted' &&
    statuses[ACCESS_COARSE_LOCATION] === 'granted';
  return isApproximate ? 'limited' : statuses[ACCESS_FINE_LOCATION];
};

const getIosLocationStatus = async (getStatus, getAccuracy) => {
  const status = await getStatus(IOS.LOCATION_WHEN_IN_USE);
  const isApproximate =
    status === 'granted' && (await getAccuracy()) === 'reduced';
  return isApproximate ? 'limited' : status;
};

// An iOS permission also needs its entry in the Podfile's setup_permissions.
const HANDLERS = {
  camera: {
    check: () => check(getCameraPermission()),
    request: () => request(getCameraPermission()),
  },
  location: {
    check: () =>
      Platform.OS === 'ios'
        ? getIosLocationStatus(check, checkLocationAccuracy)
        : getAndroidLocationStatus(checkMultiple),
    request: () =>
      Platform.OS === 'ios'
        ? getIosLocationStatus(request, () =>
            requestLocationAccuracy(ACCURACY_PURPOSE),
          )
        : getAndroidLocationStatus(requestMultiple),
  },
  notifications: {
    check: async () => (await checkNotifications()).status,
    request: async () =>
      (await requestNotifications(['alert', 'sound'])).status,
  },
};

export const permissions = {
  /**
   * Android reports a blocked permission as "denied" here; only
   * `requestPermission` distinguishes the two.
   *
   * @param {PermissionName} name
   * @returns {Promise<PermissionStatus>}
   */
  checkPermission: name => HANDLERS[name].check(),

  /**
   * @param {PermissionName} name
   * @returns {Promise<PermissionStatus>}
   */
  requestPermission: name => HANDLERS[name].request(),

  /**
   * Opens the app's page in the system settings.
   *
   * @returns {Promise<void>}
   */
  openSettings: () => openSettings('application'),
};
