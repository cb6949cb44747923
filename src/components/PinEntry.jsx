import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';
import { PIN_LENGTH } from '../utils/pin';
import CompactText from './CompactText';
import FieldError from './FieldError';
import Keypad from './Keypad';
import TextButton from './TextButton';

/** Calls `onSubmit(pin)` at the last digit, and starts over when that settles. */
const PinEntry = ({
  prompt,
  errorMessage,
  onSubmit,
  onForgotPin,
  cornerAction,
}) => {
  const { t } = useTranslation();
  const [digits, setDigits] = useState('');
  const isSubmitting = digits.length === PIN_LENGTH;

  const handleDigit = async digit => {
    const newDigits = digits + digit;
    setDigits(newDigits);
    if (newDigits.length === PIN_LENGTH) {
      await onSubmit(newDigits);
      setDigits('');
    }
  };

  return (
    <View style={styles.container}>
      <View style={styles.status}>
        <CompactText align="center" variant="button">
          {prompt}
        </CompactText>
        <View
          accessible
          aria-label={t('pin.progress', {
            digitCount: digits.length,
            length: PIN_LENGTH,
          })}
          role="img"
          style={styles.dots}
        >
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.dot, index < digits.length && styles.filledDot]}
            />
          ))}
        </View>
        <FieldError message={isSubmitting ? undefined : errorMessage} />
      </View>
      <View style={styles.link}>
        {isSubmitting && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.primary}
          />
        )}
        {onForgotPin && !isSubmitting && (
          <TextButton isCompact label={t('pin.forgot')} onPress={onForgotPin} />
        )}
      </View>
      <Keypad
        cornerAction={cornerAction}
        isDisabled={isSubmitting}
        onBackspace={() => setDigits(digits.slice(0, -1))}
        onDigit={handleDigit}
      />
    </View>
  );
};

export default PinEntry;

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  status: { alignItems: 'center', gap: spacing.md },
  dots: { flexDirection: 'row', gap: 14 },
  dot: {
    borderColor: colors.inputBorder,
    borderRadius: radii.pill,
    borderWidth: 2,
    height: 16,
    width: 16,
  },
  filledDot: { backgroundColor: colors.primary, borderColor: colors.primary },
  link: { alignItems: 'center', justifyContent: 'center', minHeight: 48 },
});
