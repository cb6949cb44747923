import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../hooks/useAdapters';
import { colors, radii, spacing } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Chip from '../Chip';
import ErrorNotice from '../ErrorNotice';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import CameraProblem from './CameraProblem';
import { useCamera } from './useCamera';
import { useCodeReader } from './useCodeReader';
import Viewfinder from './Viewfinder';

/**
 * A whole screen that reads QR codes and barcodes.
 *
 * @param {object} props
 * @param {(value: string) => Promise<object | undefined>} props.onCode Resolves
 *   an ApiError to show it and keep scanning, or nothing to accept the code.
 * @param {boolean} [props.ignoresUrls] Skips the web links printed on a bill.
 * @param {() => void} [props.onTypeCode] Adds the button for typing instead.
 */
const Scanner = ({ title, hint, onCode, ignoresUrls, onTypeCode, onBack }) => {
  const { t } = useTranslation();
  const { CodeScanner } = useAdapters().views;
  const isFocused = useIsFocused();
  const { isAppActive, reportError, requestCamera, status } = useCamera();
  const reader = useCodeReader({ onCode, ignoresUrls });
  const [isTorchOn, setIsTorchOn] = useState(false);

  const frameProps = {
    header: <ScreenHeader onBack={onBack} title={title} />,
    footer: onTypeCode && (
      <Button
        icon="edit-3"
        label={t('scanner.typeCode')}
        onPress={onTypeCode}
        variant="outline"
      />
    ),
  };

  if (status !== 'starting' && status !== 'granted') {
    return (
      <Screen {...frameProps} isCentered>
        <CameraProblem onRetry={requestCamera} problem={status} />
      </Screen>
    );
  }
  return (
    <Screen {...frameProps}>
      <View style={styles.camera}>
        {status === 'granted' && (
          <CodeScanner
            isActive={isFocused && isAppActive}
            isTorchOn={isTorchOn}
            onCodeScanned={reader.handleCodeScanned}
            onError={reportError}
            style={StyleSheet.absoluteFill}
          />
        )}
        <Viewfinder isReading={reader.isReading} />
        <View style={styles.torch}>
          <Chip
            icon={isTorchOn ? 'zap-off' : 'zap'}
            label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
      <ErrorNotice
        error={reader.error}
        onRetry={reader.error?.code === 'api_unreachable' && reader.retry}
      />
      <AppText align="center" aria-live="polite" color="label">
        {reader.isReading ? t('scanner.reading') : hint}
      </AppText>
    </Screen>
  );
};

export default Scanner;

const styles = StyleSheet.create({
  camera: {
    backgroundColor: colors.text,
    borderRadius: radii.sheet,
    flexGrow: 1,
    minHeight: 240,
    overflow: 'hidden',
  },
  torch: { alignItems: 'center', paddingBottom: spacing.md },
});
