import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../i18n/createI18n';
import DatePicker from './DatePicker.ios';

const INITIAL_DATE = new Date(2027, 0, 11);
const MINIMUM_DATE = new Date(2026, 0, 1);
const MAXIMUM_DATE = new Date(2027, 0, 31);
const SELECTED_DATE = new Date(2026, 5, 5);
const onChange = jest.fn();

const selectDate = date =>
  fireEvent(screen.getByLabelText('Desde'), 'change', {
    nativeEvent: { timestamp: date.getTime() },
  });
const confirmDate = () =>
  fireEvent.press(screen.getByRole('button', { name: 'Listo' }));

beforeEach(() => {
  onChange.mockClear();
  render(
    <I18nextProvider i18n={createI18n('es-MX')}>
      <DatePicker
        label="Desde"
        locale="es-MX"
        maximumDate={MAXIMUM_DATE}
        minimumDate={MINIMUM_DATE}
        onChange={onChange}
        value={INITIAL_DATE}
      />
    </I18nextProvider>,
  );
});

describe('DatePicker on iOS', () => {
  it('passes the value, bounds and locale to the calendar', () => {
    expect(screen.getByLabelText('Desde').props).toMatchObject({
      date: INITIAL_DATE.getTime(),
      minimumDate: MINIMUM_DATE.getTime(),
      maximumDate: MAXIMUM_DATE.getTime(),
      locale: 'es-MX',
    });
  });

  it('reports nothing before confirmation', () => {
    selectDate(SELECTED_DATE);

    expect(onChange).not.toHaveBeenCalled();
  });

  it('reports the selected date on confirmation', () => {
    selectDate(SELECTED_DATE);

    confirmDate();

    expect(onChange.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  it('reports the initial date if the selection is unchanged', () => {
    confirmDate();

    expect(onChange.mock.calls).toEqual([[INITIAL_DATE]]);
  });
});
