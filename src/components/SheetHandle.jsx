import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { colors, radii } from '../theme';

const CLOSE_DISTANCE = 72;

/** Writes a downward drag to `dragOffset`, and calls `onClose` after a long one. */
const SheetHandle = ({ dragOffset, onClose }) => {
  const panGesture = usePanGesture({
    onUpdate: ({ translationY }) =>
      dragOffset.setValue(Math.max(0, translationY)),
    onDeactivate: ({ canceled, translationY }) => {
      // The sheet also returns after `onClose`, which its owner may ignore.
      Animated.spring(dragOffset, {
        toValue: 0,
        overshootClamping: true,
        useNativeDriver: true,
      }).start();
      if (!canceled && translationY >= CLOSE_DISTANCE) {
        onClose();
      }
    },
  });

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={styles.target}>
        <View style={styles.handle} />
      </View>
    </GestureDetector>
  );
};

export default SheetHandle;

const styles = StyleSheet.create({
  target: { alignItems: 'center', paddingVertical: 10 },
  handle: {
    backgroundColor: colors.divider,
    borderRadius: radii.pill,
    height: 4,
    width: 38,
  },
});
