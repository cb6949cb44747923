import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { depositsApi } from '../../api/depositsApi';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import GoHomeButton from '../../components/GoHomeButton';
import IconTile from '../../components/IconTile';
import Notice from '../../components/Notice';
import OfflineNotice from '../../components/OfflineNotice';
import RefusalNotice from '../../components/RefusalNotice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useAvailableCents } from '../../hooks/useAvailableCents';
import { useMoneyRequest } from '../../hooks/useMoneyRequest';
import { spacing } from '../../theme';
import { getDeadlineDay } from '../../utils/deposits';
import { formatMoney } from '../../utils/money';

const FINAL_REFUSALS = [
  'deposit_already_collected',
  'deposit_cancelled',
  'deposit_expired',
];

const CollectScreen = ({ route }) => {
  const { t } = useTranslation();
  const { id, program, period, amountCents, expiresAt } = route.params.deposit;
  const availableCents = useAvailableCents();
  const { canSend, error, isSending, sendRequest } = useMoneyRequest(
    depositsApi.endpoints.collectDeposit,
  );
  const isCollectable = !FINAL_REFUSALS.includes(error?.code);

  const footer = isCollectable ? (
    <Button
      isDisabled={!canSend}
      isLoading={isSending}
      label={t('collect.submit', { amountCents })}
      onPress={() => sendRequest({ depositId: id })}
    />
  ) : (
    <GoHomeButton />
  );

  return (
    <Screen
      footer={footer}
      header={<ScreenHeader title={t('collect.header')} />}
    >
      <OfflineNotice />
      <RefusalNotice error={error} />
      <Card style={styles.summary}>
        <IconTile icon="download" isRound size={64} tone="success" />
        <AppText color="textSecondary" style={styles.label}>
          {t('collect.amount')}
        </AppText>
        <AppText color="success" variant="display">
          {formatMoney(amountCents)}
        </AppText>
      </Card>
      <Card>
        <DetailRow label={t('collect.program')} value={program} />
        <DetailRow label={t('collect.period')} value={period} />
        {expiresAt && (
          <DetailRow
            label={t('collect.deadline')}
            value={t('collect.deadlineValue', {
              date: getDeadlineDay({ expiresAt }),
            })}
          />
        )}
        <DetailRow label={t('collect.fee')} value={formatMoney(0)} />
        {isCollectable && (
          <DetailRow
            label={t('collect.newBalance')}
            value={formatMoney(availableCents + amountCents)}
          />
        )}
      </Card>
      {isCollectable && <Notice icon="shield" message={t('collect.notice')} />}
    </Screen>
  );
};

export default CollectScreen;

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 0, paddingVertical: spacing.xl },
  label: { marginTop: spacing.md },
});
