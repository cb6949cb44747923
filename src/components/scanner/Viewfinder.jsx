import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';

const CORNERS = [
  { top: 0, left: 0, transform: [{ rotate: '0deg' }] },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** Four corner marks over the camera's picture. */
const Viewfinder = ({ isReading }) => (
  <View aria-hidden style={styles.area}>
    <View style={styles.frame}>
      {CORNERS.map((position, index) => (
        <View key={index} style={[styles.corner, position]} />
      ))}
      {isReading && (
        <ActivityIndicator color={colors.textOnDark} size="large" />
      )}
    </View>
  </View>
);

export default Viewfinder;

const styles = StyleSheet.create({
  area: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    padding: spacing.lg,
  },
  frame: {
    flex: 1,
    justifyContent: 'center',
    maxHeight: 264,
    maxWidth: 264,
    width: '100%',
  },
  corner: {
    borderColor: colors.textOnDark,
    borderLeftWidth: 5,
    borderTopLeftRadius: radii.sheet,
    borderTopWidth: 5,
    height: 48,
    position: 'absolute',
    width: 48,
  },
});
