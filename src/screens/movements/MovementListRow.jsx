import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import MovementRow from '../../components/MovementRow';
import { useRelativeDate } from '../../hooks/useRelativeDate';
import { colors, radii, spacing } from '../../theme';

/** One recyclable row; the rows of a day together look like one card. */
const MovementListRow = ({ movement, isFirstOfDay, isLastOfDay }) => {
  const { t } = useTranslation();
  const formatDay = useRelativeDate('movements.day');

  return (
    <View style={styles.container}>
      {isFirstOfDay && (
        <AppText
          color="textSecondary"
          role="heading"
          style={styles.day}
          variant="overline"
        >
          {formatDay(movement.createdAt)}
        </AppText>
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
  day: { marginBottom: spacing.sm, marginTop: spacing.lg },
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
