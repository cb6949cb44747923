import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import Icon from '../../components/Icon';
import { colors } from '../../theme';

const SIZE = 132;
const STROKE_WIDTH = 22;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP_LENGTH = 3;
const MIN_ARC_LENGTH = 1;

/** A ring of shares. It is hidden from screen readers, which get the legend. */
const SpendingChart = ({ spending }) => {
  const gapLength = spending.length > 1 ? GAP_LENGTH : 0;

  const renderArc = ({ category, color, share }, index) => {
    const startShare = spending
      .slice(0, index)
      .reduce((total, previous) => total + previous.share, 0);
    const length = Math.max(MIN_ARC_LENGTH, share * CIRCUMFERENCE - gapLength);
    return (
      <Circle
        cx={CENTER}
        cy={CENTER}
        fill="none"
        key={category}
        r={RADIUS}
        stroke={color}
        strokeDasharray={[length, CIRCUMFERENCE]}
        strokeWidth={STROKE_WIDTH}
        transform={`rotate(${startShare * 360 - 90} ${CENTER} ${CENTER})`}
      />
    );
  };

  return (
    <View aria-hidden style={styles.chart}>
      <Svg height={SIZE} style={StyleSheet.absoluteFill} width={SIZE}>
        {spending.map(renderArc)}
      </Svg>
      <Icon color={colors.textSecondary} name="dollar-sign" size={30} />
    </View>
  );
};

export default SpendingChart;

const styles = StyleSheet.create({
  chart: {
    alignItems: 'center',
    height: SIZE,
    justifyContent: 'center',
    width: SIZE,
  },
});
