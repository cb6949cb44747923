import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import { colors, spacing } from '../theme';

/**
 * The inline calendar with a confirm button. The calendar cannot confirm by
 * itself: it emits a change when the month or year wheel moves, and none when
 * the selected day is tapped. The enclosing sheet handles dismissal.
 *
 * @param {object} props
 * @param {Date} props.value
 * @param {Date} [props.minimumDate]
 * @param {Date} [props.maximumDate]
 * @param {string} props.locale
 * @param {string} props.label The calendar's accessibility label.
 * @param {(date: Date) => void} props.onChange The date includes a time of day.
 */
const DatePicker = ({
  value,
  minimumDate,
  maximumDate,
  locale,
  label,
  onChange,
}) => {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <View style={styles.container}>
      <DateTimePicker
        accentColor={colors.primary}
        accessibilityLabel={label}
        display="inline"
        locale={locale}
        maximumDate={maximumDate}
        minimumDate={minimumDate}
        mode="date"
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.calendar}
        value={selectedDate}
      />
      <Button label={t('common.done')} onPress={() => onChange(selectedDate)} />
    </View>
  );
};

export default DatePicker;

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  calendar: { alignSelf: 'center' },
});
