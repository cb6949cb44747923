import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';

/** The border of an input, coloured by its focus and error state. */
const InputFrame = ({ isFocused, hasError, style, children }) => (
  <View
    style={[
      styles.frame,
      isFocused && styles.focused,
      hasError && styles.invalid,
      style,
    ]}
  >
    {children}
  </View>
);

export default InputFrame;

const styles = StyleSheet.create({
  frame: {
    backgroundColor: colors.card,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    borderWidth: 1.5,
  },
  focused: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  invalid: {
    borderColor: colors.error,
    boxShadow: `0 0 0 1px ${colors.error}`,
  },
});
