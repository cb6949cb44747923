import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

const STEP_KEYS = ['first', 'second', 'third'];

/** A way to withdraw or pay, with its limit and steps. `name` is a key of `methods`. */
const MethodCard = ({ name, icon, tone, limitCents, limit, onPress }) => {
  const { t } = useTranslation();

  return (
    <Touchable onPress={onPress}>
      <Card>
        <View style={styles.row}>
          <IconTile icon={icon} size={48} tone={tone} />
          <View style={styles.text}>
            <AppText variant="header">{t(`methods.${name}.title`)}</AppText>
            <AppText color="link" variant="label">
              {limit ?? t(`methods.${name}.limit`, { limitCents })}
            </AppText>
          </View>
          <Icon color={colors.textSecondary} name="chevron-right" />
        </View>
        <View style={styles.steps}>
          {STEP_KEYS.map((stepKey, index) => (
            <View key={stepKey} style={styles.step}>
              <AppText color="link" variant="strong">
                {index + 1}
              </AppText>
              <AppText color="label" style={styles.text} variant="bodySmall">
                {t(`methods.${name}.${stepKey}`)}
              </AppText>
            </View>
          ))}
        </View>
      </Card>
    </Touchable>
  );
};

export default MethodCard;

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  steps: {
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.md,
  },
  step: { flexDirection: 'row', gap: spacing.md },
});
