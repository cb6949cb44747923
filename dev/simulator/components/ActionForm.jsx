import { useState } from 'react';

/**
 * Passes the form's values, with the name and value of the pressed button, to
 * `onSubmit`. Shows the text that it returns or the error that it throws.
 */
const ActionForm = ({ onSubmit, children }) => {
  const [outcome, setOutcome] = useState({});

  const handleSubmit = async event => {
    event.preventDefault();
    const formData = new FormData(event.target, event.nativeEvent.submitter);
    setOutcome({});
    try {
      setOutcome({ result: await onSubmit(Object.fromEntries(formData)) });
    } catch ({ message }) {
      setOutcome({ error: message });
    }
  };

  return (
    <form onSubmit={handleSubmit}>
      {children}
      {outcome.result && <p role="status">{outcome.result}</p>}
      {outcome.error && <p role="alert">{outcome.error}</p>}
    </form>
  );
};

export default ActionForm;
