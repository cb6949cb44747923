import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import Chip from './Chip';

/** One scrolling row: "All", whose value is null, and then `categories`. */
const CategoryChips = ({ categories, getLabel, value, onChange }) => {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
    >
      <View
        aria-label={t('common.category')}
        role="radiogroup"
        style={styles.chips}
      >
        {[null, ...categories].map(category => (
          <Chip
            isSelected={category === value}
            key={category}
            label={category ? getLabel(category) : t('common.allCategories')}
            onPress={() => onChange(category)}
            role="radio"
          />
        ))}
      </View>
    </ScrollView>
  );
};

export default CategoryChips;

const styles = StyleSheet.create({
  bar: {
    flexGrow: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  chips: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
