import { StyleSheet, View } from 'react-native';

import { useRevealedMessage } from '../hooks/useRevealedMessage';
import { colors, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

const FieldError = ({ message }) => {
  const viewRef = useRevealedMessage(message);

  if (!message) {
    return null;
  }
  return (
    <View ref={viewRef} role="alert" style={styles.row}>
      <Icon color={colors.error} name="alert-circle" size={18} />
      <AppText color="error" style={styles.message} variant="label">
        {message}
      </AppText>
    </View>
  );
};

export default FieldError;

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  message: { flexShrink: 1 },
});
