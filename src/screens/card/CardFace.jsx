import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import BrandPanel from '../../components/BrandPanel';
import Logo from '../../components/Logo';
import { selectUser } from '../../store/sessionSlice';
import { colors, spacing } from '../../theme';
import CardNumber from './CardNumber';

const renderField = (label, value, style) => (
  <View accessible style={style}>
    <AppText color="textOnDark" style={styles.fieldLabel} variant="overline">
      {label}
    </AppText>
    <AppText color="textOnDark" style={styles.fieldValue} variant="strong">
      {value}
    </AppText>
  </View>
);

const CardFace = ({ card, revealedCard }) => {
  const { t } = useTranslation();
  const { fullName } = useSelector(selectUser);

  return (
    <BrandPanel style={styles.face}>
      {card.locked && <View style={styles.shade} />}
      <View style={styles.row}>
        <View style={styles.brand}>
          <Logo isOnDark size={32} />
          <AppText color="textOnDark" variant="header">
            {t('common.appName')}
          </AppText>
        </View>
        {card.locked ? (
          <Badge label={t('card.lockedBadge')} tone="pending" />
        ) : (
          <AppText color="textOnDark" variant="bodySmall">
            {t('card.kind')}
          </AppText>
        )}
      </View>
      <CardNumber last4={card.last4} pan={revealedCard?.pan} />
      <View style={[styles.row, styles.fields]}>
        {renderField(t('card.holder'), fullName, styles.holder)}
        {renderField(t('card.expiry'), revealedCard?.expiry ?? '••/••')}
      </View>
    </BrandPanel>
  );
};

export default CardFace;

const styles = StyleSheet.create({
  face: { gap: spacing.md, justifyContent: 'space-between', minHeight: 216 },
  shade: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  row: {
    alignItems: 'center',
    columnGap: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  brand: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  fields: { alignItems: 'flex-end' },
  holder: { flexBasis: 170, flexGrow: 1, flexShrink: 1 },
  fieldLabel: { fontWeight: '400' },
  fieldValue: { textTransform: 'uppercase' },
});
