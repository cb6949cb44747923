import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';

import { useAvailableCents } from '../hooks/useAvailableCents';
import { colors, getMaxFontScale, radii, spacing, typography } from '../theme';
import { formatShortMoney, parseAmount } from '../utils/money';
import AppText from './AppText';
import Chip from './Chip';
import FieldError from './FieldError';
import InputFrame from './InputFrame';
import { getFieldError } from './TextField';

const MAX_TEXT_LENGTH = 12;
const PLACEHOLDER = '0';

/**
 * A peso amount for `<Field component={AmountField}>`. Its value is the typed
 * text: validate it with getAmountError and read it with parseAmount.
 */
const AmountField = ({ input, meta, presetsCents = [] }) => {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const availableCents = useAvailableCents();
  const amountCents = parseAmount(input.value);
  // A limit is reported at once; unfinished text such as "0." only on leaving.
  const errorMessage = (amountCents && meta.error) || getFieldError(meta);

  return (
    <View style={styles.field}>
      <Pressable
        accessible={false}
        onPress={() => inputRef.current.focus()}
        tabIndex={-1}
      >
        <InputFrame
          hasError={Boolean(errorMessage)}
          isFocused={meta.active}
          style={styles.frame}
        >
          <View style={styles.amount}>
            <AppText aria-hidden color="textSecondary" variant="title">
              $
            </AppText>
            <View style={styles.inputBox}>
              {/* An invisible copy gives the input the width of its text. */}
              <AppText
                aria-hidden
                numberOfLines={1}
                style={styles.sizer}
                variant="display"
              >
                {input.value || PLACEHOLDER}
              </AppText>
              <TextInput
                aria-label={t('amount.label')}
                inputMode="decimal"
                maxFontSizeMultiplier={getMaxFontScale(
                  typography.display.fontSize,
                )}
                maxLength={MAX_TEXT_LENGTH}
                onBlur={() => input.onBlur()}
                onChangeText={text => input.onChange(text.replace('$', ''))}
                onFocus={() => input.onFocus()}
                placeholder={PLACEHOLDER}
                placeholderTextColor={colors.textSecondary}
                ref={inputRef}
                style={styles.input}
                value={input.value}
              />
            </View>
          </View>
          <AppText align="center" color="textSecondary" variant="caption">
            {t('amount.available', { availableCents })}
          </AppText>
        </InputFrame>
      </Pressable>
      <FieldError message={errorMessage} />
      <View style={styles.presets}>
        {presetsCents.map(presetCents => (
          <Chip
            isSelected={presetCents === amountCents}
            key={presetCents}
            label={formatShortMoney(presetCents)}
            onPress={() =>
              input.onChange(formatShortMoney(presetCents).replace('$', ''))
            }
          />
        ))}
      </View>
    </View>
  );
};

export default AmountField;

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: {
    borderRadius: radii.button,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
  amount: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
  },
  inputBox: { flexShrink: 1 },
  sizer: { opacity: 0, paddingRight: 6 },
  input: {
    ...StyleSheet.absoluteFill,
    ...typography.display,
    color: colors.text,
    padding: 0,
    width: '100%',
  },
  presets: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
});
