import { useId } from 'react';

/** A labelled input, or a select when `options` maps values to labels. */
const Field = ({ label, options, ...controlProps }) => {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {options ? (
        <select id={id} {...controlProps}>
          {Object.entries(options).map(([value, optionLabel]) => (
            <option key={value} value={value}>
              {optionLabel}
            </option>
          ))}
        </select>
      ) : (
        <input id={id} required autoComplete="off" {...controlProps} />
      )}
    </div>
  );
};

export default Field;
