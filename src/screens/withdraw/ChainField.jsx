import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FieldError from '../../components/FieldError';
import RadioCard from '../../components/RadioCard';
import { getFieldError } from '../../components/TextField';
import { spacing } from '../../theme';

const ChainField = ({ input, meta, chains }) => {
  const { t } = useTranslation();

  return (
    <View
      aria-label={t('withdraw.chooseChain')}
      role="radiogroup"
      style={styles.group}
    >
      {chains.map(({ id, name, maxWithdrawCents }) => (
        <RadioCard
          isSelected={id === input.value}
          key={id}
          onPress={() => input.onChange(id)}
          subtitle={t('withdraw.chainLimit', { limitCents: maxWithdrawCents })}
          title={name}
        />
      ))}
      <FieldError message={getFieldError(meta)} />
    </View>
  );
};

export default ChainField;

const styles = StyleSheet.create({
  group: { gap: spacing.sm + 2 },
});
