import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import AppText from './AppText';
import BrandPanel from './BrandPanel';

const UsernameCard = ({ username, style }) => {
  const { t } = useTranslation();

  return (
    <BrandPanel style={[styles.card, style]}>
      <AppText align="center" color="textOnDark">
        {t('register.success.username')}
      </AppText>
      <AppText align="center" color="textOnDark" selectable variant="amount">
        {username}
      </AppText>
    </BrandPanel>
  );
};

export default UsernameCard;

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
});
