import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import BusyNotice from '../../components/BusyNotice';
import EmptyState from '../../components/EmptyState';
import GoHomeButton from '../../components/GoHomeButton';
import Notice from '../../components/Notice';
import OfflineNotice from '../../components/OfflineNotice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors } from '../../theme';

/** Shown until useMoneyRequestOutcome learns the outcome and replaces it. */
const PendingRequestScreen = () => {
  const { t } = useTranslation();
  useAnnouncement(t('moneyRequest.pendingTitle'));

  return (
    <Screen
      footer={<GoHomeButton variant="outline" />}
      header={<ScreenHeader title={t('moneyRequest.pendingHeader')} />}
      isCentered
    >
      <EmptyState
        action={
          <ActivityIndicator aria-hidden color={colors.pending} size="large" />
        }
        icon="clock"
        message={t('moneyRequest.pendingMessage')}
        title={t('moneyRequest.pendingTitle')}
        tone="pending"
      />
      <OfflineNotice message={t('moneyRequest.pendingOffline')} />
      <BusyNotice />
      <Notice
        icon="shield"
        message={t('moneyRequest.pendingAssurance')}
        tone="navy"
      />
    </Screen>
  );
};

export default PendingRequestScreen;
