import { View } from 'react-native';

/** Tests pick with `fireEvent(getByLabelText(label), 'change', date)`. */
const FakeDatePicker = ({ label, ...pickerProps }) => (
  <View accessible aria-label={label} {...pickerProps} />
);

export default FakeDatePicker;
