import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import DatePicker from './DatePicker.android';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const DATE_PROPS = {
  value: new Date(2027, 0, 11),
  minimumDate: new Date(2026, 0, 1),
  maximumDate: new Date(2027, 0, 31),
};
const SELECTED_DATE = new Date(2027, 0, 5);
const onChange = jest.fn();
const onDismiss = jest.fn();

const createPicker = props => (
  <DatePicker
    {...DATE_PROPS}
    onChange={onChange}
    onDismiss={onDismiss}
    {...props}
  />
);
const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  render(createPicker());
});

describe('DatePicker on Android', () => {
  it('opens the dialog with the value and bounds', () => {
    expect(getDialogOptions()).toMatchObject({ mode: 'date', ...DATE_PROPS });
  });

  it('does not reopen the dialog on a later render', () => {
    screen.rerender(createPicker({ value: new Date(), onChange: jest.fn() }));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the selected date to the latest onChange', () => {
    const latestOnChange = jest.fn();
    screen.rerender(createPicker({ onChange: latestOnChange }));

    getDialogOptions().onValueChange({}, SELECTED_DATE);

    expect(latestOnChange.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  it('calls onDismiss on cancel', () => {
    getDialogOptions().onDismiss();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it('calls onDismiss when the dialog fails to open', () => {
    getDialogOptions().onError(new Error('No activity'));

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
