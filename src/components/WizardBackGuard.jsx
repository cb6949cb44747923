import { useTranslation } from 'react-i18next';

import { useWizardBack } from '../hooks/useWizardBack';
import ConfirmSheet from './ConfirmSheet';

/** Takes the options of useWizardBack, and asks before typed data is lost. */
const WizardBackGuard = ({ title, message, ...options }) => {
  const { t } = useTranslation();
  const { isConfirmingExit, confirmExit, cancelExit } = useWizardBack(options);

  if (!isConfirmingExit) {
    return null;
  }
  return (
    <ConfirmSheet
      confirmLabel={t('register.exit.confirm')}
      dismissLabel={t('register.exit.dismiss')}
      icon="alert-triangle"
      message={message ?? t('wizard.exitMessage')}
      onClose={cancelExit}
      onConfirm={confirmExit}
      title={title ?? t('wizard.exitTitle')}
    />
  );
};

export default WizardBackGuard;
