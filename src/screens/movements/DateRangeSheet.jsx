import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import SectionTitle from '../../components/SectionTitle';
import { useAdapters } from '../../hooks/useAdapters';
import { useServerClock } from '../../hooks/useServerClock';
import { colors, spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { getMonthRange } from './movementFilter';

const BOUNDS = ['firstDay', 'lastDay'];

const DateRangeSheet = ({ dayRange, onChange, onClose }) => {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useAdapters().views;
  const nowMs = useServerClock()();
  const [draft, setDraft] = useState(
    dayRange ?? {
      firstDay: getMonthRange(nowMs).firstDay,
      lastDay: new Date(nowMs),
    },
  );
  const [editedBound, setEditedBound] = useState(null);

  // A day beyond the other bound moves that bound along with it.
  const handleDateChange = date => {
    const newDraft = { ...draft, [editedBound]: date };
    setDraft(
      newDraft.firstDay <= newDraft.lastDay
        ? newDraft
        : { firstDay: date, lastDay: date },
    );
    setEditedBound(null);
  };

  return (
    <BottomSheet label={t('movements.dates.title')} onClose={onClose}>
      <SectionTitle title={t('movements.dates.title')} />
      <View style={styles.presets}>
        <Chip
          label={t('movements.dates.thisMonth')}
          onPress={() => onChange(getMonthRange(nowMs))}
        />
        <Chip
          label={t('movements.dates.lastMonth')}
          onPress={() => onChange(getMonthRange(nowMs, -1))}
        />
        {dayRange && (
          <Chip
            label={t('movements.dates.all')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <ListGroup style={styles.bounds}>
        {BOUNDS.map(bound => (
          <ListRow
            icon="calendar"
            key={bound}
            onPress={() => setEditedBound(bound)}
            subtitle={formatDate(draft[bound], 'longDate', i18n.language)}
            title={t(`movements.dates.${bound}`)}
          />
        ))}
      </ListGroup>
      {editedBound ? (
        <DatePicker
          key={editedBound}
          label={t(`movements.dates.${editedBound}`)}
          locale={i18n.language}
          maximumDate={new Date(nowMs)}
          onChange={handleDateChange}
          onDismiss={() => setEditedBound(null)}
          value={draft[editedBound]}
        />
      ) : (
        <Button
          label={t('movements.dates.apply')}
          onPress={() => onChange(draft)}
        />
      )}
    </BottomSheet>
  );
};

export default DateRangeSheet;

const styles = StyleSheet.create({
  presets: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  bounds: { borderColor: colors.divider, borderWidth: 1 },
});
