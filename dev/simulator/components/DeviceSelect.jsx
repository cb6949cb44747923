import { useEffect, useReducer } from 'react';
import { POLL_INTERVAL_MS } from '../usePolling';
import Field from './Field';

/** A select bound to a setting of the phone, which the app can also change. */
const DeviceSelect = ({ getValue, onChange, ...fieldProps }) => {
  const [, rerender] = useReducer(renderCount => renderCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(rerender, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const handleChange = ({ target }) => {
    onChange(target.value);
    rerender();
  };

  return <Field {...fieldProps} value={getValue()} onChange={handleChange} />;
};

export default DeviceSelect;
