import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';
import ListRow from './ListRow';

/** A ListRow that is a switch as a whole, so its touch target is the full row. */
const SwitchRow = ({
  value,
  onValueChange,
  isDisabled = false,
  ...rowProps
}) => (
  <ListRow
    aria-checked={value}
    disabled={isDisabled}
    onPress={() => onValueChange(!value)}
    role="switch"
    trailing={
      <View
        style={[
          styles.track,
          value && styles.on,
          isDisabled && styles.disabled,
        ]}
      >
        <View style={styles.thumb} />
      </View>
    }
    {...rowProps}
  />
);

export default SwitchRow;

const styles = StyleSheet.create({
  track: {
    alignItems: 'flex-start',
    backgroundColor: colors.inputBorder,
    borderRadius: radii.pill,
    padding: 3,
    width: 48,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.link },
  disabled: { opacity: 0.45 },
  thumb: {
    backgroundColor: colors.card,
    borderRadius: radii.pill,
    height: 22,
    width: 22,
  },
});
