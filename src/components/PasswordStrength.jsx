import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';
import { getPasswordStrength, PASSWORD_RULES } from '../utils/password';
import AppText from './AppText';
import Icon from './Icon';

const SEGMENT_COUNT = 4;
const STRENGTHS = {
  empty: { filledCount: 0, color: 'textSecondary' },
  incomplete: { filledCount: 1, color: 'error' },
  weak: { filledCount: 2, color: 'pending' },
  good: { filledCount: 3, color: 'link' },
  strong: { filledCount: 4, color: 'success' },
};

/** The strength meter, and the rules that a new password has met. */
const PasswordStrength = ({ password }) => {
  const { t } = useTranslation();
  const strength = password ? getPasswordStrength(password) : 'empty';
  const { filledCount, color } = STRENGTHS[strength];

  const renderRule = ([ruleName, isRuleMet]) => {
    const isMet = isRuleMet(password);
    const rule = t(`newPassword.rules.${ruleName}`);
    const ruleColor = isMet ? 'success' : 'textSecondary';
    return (
      <View
        accessible
        aria-label={t(isMet ? 'newPassword.met' : 'newPassword.unmet', {
          rule,
        })}
        key={ruleName}
        role="listitem"
        style={styles.row}
      >
        <Icon
          color={colors[ruleColor]}
          name={isMet ? 'check-circle' : 'circle'}
          size={18}
        />
        <AppText color={ruleColor} style={styles.rule} variant="bodySmall">
          {rule}
        </AppText>
      </View>
    );
  };

  return (
    <View style={styles.column}>
      <View style={styles.row}>
        {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              index < filledCount && { backgroundColor: colors[color] },
            ]}
          />
        ))}
      </View>
      <AppText aria-live="polite" color={color} variant="label">
        {t(`newPassword.strength.${strength}`)}
      </AppText>
      <View role="list" style={styles.column}>
        {Object.entries(PASSWORD_RULES).map(renderRule)}
      </View>
    </View>
  );
};

export default PasswordStrength;

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  segment: {
    backgroundColor: colors.divider,
    borderRadius: radii.pill,
    flex: 1,
    height: 4,
  },
  rule: { flexShrink: 1 },
});
