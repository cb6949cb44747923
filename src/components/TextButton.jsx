import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import AppText from './AppText';
import CompactText from './CompactText';
import Touchable from './Touchable';

/** `isCompact` is for a slot that cannot grow with the text size. */
const TextButton = ({
  label,
  color = 'link',
  isCompact = false,
  isDisabled = false,
  style,
  ...touchableProps
}) => {
  const Label = isCompact ? CompactText : AppText;

  return (
    <Touchable
      disabled={isDisabled}
      style={[styles.button, !isCompact && styles.padded, style]}
      {...touchableProps}
    >
      <Label
        align="center"
        color={isDisabled ? 'textSecondary' : color}
        variant="strong"
      >
        {label}
      </Label>
    </Touchable>
  );
};

export default TextButton;

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
  padded: { paddingHorizontal: spacing.xs },
});
