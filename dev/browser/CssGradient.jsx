import { View } from 'react-native';

const CssGradient = ({ colors, start, end, style }) => {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const gradientStyle = {
    backgroundImage: `linear-gradient(${angle}rad, ${colors.join(', ')})`,
  };
  return <View style={[gradientStyle, style]} />;
};

export default CssGradient;
