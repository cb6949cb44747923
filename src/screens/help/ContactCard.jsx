import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FieldError from '../../components/FieldError';
import { spacing } from '../../theme';

const CHANNELS = {
  phone: { icon: 'phone', buttonVariant: 'primary', textVariant: 'title' },
  email: { icon: 'mail', buttonVariant: 'outline', textVariant: 'header' },
};

/** Shows `contact` as text too, for a phone that has no app to open `url`. */
const ContactCard = ({ channel, contact, url }) => {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const { icon, buttonVariant, textVariant } = CHANNELS[channel];

  const handlePress = () => {
    setHasFailed(false);
    Linking.openURL(url).catch(() => setHasFailed(true));
  };

  return (
    <Card>
      <View style={styles.contact}>
        <AppText color="textSecondary" variant="bodySmall">
          {t(`help.${channel}.label`)}
        </AppText>
        <AppText color="primary" selectable variant={textVariant}>
          {contact}
        </AppText>
      </View>
      <Button
        icon={icon}
        label={t(`help.${channel}.action`)}
        onPress={handlePress}
        variant={buttonVariant}
      />
      <FieldError message={hasFailed && t(`help.${channel}.failure`)} />
    </Card>
  );
};

export default ContactCard;

const styles = StyleSheet.create({
  contact: { gap: spacing.xs },
});
