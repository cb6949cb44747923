import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const TextButton = ({
  label,
  color = 'link',
  isDisabled = false,
  style,
  ...touchableProps
}) => (
  <Touchable
    disabled={isDisabled}
    style={[styles.button, style]}
    {...touchableProps}
  >
    <AppText
      align="center"
      color={isDisabled ? 'textSecondary' : color}
      variant="strong"
    >
      {label}
    </AppText>
  </Touchable>
);

export default TextButton;

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: spacing.xs },
});
