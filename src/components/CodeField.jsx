import { StyleSheet, TextInput, View } from 'react-native';

import { colors, spacing, tones, typography } from '../theme';
import AppText from './AppText';
import CompactText from './CompactText';
import FieldError from './FieldError';
import InputFrame from './InputFrame';
import { getFieldError } from './TextField';

/**
 * Digit boxes for `<Field component={CodeField}>`. One invisible input covers
 * them, so that paste, autofill and screen readers treat it as an ordinary field.
 */
const CodeField = ({ input, meta, label, length, onSubmitEditing }) => {
  const errorMessage = getFieldError(meta);
  const activeIndex = Math.min(input.value.length, length - 1);

  const renderBox = (_, index) => (
    <InputFrame
      hasError={Boolean(errorMessage)}
      isFocused={meta.active && index === activeIndex}
      key={index}
      style={[
        styles.box,
        index === length / 2 && styles.groupStart,
        index < input.value.length && !errorMessage && styles.filledBox,
      ]}
    >
      <CompactText variant="subtitle">{input.value[index]}</CompactText>
    </InputFrame>
  );

  return (
    <View style={styles.field}>
      <AppText color="label" variant="label">
        {label}
      </AppText>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length }, renderBox)}
        </View>
        {/* No maxLength: it would cut a pasted "1234 5678" before the space is removed. */}
        <TextInput
          aria-label={label}
          autoComplete="one-time-code"
          caretHidden
          inputMode="numeric"
          onBlur={() => input.onBlur()}
          onChangeText={text =>
            input.onChange(text.replace(/\D/g, '').slice(0, length))
          }
          onFocus={() => input.onFocus()}
          onSubmitEditing={onSubmitEditing}
          style={styles.input}
          value={input.value}
        />
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
};

export default CodeField;

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  boxes: { flexDirection: 'row', gap: spacing.xs },
  box: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    minHeight: 56,
  },
  groupStart: { marginLeft: spacing.sm },
  filledBox: { backgroundColor: tones.teal.fill, borderColor: colors.link },
  input: {
    ...StyleSheet.absoluteFill,
    color: colors.transparent,
    fontSize: typography.caption.fontSize,
    // iOS delivers no touches to a view whose opacity is below 0.01.
    opacity: 0.02,
    outlineWidth: 0,
  },
});
