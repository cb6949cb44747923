import { View } from 'react-native';

const FakeLinearGradient = ({ colors, style }) => (
  <View style={[{ backgroundColor: colors[0] }, style]} />
);

export default FakeLinearGradient;
