import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-final-form';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Makes the arrow, Android's back button and the iOS swipe go one step back in
 * the enclosing Form. Leaving the first step with typed data needs confirmation.
 *
 * @param {(() => void) | undefined} onPreviousStep Undefined on the first step.
 */
export const useWizardBack = ({ onPreviousStep, hasTypedData }) => {
  const navigation = useNavigation();
  const { submitting } = useFormState({ subscription: { submitting: true } });
  const [exitAction, setExitAction] = useState(null);

  usePreventRemove(Boolean(onPreviousStep) || hasTypedData, ({ data }) => {
    if (!BACK_ACTION_TYPES.includes(data.action.type)) {
      navigation.dispatch(data.action);
    } else if (!onPreviousStep) {
      setExitAction(data.action);
    } else if (!submitting) {
      // The response of a request in flight decides the next step.
      onPreviousStep();
    }
  });

  return {
    isConfirmingExit: exitAction !== null,
    confirmExit: () => navigation.dispatch(exitAction),
    cancelExit: () => setExitAction(null),
  };
};
