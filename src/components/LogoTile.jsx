import { StyleSheet, View } from 'react-native';

import { colors } from '../theme';
import Logo from './Logo';

const SIZE = 88;

const LogoTile = () => (
  <View style={styles.tile}>
    <Logo size={SIZE * 0.64} />
  </View>
);

export default LogoTile;

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderRadius: SIZE / 4,
    height: SIZE,
    justifyContent: 'center',
    width: SIZE,
  },
});
