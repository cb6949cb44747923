import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import AppText from './AppText';
import CompactText from './CompactText';
import Touchable from './Touchable';

/** `isCompact` is for a slot that cannot grow with the text size. */
const TextButton = ({
  label,
  align = 'center',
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
      style={[styles.button, isCompact ? styles.compact : styles.padded, style]}
      {...touchableProps}
    >
      <Label
        align={align}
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
  // Borrows the gaps around a keypad cell, so that a long word stays whole.
  compact: { marginHorizontal: -spacing.sm },
  padded: { paddingHorizontal: spacing.xs },
});
