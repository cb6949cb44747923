import { getVersion } from 'react-native-device-info';
import { deviceInfo } from './deviceInfo';

jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);

afterEach(() => jest.restoreAllMocks());

describe('deviceInfo', () => {
  it('returns the default locale of the runtime', () => {
    const formatter = Intl.DateTimeFormat('es-MX');
    jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue(formatter);

    expect(deviceInfo.getLocale()).toBe('es-MX');
  });

  it('returns the version of the native build', () => {
    getVersion.mockReturnValue('2.3.4');

    expect(deviceInfo.getAppVersion()).toBe('2.3.4');
  });
});
