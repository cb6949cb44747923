import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import UsernameCard from '../../components/UsernameCard';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { signOut } from '../../store/sessionActions';
import { selectUser, usernameRecovered } from '../../store/sessionSlice';

/** Never signs in by itself: the phone is often borrowed, and may be handed back now. */
const RecoveredView = ({ recoveryLimit, username }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  useAnnouncement(t('recovery.doneTitle'));

  const handleSignIn = () => {
    // Recovery also opens from a locked or signed-in phone.
    if (user) {
      dispatch(signOut('revoked'));
      dispatch(usernameRecovered(username));
      return;
    }
    const [firstRoute] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [firstRoute, { name: 'SignIn', params: { username } }],
    });
  };

  return (
    <Screen
      footer={
        <Button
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
      <UsernameCard username={username} />
      {recoveryLimit && (
        <Notice
          icon="clock"
          message={t('recovery.limitMessage', recoveryLimit)}
          title={t('recovery.limitTitle')}
          tone="pending"
        />
      )}
      <Notice icon="key" message={t('recovery.pinMessage')} tone="navy" />
    </Screen>
  );
};

export default RecoveredView;
