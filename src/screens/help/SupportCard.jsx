import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import { useConfig } from '../../hooks/useAdapters';
import { radii, spacing } from '../../theme';
import ContactRow from './ContactRow';

const SupportCard = () => {
  const { t } = useTranslation();
  const { supportPhone, supportEmail } = useConfig();

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon="headphones" />
        <View style={styles.text}>
          <AppText role="heading" variant="section">
            {t('support.cardTitle')}
          </AppText>
          <AppText color="textSecondary" variant="caption">
            {t('support.cardMessage')}
          </AppText>
        </View>
      </View>
      <ContactRow
        channel="phone"
        contact={supportPhone}
        url={`tel:${supportPhone.replace(/[^+\d]/g, '')}`}
      />
      <ContactRow
        channel="email"
        contact={supportEmail}
        url={`mailto:${supportEmail}`}
      />
    </Card>
  );
};

export default SupportCard;

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero },
  heading: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
