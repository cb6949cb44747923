import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import RemainingTime from './RemainingTime';

/** The time left until `deadline`, or a `label` that the caller keeps current. */
const CountdownPill = ({ deadline, label }) => (
  <View accessible role="timer" style={styles.pill}>
    <Icon color={tones.pending.foreground} name="clock" size={16} />
    <AppText color="pending" style={styles.text} variant="label">
      {label ?? <RemainingTime deadline={deadline} />}
    </AppText>
  </View>
);

export default CountdownPill;

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    backgroundColor: tones.pending.fill,
    borderRadius: radii.sheet,
    flexDirection: 'row',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 7,
  },
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
