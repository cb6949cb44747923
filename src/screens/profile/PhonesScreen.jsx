import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEndSessionMutation, useListPhonesQuery } from '../../api/authApi';
import AppText from '../../components/AppText';
import ConfirmSheet from '../../components/ConfirmSheet';
import ListGroup from '../../components/ListGroup';
import LoadingScreen from '../../components/LoadingScreen';
import Notice from '../../components/Notice';
import NoticeButton from '../../components/NoticeButton';
import OfflineNotice from '../../components/OfflineNotice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import PhoneRow from './PhoneRow';

const PhonesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { data, error, refetch } = useListPhonesQuery();
  const [endSession, ending] = useEndSessionMutation();
  const [selectedPhone, setSelectedPhone] = useState(null);
  const header = <ScreenHeader title={t('phones.title')} />;

  const getName = phone => phone.deviceName ?? t('phones.unnamed');

  const handleSheetClose = () => {
    setSelectedPhone(null);
    ending.reset();
  };

  const handleConfirm = async () => {
    const result = await endSession(selectedPhone.id);
    // A session that no longer exists is as good as ended.
    if (!result.error || result.error.code === 'not_found') {
      handleSheetClose();
    }
  };

  if (!data) {
    return (
      <LoadingScreen
        error={error}
        errorTitle={t('phones.loadFailed')}
        header={header}
        onRetry={refetch}
        rowCount={2}
      />
    );
  }
  return (
    <Screen header={header} onRefresh={refetch}>
      <OfflineNotice message={t('phones.offline')} />
      <AppText color="textSecondary">
        {t('phones.message', { count: data.items.length })}
      </AppText>
      <ListGroup>
        {data.items.map(phone => (
          <PhoneRow
            key={phone.id}
            name={getName(phone)}
            onSignOut={() => setSelectedPhone(phone)}
            phone={phone}
          />
        ))}
      </ListGroup>
      <Notice
        action={
          <NoticeButton
            label={t('changePassword.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        }
        icon="shield"
        message={t('phones.unknownMessage')}
        title={t('phones.unknownTitle')}
        tone="navy"
      />
      {selectedPhone && (
        <ConfirmSheet
          confirmLabel={t('signOut.confirm')}
          dismissLabel={t('phones.dismiss')}
          error={ending.error}
          icon="smartphone"
          isLoading={ending.isLoading}
          message={t('phones.confirmMessage')}
          onClose={handleSheetClose}
          onConfirm={handleConfirm}
          title={t('phones.confirmTitle', { name: getName(selectedPhone) })}
        />
      )}
    </Screen>
  );
};

export default PhonesScreen;
