import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FieldError from '../../components/FieldError';
import RadioCard from '../../components/RadioCard';
import { getFieldError } from '../../components/TextField';
import { spacing } from '../../theme';

const ReasonField = ({ input, meta, reasons }) => {
  const { t } = useTranslation();

  return (
    <View
      aria-label={t('cases.form.reason')}
      role="radiogroup"
      style={styles.reasons}
    >
      <FieldError message={getFieldError(meta)} />
      {reasons.map(reason => (
        <RadioCard
          isSelected={reason === input.value}
          key={reason}
          onPress={() => input.onChange(reason)}
          title={t(`cases.reasons.${reason}`)}
        />
      ))}
    </View>
  );
};

export default ReasonField;

const styles = StyleSheet.create({
  reasons: { gap: spacing.sm },
});
