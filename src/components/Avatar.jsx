import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';
import AppText from './AppText';
import Gradient from './Gradient';

const Avatar = ({ name, size = 40, isOnDark = false }) => (
  <View
    aria-hidden
    style={[
      styles.avatar,
      isOnDark && styles.onDark,
      { height: size, width: size },
    ]}
    testID="avatar"
  >
    {!isOnDark && <Gradient isDiagonal />}
    <AppText
      allowFontScaling={false}
      color="textOnDark"
      style={{ fontSize: size * 0.4 }}
      variant="section"
    >
      {name.charAt(0).toUpperCase()}
    </AppText>
  </View>
);

export default Avatar;

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    borderRadius: radii.pill,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  onDark: {
    backgroundColor: colors.fillOnDark,
    borderColor: colors.borderOnDark,
    borderWidth: 3,
  },
});
