import { Animated } from 'react-native';

import { useEntranceAnimation } from '../hooks/useEntranceAnimation';
import { interpolateProgress } from '../utils/motion';

const RISE_DISTANCE = 16;

/** Fades its children in while they rise, when it mounts. */
const FadeIn = ({ isEnabled, style, children }) => {
  const progress = useEntranceAnimation(isEnabled);
  const translateY = interpolateProgress(progress, RISE_DISTANCE, 0);

  return (
    <Animated.View
      style={[style, { opacity: progress, transform: [{ translateY }] }]}
    >
      {children}
    </Animated.View>
  );
};

export default FadeIn;
