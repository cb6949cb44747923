import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import { colors } from '../../theme';
import { formatMoney } from '../../utils/money';
import CollectButton from '../collect/CollectButton';

const DepositCard = ({ deposit, isAmountHidden }) => {
  const { t } = useTranslation();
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
        trailing={<CollectButton deposit={deposit} />}
      />
    </ListGroup>
  );
};

export default DepositCard;

const styles = StyleSheet.create({
  card: { borderColor: colors.successBorder, borderWidth: 1.5 },
});
