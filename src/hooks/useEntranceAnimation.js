import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { isMotionReduced } from '../utils/motion';

const DURATION_MS = 260;

/** A value that goes from 0 to 1 after mount. It starts at 1 when disabled or under reduced motion. */
export const useEntranceAnimation = (isEnabled = true) => {
  const [isAnimated] = useState(() => isEnabled && !isMotionReduced());
  const [progress] = useState(() => new Animated.Value(isAnimated ? 0 : 1));

  useEffect(() => {
    if (isAnimated) {
      Animated.timing(progress, {
        toValue: 1,
        duration: DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start();
    }
  }, [isAnimated, progress]);

  return progress;
};
