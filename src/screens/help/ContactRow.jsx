import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import CompactText from '../../components/CompactText';
import FieldError from '../../components/FieldError';
import { spacing } from '../../theme';

const CHANNELS = {
  phone: { icon: 'phone', buttonVariant: 'primary', textVariant: 'subtitle' },
  email: { icon: 'mail', buttonVariant: 'outline', textVariant: 'strong' },
};

/** Shows `contact` as text too, for a phone that has no app to open `url`. */
const ContactRow = ({ channel, contact, url }) => {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const { icon, buttonVariant, textVariant } = CHANNELS[channel];

  const handlePress = () => {
    setHasFailed(false);
    Linking.openURL(url).catch(() => setHasFailed(true));
  };

  return (
    <>
      <View style={styles.row}>
        <CompactText
          color="primary"
          selectable
          style={styles.contact}
          variant={textVariant}
        >
          {contact}
        </CompactText>
        <Button
          icon={icon}
          label={t(`support.${channel}.action`)}
          onPress={handlePress}
          style={styles.button}
          variant={buttonVariant}
        />
      </View>
      <FieldError message={hasFailed && t(`support.${channel}.failure`)} />
    </>
  );
};

export default ContactRow;

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  // The text takes the spare width of a shared line; a wrapped button fills its own.
  contact: { flexGrow: 1000, flexShrink: 1 },
  button: { flexGrow: 1, minWidth: 140 },
});
