import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

const FieldError = ({ message }) => {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View role="alert" style={styles.row}>
      <Icon color={colors.error} name="alert-circle" size={18} />
      <AppText color="error" style={styles.message} variant="label">
        {message}
      </AppText>
    </View>
  );
};

export default FieldError;

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing.sm },
  message: { flexShrink: 1 },
});
