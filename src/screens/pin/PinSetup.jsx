import { useTranslation } from 'react-i18next';

import IconTile from '../../components/IconTile';
import PinEntry from '../../components/PinEntry';
import SavedScreen from '../../components/SavedScreen';
import PinPage from './PinPage';
import PinPasswordStep from './PinPasswordStep';
import { usePinSetup } from './usePinSetup';

const PinSetup = ({ header, onDone }) => {
  const { t } = useTranslation();
  const { error, errorMessage, hasPin, step, submitPassword, submitPin } =
    usePinSetup();

  if (step === 'saved') {
    return (
      <SavedScreen
        header={header}
        message={t('pin.savedMessage')}
        onDone={onDone}
        title={t('pin.savedTitle')}
      />
    );
  }
  if (step === 'password') {
    return (
      <PinPasswordStep
        error={error}
        header={header}
        onSubmit={submitPassword}
      />
    );
  }
  return (
    <PinPage
      header={header}
      illustration={<IconTile icon="key" isRound size={72} />}
      message={t('pin.createMessage')}
      title={t(hasPin ? 'pin.replaceTitle' : 'pin.createTitle')}
    >
      <PinEntry
        errorMessage={errorMessage}
        onSubmit={submitPin}
        prompt={t(step === 'choose' ? 'pin.choose' : 'pin.repeat')}
      />
    </PinPage>
  );
};

export default PinSetup;
