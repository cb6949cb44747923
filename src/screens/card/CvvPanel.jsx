import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CountdownPill from '../../components/CountdownPill';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radii, spacing } from '../../theme';

const CVV_LIFETIME_SECONDS = 300;

const formatCountdown = seconds =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** The CVV with its countdown, or without `cvv` a hint and `action`. */
const CvvPanel = ({ cvv, remainingSeconds, isExpired, action }) => {
  const { t } = useTranslation();
  const remainingPercent = (100 * remainingSeconds) / CVV_LIFETIME_SECONDS;
  useAnnouncement(isExpired && t('card.cvvExpired'));

  return (
    <Card>
      <View style={styles.row}>
        <View accessible style={styles.code}>
          <AppText color="textSecondary" variant="caption">
            {t('card.cvv')}
          </AppText>
          <AppText style={styles.digits} testID="card-cvv" variant="amount">
            {cvv ?? '•••'}
          </AppText>
        </View>
        {Boolean(cvv || isExpired) && (
          <CountdownPill label={formatCountdown(remainingSeconds)} />
        )}
      </View>
      {cvv ? (
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${remainingPercent}%` }]} />
        </View>
      ) : (
        <>
          <AppText color="label" variant="bodySmall">
            {t(isExpired ? 'card.cvvExpired' : 'card.cvvHint')}
          </AppText>
          {action}
        </>
      )}
    </Card>
  );
};

export default CvvPanel;

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'space-between',
  },
  code: { flexShrink: 1 },
  digits: { fontVariant: ['tabular-nums'], letterSpacing: 6 },
  track: {
    backgroundColor: colors.divider,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  bar: { backgroundColor: colors.accent, height: 5 },
});
