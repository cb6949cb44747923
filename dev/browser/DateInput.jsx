const INPUT_STYLE = { font: 'inherit', minHeight: 48, padding: '0 12px' };

// Swedish writes local dates as YYYY-MM-DD, the format of <input type="date">.
const formatInputDate = date => date?.toLocaleDateString('sv');

const DateInput = ({
  value,
  minimumDate,
  maximumDate,
  locale,
  label,
  onChange,
  onDismiss,
}) => {
  const handleChange = ({ target }) => {
    if (target.validity.valid) {
      onChange(new Date(`${target.value}T00:00`));
    }
  };

  return (
    <input
      type="date"
      required
      aria-label={label}
      lang={locale}
      defaultValue={formatInputDate(value)}
      // A year that is still being typed, such as 0002, must not be reported.
      min={formatInputDate(minimumDate) ?? '1900-01-01'}
      max={formatInputDate(maximumDate)}
      onChange={handleChange}
      onKeyDown={({ key }) => key === 'Escape' && onDismiss()}
      style={INPUT_STYLE}
    />
  );
};

export default DateInput;
