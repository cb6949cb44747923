import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import DayHeading from '../../components/DayHeading';
import MovementRow from '../../components/MovementRow';
import { colors, radii, spacing } from '../../theme';

/** One recyclable row; the rows of a day together look like one card. */
const MovementListRow = ({ movement, isFirstOfDay, isLastOfDay }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      {isFirstOfDay && (
        <DayHeading date={movement.createdAt} style={styles.day} />
      )}
      <View
        style={[
          styles.row,
          isFirstOfDay && styles.first,
          isLastOfDay ? styles.last : styles.divided,
        ]}
      >
        <MovementRow
          movement={movement}
          subtitle={t('movements.rowSubtitle', {
            type: t(`movement.type.${movement.type}`),
            date: movement.createdAt,
          })}
        />
      </View>
    </View>
  );
};

export default memo(MovementListRow);

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
  day: { marginTop: spacing.lg },
  row: { backgroundColor: colors.card },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divided: {
    borderBottomColor: colors.divider,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
