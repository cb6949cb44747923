import { StyleSheet, TextInput, View } from 'react-native';

import { colors, getMaxFontScale, sizes, spacing, typography } from '../theme';
import AppText from './AppText';
import FieldError from './FieldError';
import Icon from './Icon';
import InputFrame from './InputFrame';

/** The error of a react-final-form field, once the holder has left or submitted it. */
export const getFieldError = meta =>
  (meta.touched && meta.error) ||
  (!meta.dirtySinceLastSubmit && meta.submitError) ||
  undefined;

/**
 * A labelled input for `<Field component={TextField}>`. `InputComponent` may
 * be MaskInput; other props go to the input.
 */
const TextField = ({
  input,
  meta,
  label,
  icon,
  hint,
  trailing,
  InputComponent = TextInput,
  inputStyle,
  ...inputProps
}) => {
  const errorMessage = getFieldError(meta);

  return (
    <View style={styles.field}>
      <AppText color="label" variant="label">
        {label}
      </AppText>
      <InputFrame
        hasError={Boolean(errorMessage)}
        isFocused={meta.active}
        style={styles.frame}
      >
        {icon && <Icon color={colors.textSecondary} name={icon} />}
        <InputComponent
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          maxFontSizeMultiplier={getMaxFontScale(typography.body.fontSize)}
          onBlur={() => input.onBlur()}
          onChangeText={text => input.onChange(text)}
          onFocus={() => input.onFocus()}
          placeholderTextColor={colors.textSecondary}
          style={[styles.input, inputStyle]}
          value={input.value}
          {...inputProps}
        />
        {trailing}
      </InputFrame>
      <FieldError message={errorMessage} />
      {Boolean(hint) && !errorMessage && (
        <AppText color="textSecondary" variant="caption">
          {hint}
        </AppText>
      )}
    </View>
  );
};

export default TextField;

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingLeft: 14,
  },
  input: {
    color: colors.text,
    flex: 1,
    fontSize: typography.body.fontSize,
    minHeight: sizes.control - 3,
    minWidth: 0,
    paddingLeft: 0,
    paddingRight: spacing.sm,
  },
});
