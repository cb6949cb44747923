import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { selectIsOffline } from '../store/connectionSlice';
import Notice from './Notice';

/** Visible only while offline. `message` replaces the sentence about money. */
const OfflineNotice = ({ message }) => {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  useAnnouncement(isOffline && t('offline.title'));

  if (!isOffline) {
    return null;
  }
  return (
    <Notice
      icon="wifi-off"
      message={message ?? t('offline.moneyActions')}
      role="status"
      title={t('offline.title')}
      tone="pending"
    />
  );
};

export default OfflineNotice;
