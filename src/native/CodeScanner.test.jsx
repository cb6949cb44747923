import { render } from '@testing-library/react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import CodeScanner from './CodeScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  useCodeScanner: options => options,
}));

const onCodeScanned = jest.fn();
const onError = jest.fn();

const createScanner = props => (
  <CodeScanner
    isActive
    isTorchOn={false}
    onCodeScanned={onCodeScanned}
    onError={onError}
    {...props}
  />
);
const getCameraProps = () => Camera.mock.lastCall[0];
const emitCodes = codes => getCameraProps().codeScanner.onCodeScanned(codes);

beforeEach(() => {
  jest.clearAllMocks();
  useCameraDevice.mockReturnValue({ id: 'back', hasTorch: true });
});

describe('CodeScanner', () => {
  it('reports every code of a frame', () => {
    render(createScanner());

    emitCodes([
      { type: 'qr', value: 'abc', corners: [] },
      { type: 'code-128', value: '123' },
    ]);

    expect(onCodeScanned.mock.calls).toEqual([
      [{ format: 'qr', value: 'abc' }],
      [{ format: 'code-128', value: '123' }],
    ]);
  });

  it.each([
    ['without a value', { type: 'qr' }],
    ['of an unknown format', { type: 'unknown', value: '123' }],
  ])('ignores a code %s', (_description, code) => {
    render(createScanner());

    emitCodes([code]);

    expect(onCodeScanned).not.toHaveBeenCalled();
  });

  it('stops the camera when isActive is false', () => {
    render(createScanner({ isActive: false }));

    expect(getCameraProps().isActive).toBe(false);
  });

  it.each([
    [true, true, 'on'],
    [true, false, 'off'],
    [false, true, 'off'],
  ])(
    'with isTorchOn=%s and hasTorch=%s, sets the torch %s',
    (isTorchOn, hasTorch, expectedTorch) => {
      useCameraDevice.mockReturnValue({ id: 'back', hasTorch });

      render(createScanner({ isTorchOn }));

      expect(getCameraProps().torch).toBe(expectedTorch);
    },
  );

  it('reports no_camera once when the device has no back camera', () => {
    useCameraDevice.mockReturnValue(undefined);
    const { rerender } = render(createScanner());

    rerender(createScanner({ onError: reason => onError(reason) }));

    expect(onError.mock.calls).toEqual([['no_camera']]);
  });

  it('reports camera_unavailable on a camera error', () => {
    render(createScanner());

    getCameraProps().onError({ code: 'device/camera-already-in-use' });

    expect(onError.mock.calls).toEqual([['camera_unavailable']]);
  });
});
