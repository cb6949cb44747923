import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

export const createFakeCamera = () => {
  const activeScanners = new Set();

  const CodeScanner = ({
    isActive,
    isTorchOn,
    onCodeScanned,
    onError,
    style,
  }) => {
    useEffect(() => {
      if (!isActive) {
        return undefined;
      }
      const scanner = { isTorchOn, onCodeScanned, onError };
      activeScanners.add(scanner);
      return () => {
        activeScanners.delete(scanner);
      };
    }, [isActive, isTorchOn, onCodeScanned, onError]);

    return <View style={[isTorchOn ? styles.lit : styles.dark, style]} />;
  };

  // A callback can re-render its scanner, which modifies the set.
  const listScanners = () => [...activeScanners];

  return {
    CodeScanner,

    isActive: () => activeScanners.size > 0,
    isTorchOn: () => listScanners().some(scanner => scanner.isTorchOn),
    /** Reports one frame that contains the code. */
    scanCode: ({ format = 'qr', value }) =>
      listScanners().forEach(scanner =>
        scanner.onCodeScanned({ format, value }),
      ),
    /** @param {'no_camera' | 'camera_unavailable'} reason */
    reportError: reason =>
      listScanners().forEach(scanner => scanner.onError(reason)),
  };
};

const styles = StyleSheet.create({
  dark: { backgroundColor: '#1F2937' },
  lit: { backgroundColor: '#4B5563' },
});
