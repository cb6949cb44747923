import { Animated } from 'react-native';

import { useEntranceAnimation } from '../hooks/useEntranceAnimation';

/** Grows a status mark past its size and back when it mounts. */
const ScaleIn = ({ style, children }) => {
  const scale = useEntranceAnimation().interpolate({
    inputRange: [0, 0.85, 1],
    outputRange: [0.5, 1.08, 1],
  });

  return (
    <Animated.View style={[style, { transform: [{ scale }] }]}>
      {children}
    </Animated.View>
  );
};

export default ScaleIn;
