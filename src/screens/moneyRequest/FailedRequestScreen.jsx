import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import GoHomeButton from '../../components/GoHomeButton';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorMessage } from '../../hooks/useErrorMessage';

/** A refusal or a cancellation that arrived when its form was no longer open. */
const FailedRequestScreen = ({ route }) => {
  const { t } = useTranslation();
  const message = useErrorMessage(route.params.error);
  useAnnouncement(`${t('moneyRequest.failedTitle')}. ${message}`);

  return (
    <Screen
      footer={<GoHomeButton />}
      header={<ScreenHeader title={t('moneyRequest.failedHeader')} />}
      isCentered
    >
      <EmptyState
        icon="x"
        message={message}
        role="alert"
        title={t('moneyRequest.failedTitle')}
        tone="error"
      />
    </Screen>
  );
};

export default FailedRequestScreen;
