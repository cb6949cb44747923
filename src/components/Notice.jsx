import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

const Notice = ({
  tone = 'teal',
  icon = 'info',
  title,
  message,
  action,
  ...viewProps
}) => (
  <View
    {...viewProps}
    style={[styles.notice, { backgroundColor: tones[tone].fill }]}
  >
    <Icon color={tones[tone].foreground} name={icon} />
    <View style={styles.content}>
      <AppText color="label" variant="bodySmall">
        {Boolean(title) && (
          <AppText color="label" variant="strong">{`${title} `}</AppText>
        )}
        {message}
      </AppText>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  </View>
);

export default Notice;

const styles = StyleSheet.create({
  notice: {
    alignItems: 'flex-start',
    borderRadius: radii.button,
    flexDirection: 'row',
    gap: spacing.md,
    padding: 14,
  },
  content: { flex: 1 },
  action: {
    alignItems: 'flex-start',
    marginBottom: -spacing.md,
    marginLeft: -spacing.xs,
  },
});
