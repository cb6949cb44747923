import { StyleSheet, View } from 'react-native';

import { tones } from '../theme';
import Icon from './Icon';

const IconTile = ({ icon, tone = 'teal', size = 44, isRound = false }) => (
  <View
    style={[
      styles.tile,
      {
        backgroundColor: tones[tone].fill,
        borderRadius: size * (isRound ? 0.5 : 0.28),
        height: size,
        width: size,
      },
    ]}
  >
    <Icon
      color={tones[tone].foreground}
      name={icon}
      size={Math.round(size * 0.46)}
    />
  </View>
);

export default IconTile;

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
