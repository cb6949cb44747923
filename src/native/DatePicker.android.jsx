import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/**
 * Opens the system date dialog on mount, in the phone's language.
 *
 * @param {object} props
 * @param {Date} props.value
 * @param {Date} [props.minimumDate]
 * @param {Date} [props.maximumDate]
 * @param {(date: Date) => void} props.onChange The date includes a time of day.
 * @param {() => void} props.onDismiss Also called if the dialog fails to open.
 */
const DatePicker = ({
  value,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss,
}) => {
  const handleValueChange = useEffectEvent((_event, date) => onChange(date));
  const handleDismiss = useEffectEvent(() => onDismiss());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
      onError: handleDismiss,
    }),
  );

  // Reopening on a later render would reset the day selected in the dialog.
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
};

export default DatePicker;
