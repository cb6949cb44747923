import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';
import ListGroup from './ListGroup';

/** The outline of loading content: blocks of `blockHeights`, then list rows. */
const Skeleton = ({ blockHeights = [], rowCount = 0 }) => {
  const { t } = useTranslation();

  return (
    <View
      accessible
      aria-label={t('common.loading')}
      role="progressbar"
      style={styles.container}
    >
      {blockHeights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
      {rowCount > 0 && (
        <ListGroup>
          {Array.from({ length: rowCount }, (_, index) => (
            <View key={index} style={styles.row}>
              <View style={[styles.block, styles.tile]} />
              <View style={styles.lines}>
                <View style={[styles.block, styles.longLine]} />
                <View style={[styles.block, styles.shortLine]} />
              </View>
            </View>
          ))}
        </ListGroup>
      )}
    </View>
  );
};

export default Skeleton;

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  block: { backgroundColor: colors.divider, borderRadius: radii.card },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
  },
  tile: { height: 42, width: 42 },
  lines: { flex: 1, gap: spacing.sm },
  longLine: { height: 12, width: '65%' },
  shortLine: { height: 10, width: '40%' },
});
