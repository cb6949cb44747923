import NativeLinearGradient from 'react-native-linear-gradient';

/**
 * A gradient background. It takes no children, because the library lays them
 * out incorrectly on iOS under the New Architecture.
 *
 * @param {object} props
 * @param {string[]} props.colors
 * @param {{ x: number, y: number }} props.start Fractions of the view's size.
 * @param {{ x: number, y: number }} props.end Fractions of the view's size.
 * @param {import('react-native').ViewStyle} [props.style]
 */
const LinearGradient = ({ colors, start, end, style }) => (
  <NativeLinearGradient
    colors={colors}
    start={start}
    end={end}
    style={style}
    pointerEvents="none"
  />
);

export default LinearGradient;
