import { Platform } from 'react-native';
import { check, openSettings, request } from 'react-native-permissions';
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
