import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { selectIsOffline, selectRetryAtMs } from '../store/connectionSlice';
import Notice from './Notice';

/** For a screen that polls: says why it is slow while the server is saturated. */
const BusyNotice = () => {
  const { t } = useTranslation();
  const isBusy = useSelector(
    state => selectRetryAtMs(state) !== null && !selectIsOffline(state),
  );
  useAnnouncement(isBusy && t('busy.title'));

  if (!isBusy) {
    return null;
  }
  return (
    <Notice
      icon="users"
      message={t('busy.message')}
      role="status"
      title={t('busy.title')}
      tone="pending"
    />
  );
};

export default BusyNotice;
