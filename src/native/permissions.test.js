import { Platform } from 'react-native';
import {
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
import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

describe.each([
  ['android', 'android.permission.CAMERA'],
  ['ios', 'ios.permission.CAMERA'],
])('permissions on %s', (platform, expectedPermission) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  it('checks the camera permission', async () => {
    check.mockResolvedValueOnce('denied');

    expect(await permissions.checkPermission('camera')).toBe('denied');
    expect(check).toHaveBeenLastCalledWith(expectedPermission);
  });

  it.each(['granted', 'denied', 'blocked', 'unavailable'])(
    'resolves a camera request with "%s"',
    async status => {
      request.mockResolvedValueOnce(status);

      expect(await permissions.requestPermission('camera')).toBe(status);
      expect(request).toHaveBeenLastCalledWith(expectedPermission);
    },
  );

  it('rejects when the request fails', async () => {
    request.mockRejectedValueOnce(new Error('No activity'));

    await expect(permissions.requestPermission('camera')).rejects.toThrow(
      'No activity',
    );
  });

  it('opens the settings page of the app', async () => {
    await permissions.openSettings();

    expect(openSettings).toHaveBeenLastCalledWith('application');
  });
});

describe('location on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'limited'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
  ])(
    'maps fine "%s" and coarse "%s" to "%s"',
    async (fine, coarse, expectedStatus) => {
      const statuses = {
        'android.permission.ACCESS_FINE_LOCATION': fine,
        'android.permission.ACCESS_COARSE_LOCATION': coarse,
      };
      checkMultiple.mockResolvedValueOnce(statuses);
      requestMultiple.mockResolvedValueOnce(statuses);

      expect(await permissions.checkPermission('location')).toBe(
        expectedStatus,
      );
      expect(await permissions.requestPermission('location')).toBe(
        expectedStatus,
      );
      expect(requestMultiple).toHaveBeenLastCalledWith(Object.keys(statuses));
    },
  );
});

describe('location on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('reports reduced accuracy as "limited"', async () => {
    check.mockResolvedValueOnce('granted');
    checkLocationAccuracy.mockResolvedValueOnce('reduced');

    expect(await permissions.checkPermission('location')).toBe('limited');
  });

  it('asks for full accuracy once the permission is granted', async () => {
    request.mockResolvedValueOnce('granted');
    requestLocationAccuracy.mockResolvedValueOnce('full');

    expect(await permissions.requestPermission('location')).toBe('granted');
    expect(requestLocationAccuracy).toHaveBeenLastCalledWith({
      purposeKey: 'RadarAccuracy',
    });
  });

  it('does not ask for accuracy after a refusal', async () => {
    request.mockResolvedValueOnce('blocked');
    requestLocationAccuracy.mockClear();

    expect(await permissions.requestPermission('location')).toBe('blocked');
    expect(requestLocationAccuracy).not.toHaveBeenCalled();
  });
});

it('checks and requests the notification permission', async () => {
  checkNotifications.mockResolvedValueOnce({ status: 'denied' });
  requestNotifications.mockResolvedValueOnce({ status: 'blocked' });

  expect(await permissions.checkPermission('notifications')).toBe('denied');
  expect(await permissions.requestPermission('notifications')).toBe('blocked');
});
