import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radii, shadows } from '../../theme';

const StepButton = ({ isEnabled, ...buttonProps }) => (
  <IconButton
    color={colors.primary}
    disabled={!isEnabled}
    style={[styles.button, !isEnabled && styles.disabled]}
    {...buttonProps}
  />
);

const MonthStepper = ({ month, hasPrevious, hasNext, onStep }) => {
  const { t } = useTranslation();
  const name = t('month.name', { date: month, year: month.getFullYear() });
  useAnnouncement(name);

  return (
    <View style={styles.row}>
      <StepButton
        icon="chevron-left"
        isEnabled={hasPrevious}
        label={t('month.previous')}
        onPress={() => onStep(-1)}
      />
      <AppText
        align="center"
        role="heading"
        style={styles.name}
        variant="section"
      >
        {name}
      </AppText>
      <StepButton
        icon="chevron-right"
        isEnabled={hasNext}
        label={t('month.next')}
        onPress={() => onStep(1)}
      />
    </View>
  );
};

export default MonthStepper;

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  name: { flex: 1, textTransform: 'capitalize' },
  button: {
    ...shadows.card,
    backgroundColor: colors.card,
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.35 },
});
