import { NativeModules, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { imageSharing } from './imageSharing';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

// Only the native module is replaced, so the library's cancel handling runs.
jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.RNShare = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(),
  };
  return reactNative;
});

const DATA_URI = 'data:image/png;base64,iVBORw0KGgo=';
const viewRef = { current: {} };
const openShareSheet = NativeModules.RNShare.open;

const shareReceipt = () => imageSharing.shareView(viewRef, 'comprobante');

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  captureRef.mockResolvedValue(DATA_URI);
  openShareSheet.mockResolvedValue({ success: true });
});

describe('imageSharing', () => {
  it('captures the view as a PNG data URI', async () => {
    await shareReceipt();

    expect(captureRef).toHaveBeenLastCalledWith(viewRef, {
      format: 'png',
      result: 'data-uri',
    });
  });

  it('shares the capture from internal storage', async () => {
    await shareReceipt();

    expect(openShareSheet).toHaveBeenLastCalledWith(
      expect.objectContaining({
        urls: [DATA_URI],
        type: 'image/png',
        useInternalStorage: true,
      }),
    );
  });

  it.each([
    ['android', 'comprobante'],
    ['ios', 'comprobante.png'],
  ])('on %s, passes the file name "%s"', async (platform, expectedName) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await shareReceipt();

    expect(openShareSheet.mock.lastCall[0].filename).toBe(expectedName);
  });

  it('resolves when the share sheet is dismissed', async () => {
    openShareSheet.mockResolvedValue({ success: false });

    await expect(shareReceipt()).resolves.toBeUndefined();
  });

  it('rejects when the capture fails', async () => {
    captureRef.mockRejectedValue(new Error('Capture failed'));

    await expect(shareReceipt()).rejects.toThrow('Capture failed');
  });

  it('rejects when the share sheet fails to open', async () => {
    openShareSheet.mockRejectedValue(new Error('No activity'));

    await expect(shareReceipt()).rejects.toThrow('No activity');
  });
});
