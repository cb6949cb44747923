import { NativeModules, Platform } from 'react-native';
import { screenProtection } from './screenProtection';

// Only the native module is replaced, so the library's platform branches run.
jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.CaptureProtection = Object.fromEntries(
    [
      'addListener',
      'removeListeners',
      'allow',
      'prevent',
      'preventAppSwitcher',
      'preventScreenRecord',
      'preventScreenshot',
    ].map(name => [name, jest.fn()]),
  );
  return reactNative;
});

const nativeModule = NativeModules.CaptureProtection;

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
});

describe('screenProtection', () => {
  it.each(['preventScreenshot', 'preventScreenRecord', 'preventAppSwitcher'])(
    'on iOS, calls %s',
    async methodName => {
      jest.replaceProperty(Platform, 'OS', 'ios');
      nativeModule[methodName].mockClear();

      await screenProtection.preventCapture();

      expect(nativeModule[methodName]).toHaveBeenCalledTimes(1);
    },
  );

  it('rejects when Android cannot set the secure flag', async () => {
    nativeModule.prevent.mockRejectedValueOnce(new Error('Activity is null'));

    await expect(screenProtection.preventCapture()).rejects.toThrow(
      'Activity is null',
    );
  });

  it('resolves when Android cannot clear the secure flag', async () => {
    nativeModule.allow.mockRejectedValueOnce(new Error('Activity is null'));

    await expect(screenProtection.allowCapture()).resolves.toBeUndefined();
    expect(nativeModule.allow).toHaveBeenCalled();
  });
});
