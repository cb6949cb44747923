import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';
import AppText from './AppText';
import Card from './Card';
import EmptyState from './EmptyState';

/** The status of a request to support, above the folio that identifies it. */
const FolioCard = ({ folio, ...statusProps }) => {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <EmptyState {...statusProps} />
      <View accessible style={styles.folio}>
        <AppText color="textSecondary" variant="overline">
          {t('receipt.folio')}
        </AppText>
        <AppText align="center" color="primary" selectable variant="subtitle">
          {folio}
        </AppText>
      </View>
    </Card>
  );
};

export default FolioCard;

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero, gap: 0, paddingTop: 0 },
  folio: {
    alignItems: 'center',
    backgroundColor: colors.page,
    borderRadius: radii.button,
    gap: 2,
    paddingVertical: spacing.md,
  },
});
