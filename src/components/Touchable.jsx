import { useState } from 'react';
import { Animated, Pressable, StyleSheet } from 'react-native';

import { sizes } from '../theme';
import { interpolateProgress, isMotionReduced } from '../utils/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;
const DURATION_MS = 90;

/** The base of every control: a role, a full-size target and press feedback. */
const Touchable = ({ role = 'button', style, ...pressableProps }) => {
  const [isPressed, setIsPressed] = useState(false);
  const [progress] = useState(() => new Animated.Value(0));
  const [scaleStyle] = useState(() => ({
    transform: [{ scale: interpolateProgress(progress, 1, PRESSED_SCALE) }],
  }));

  const handlePressedChange = newIsPressed => {
    setIsPressed(newIsPressed);
    if (!isMotionReduced()) {
      Animated.timing(progress, {
        toValue: newIsPressed ? 1 : 0,
        duration: DURATION_MS,
        useNativeDriver: true,
      }).start();
    }
  };

  return (
    <AnimatedPressable
      onPressIn={() => handlePressedChange(true)}
      onPressOut={() => handlePressedChange(false)}
      role={role}
      style={[styles.target, style, scaleStyle, isPressed && styles.pressed]}
      {...pressableProps}
    />
  );
};

export default Touchable;

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.7 },
});
