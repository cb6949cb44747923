import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';

import { colors, radii } from '../../theme';
import { interpolateProgress, isMotionReduced } from '../../utils/motion';

const DURATION_MS = 1800;
const PAUSE_MS = 700;

/** A disc that repeatedly expands to `radius` points and fades, while its screen has focus. */
const RadarPulse = ({ radius }) => {
  const [progress] = useState(() => new Animated.Value(0));

  useFocusEffect(
    useCallback(() => {
      if (isMotionReduced()) {
        return undefined;
      }
      const animation = Animated.loop(
        Animated.sequence([
          Animated.timing(progress, {
            toValue: 1,
            duration: DURATION_MS,
            easing: Easing.out(Easing.quad),
            isInteraction: false,
            useNativeDriver: true,
          }),
          Animated.delay(PAUSE_MS),
        ]),
      );
      animation.start();
      return () => {
        animation.stop();
        progress.setValue(0);
      };
    }, [progress]),
  );

  return (
    <Animated.View
      style={[
        styles.pulse,
        {
          height: 2 * radius,
          opacity: interpolateProgress(progress, 0.45, 0),
          transform: [{ scale: interpolateProgress(progress, 0.01, 1) }],
          width: 2 * radius,
        },
      ]}
    />
  );
};

export default RadarPulse;

const styles = StyleSheet.create({
  pulse: {
    backgroundColor: colors.accent,
    borderRadius: radii.pill,
    position: 'absolute',
  },
});
