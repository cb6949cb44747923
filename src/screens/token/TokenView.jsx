import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import BusyNotice from '../../components/BusyNotice';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import OfflineNotice from '../../components/OfflineNotice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StepList from '../../components/StepList';
import TextButton from '../../components/TextButton';
import { useIsExpired } from '../../hooks/useServerClock';
import { selectIsOffline } from '../../store/connectionSlice';
import CancelTokenSheet from './CancelTokenSheet';
import TokenCard from './TokenCard';

const TokenView = ({ token }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useSelector(selectIsOffline);
  const isExpired = useIsExpired(token.expiresAt);
  const [isCancelling, setIsCancelling] = useState(false);
  const { amountCents, channel, minPurchaseCents } = token;

  const header = (
    <ScreenHeader title={t('token.header', { context: channel })} />
  );
  const doneButton = (
    <Button label={t('common.done')} onPress={() => navigation.goBack()} />
  );

  // Offline, the app cannot know whether the code was used before it expired.
  if (isExpired) {
    return (
      <Screen footer={doneButton} header={header} isCentered>
        <EmptyState
          icon="clock"
          message={t('token.expiredMessage', { amountCents })}
          role="alert"
          title={t('token.expiredTitle')}
          tone="neutral"
        />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <>
          {doneButton}
          <TextButton
            color="error"
            isDisabled={isOffline}
            label={t('token.cancel', { context: channel })}
            onPress={() => setIsCancelling(true)}
          />
        </>
      }
      header={header}
    >
      <TokenCard token={token} />
      <OfflineNotice message={t('token.offline')} />
      <BusyNotice />
      <StepList
        steps={['first', 'second', 'third'].map(step =>
          t(`token.steps.${channel}.${step}`, { minPurchaseCents }),
        )}
      />
      {channel === 'branch' && (
        <Notice icon="shield" message={t('token.branchWarning')} />
      )}
      {isCancelling && (
        <CancelTokenSheet
          onClose={() => setIsCancelling(false)}
          token={token}
        />
      )}
    </Screen>
  );
};

export default TokenView;
