import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import UsernameCard from '../../components/UsernameCard';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { signIn, signOut } from '../../store/sessionActions';

const RecoveredView = ({ credentials, recoveryLimit }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [{ isLoading, error }, setRequest] = useState({});
  useAnnouncement(t('recovery.doneTitle'));

  const handleSignIn = async () => {
    setRequest({ isLoading: true });
    // Recovery also opens from a locked or signed-in phone.
    dispatch(signOut());
    setRequest(await dispatch(signIn(credentials)));
  };

  return (
    <Screen
      footer={
        <Button
          isLoading={isLoading}
          label={t('recovery.signIn')}
          onPress={handleSignIn}
          variant="auth"
        />
      }
      header={<ScreenHeader title={t('recovery.title')} />}
      isCentered
    >
      <EmptyState
        icon="check"
        message={t('recovery.doneMessage')}
        title={t('recovery.doneTitle')}
        tone="success"
      />
      <UsernameCard username={credentials.username} />
      {recoveryLimit && (
        <Notice
          icon="clock"
          message={t('recovery.limitMessage', recoveryLimit)}
          title={t('recovery.limitTitle')}
          tone="pending"
        />
      )}
      <Notice icon="key" message={t('recovery.pinMessage')} tone="navy" />
      <ErrorNotice error={error} />
    </Screen>
  );
};

export default RecoveredView;
