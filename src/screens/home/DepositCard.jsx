import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import { colors, sizes } from '../../theme';
import { formatMoney } from '../../utils/money';

const DepositCard = ({ deposit, isAmountHidden, isDisabled }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { program, period, amountCents } = deposit;

  return (
    <ListGroup style={styles.card}>
      <ListRow
        icon="download"
        subtitle={
          <>
            {`${program} ${period}\n`}
            <AppText color="success" variant="strong">
              {isAmountHidden
                ? t('common.hiddenAmount')
                : formatMoney(amountCents)}
            </AppText>
          </>
        }
        title={t('home.depositTitle')}
        tone="success"
        trailing={
          <Button
            aria-label={t('home.collectLabel', { program, period })}
            isDisabled={isDisabled}
            label={t('home.collect')}
            onPress={() => navigation.navigate('Collect', { deposit })}
            style={styles.button}
            variant="success"
          />
        }
      />
    </ListGroup>
  );
};

export default DepositCard;

const styles = StyleSheet.create({
  card: { borderColor: colors.successBorder, borderWidth: 1.5 },
  button: { minHeight: sizes.touchTarget },
});
