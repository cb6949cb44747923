import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import Logo from '../../components/Logo';
import MovementStatusBadge from '../../components/MovementStatusBadge';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radii, spacing } from '../../theme';
import { formatMoney } from '../../utils/money';
import {
  formatMovementAmount,
  getMovementAmountColor,
  getMovementStatusKey,
  MOVEMENT_STATUSES,
} from '../../utils/movements';
import { getDetailRows } from './detailRows';
import StatusDisc from './StatusDisc';

const ReceiptCard = ({ movement }) => {
  const { t } = useTranslation();
  const { type, direction, counterparty, feeCents, createdAt, folio } =
    movement;
  const statusKey = getMovementStatusKey(movement);
  const title = t(
    statusKey === 'completed'
      ? `receipt.completed.${type}`
      : `receipt.title.${statusKey}`,
    { context: type },
  );
  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      <View style={styles.band} />
      <View style={styles.summary}>
        <StatusDisc key={statusKey} {...MOVEMENT_STATUSES[statusKey]} />
        <AppText align="center" role="heading" variant="header">
          {title}
        </AppText>
        <AppText color={getMovementAmountColor(movement)} variant="amount">
          {formatMovementAmount(movement)}
        </AppText>
      </View>
      <Svg aria-hidden height={2} width="100%">
        <Line
          stroke={colors.divider}
          strokeDasharray="6 4"
          strokeWidth={2}
          x2="100%"
          y1={1}
          y2={1}
        />
      </Svg>
      <View style={styles.details}>
        <DetailRow label={t('receipt.status')}>
          <MovementStatusBadge movement={movement} />
        </DetailRow>
        <DetailRow
          label={t('receipt.type')}
          value={t(`movement.type.${type}`)}
        />
        <DetailRow
          label={t(`receipt.counterparty.${direction}`, { context: type })}
          value={counterparty}
        />
        {getDetailRows(movement).map(({ name, value }) => (
          <DetailRow
            key={name}
            label={t(`receipt.details.${name}`, { context: type })}
            value={value}
          />
        ))}
        <DetailRow label={t('receipt.fee')} value={formatMoney(feeCents)} />
        <DetailRow
          label={t('receipt.date')}
          value={t('receipt.dateValue', { date: createdAt })}
        />
        <DetailRow label={t('receipt.folio')} value={folio} />
        <View style={styles.brand}>
          <Logo size={20} />
          <AppText color="primary" variant="section">
            {t('common.appName')}
          </AppText>
        </View>
      </View>
    </Card>
  );
};

export default ReceiptCard;

const styles = StyleSheet.create({
  card: { borderRadius: radii.sheet, gap: 0, padding: 0 },
  band: {
    backgroundColor: colors.receiptBand,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    height: 72,
  },
  summary: {
    alignItems: 'center',
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  details: { gap: spacing.md, padding: spacing.lg + spacing.xs },
  brand: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    marginTop: spacing.sm,
  },
});
