import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

const DURATION_MS = 260;

/** A value that goes from 0 to 1 after mount; at once under reduced motion. */
export const useEntranceAnimation = () => {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(isReduced =>
      Animated.timing(progress, {
        toValue: 1,
        duration: isReduced ? 0 : DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start(),
    );
  }, [progress]);

  return progress;
};
