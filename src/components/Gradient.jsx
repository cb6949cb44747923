import { StyleSheet } from 'react-native';

import { useAdapters } from '../hooks/useAdapters';
import { gradients } from '../theme';

const START = { x: 0, y: 0 };
const HORIZONTAL_END = { x: 1, y: 0 };
const DIAGONAL_END = { x: 1, y: 1 };

/** Fills its parent. `name` is a key of `gradients`. */
const Gradient = ({ name = 'brand', isDiagonal = false, style }) => {
  const { LinearGradient } = useAdapters().views;

  return (
    <LinearGradient
      colors={gradients[name]}
      end={isDiagonal ? DIAGONAL_END : HORIZONTAL_END}
      start={START}
      style={[StyleSheet.absoluteFill, style]}
    />
  );
};

export default Gradient;
