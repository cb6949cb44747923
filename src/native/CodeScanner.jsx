import { useEffect, useEffectEvent } from 'react';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';

const CODE_FORMATS = ['qr', 'code-128', 'itf', 'code-39', 'ean-13', 'ean-8'];

/**
 * The back camera's preview. Mount it only once camera permission is granted.
 *
 * @param {object} props
 * @param {boolean} props.isActive
 * @param {boolean} props.isTorchOn Ignored if the camera has no torch.
 * @param {(code: { format: string, value: string }) => void} props.onCodeScanned
 *   Called for each code of each frame; `format` is one of CODE_FORMATS.
 * @param {(reason: 'no_camera' | 'camera_unavailable') => void} props.onError
 * @param {import('react-native').ViewStyle} [props.style]
 */
const CodeScanner = ({
  isActive,
  isTorchOn,
  onCodeScanned,
  onError,
  style,
}) => {
  const device = useCameraDevice('back');
  const codeScanner = useCodeScanner({
    codeTypes: CODE_FORMATS,
    onCodeScanned: codes =>
      codes
        .filter(({ type, value }) => value && CODE_FORMATS.includes(type))
        .forEach(({ type, value }) => onCodeScanned({ format: type, value })),
  });

  const reportMissingCamera = useEffectEvent(() => onError('no_camera'));
  useEffect(() => {
    if (!device) {
      reportMissingCamera();
    }
  }, [device]);

  if (!device) {
    return null;
  }

  return (
    <Camera
      device={device}
      isActive={isActive}
      torch={isTorchOn && device.hasTorch ? 'on' : 'off'}
      codeScanner={codeScanner}
      onError={() => onError('camera_unavailable')}
      style={style}
    />
  );
};

export default CodeScanner;
