import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import Chip from '../../components/Chip';
import { spacing } from '../../theme';
import DateRangeSheet from './DateRangeSheet';
import { CATEGORIES } from './movementFilter';

const FilterBar = ({ filter, onChange }) => {
  const { t } = useTranslation();
  const [isChoosingDates, setIsChoosingDates] = useState(false);

  const handleRangeChange = dayRange => {
    setIsChoosingDates(false);
    onChange({ ...filter, dayRange });
  };

  return (
    <>
      <ScrollView
        contentContainerStyle={[styles.chips, styles.content]}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
      >
        <Chip
          icon="calendar"
          isSelected={Boolean(filter.dayRange)}
          label={
            filter.dayRange
              ? t('movements.dates.range', filter.dayRange)
              : t('movements.dates.label')
          }
          onPress={() => setIsChoosingDates(true)}
        />
        <View
          aria-label={t('movements.categoryLabel')}
          role="radiogroup"
          style={styles.chips}
        >
          {[null, ...CATEGORIES].map(category => (
            <Chip
              isSelected={category === filter.category}
              key={category}
              label={t(`movements.category.${category ?? 'all'}`)}
              onPress={() => onChange({ ...filter, category })}
              role="radio"
            />
          ))}
        </View>
      </ScrollView>
      {isChoosingDates && (
        <DateRangeSheet
          dayRange={filter.dayRange}
          onChange={handleRangeChange}
          onClose={() => setIsChoosingDates(false)}
        />
      )}
    </>
  );
};

export default FilterBar;

const styles = StyleSheet.create({
  bar: { marginBottom: -spacing.sm, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
  chips: { flexDirection: 'row', gap: spacing.sm },
});
