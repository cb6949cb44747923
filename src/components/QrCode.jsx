import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { colors } from '../theme';

const SIZE = 248;
// Four modules of the smallest QR version, as the standard requires.
const QUIET_ZONE = Math.ceil((SIZE / 21) * 4);

/** A long `value` scans better at level "L", whose modules are larger. */
const QrCode = ({ value, label, errorCorrectionLevel = 'Q' }) => (
  <View accessible aria-label={label} role="img">
    <QRCode
      backgroundColor={colors.qrBackground}
      color={colors.qrModule}
      ecl={errorCorrectionLevel}
      quietZone={QUIET_ZONE}
      size={SIZE}
      value={value}
    />
  </View>
);

export default QrCode;
