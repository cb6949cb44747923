import { AccessibilityInfo } from 'react-native';

// True until the system answers, so that no first frame waits for the setting.
let isReduced = true;

const setReduced = value => {
  isReduced = value;
};

AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);

/** The system's reduced-motion setting, read synchronously. */
export const isMotionReduced = () => isReduced;

/** Maps `progress`, from 0 to 1, to the range from `startValue` to `endValue`. */
export const interpolateProgress = (progress, startValue, endValue) =>
  progress.interpolate({
    inputRange: [0, 1],
    outputRange: [startValue, endValue],
  });
