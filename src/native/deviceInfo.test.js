import {
  getBrand,
  getModel,
  getUniqueId,
  getVersion,
} from 'react-native-device-info';
import { deviceInfo } from './deviceInfo';

jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);

afterEach(() => jest.restoreAllMocks());

describe('deviceInfo', () => {
  it('identifies the phone and names it by make and model', async () => {
    getUniqueId.mockResolvedValue('dd96dec43fb81c97');
    getBrand.mockReturnValue('motorola');
    getModel.mockReturnValue('moto e13');

    expect(await deviceInfo.getDevice()).toEqual({
      deviceId: 'dd96dec43fb81c97',
      deviceName: 'motorola moto e13',
    });
  });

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
