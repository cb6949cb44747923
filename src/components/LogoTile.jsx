import { StyleSheet, View } from 'react-native';

import { colors } from '../theme';
import Logo from './Logo';

const LogoTile = ({ size = 88 }) => (
  <View
    style={[styles.tile, { borderRadius: size / 4, height: size, width: size }]}
  >
    <Logo size={size * 0.64} />
  </View>
);

export default LogoTile;

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    backgroundColor: colors.card,
    justifyContent: 'center',
  },
});
