import { StyleSheet } from 'react-native';

import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, label, color, style, ...touchableProps }) => (
  <Touchable
    aria-label={label}
    style={[styles.button, style]}
    {...touchableProps}
  >
    <Icon color={color} name={icon} size={22} />
  </Touchable>
);

export default IconButton;

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
