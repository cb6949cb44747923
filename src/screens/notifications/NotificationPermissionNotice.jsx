import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import NoticeButton from '../../components/NoticeButton';
import { usePermission } from '../../hooks/usePermission';

/** Explains and asks for the notification permission; nothing once it is granted. */
const NotificationPermissionNotice = () => {
  const { t } = useTranslation();
  const { openSettings, requestPermission, status } =
    usePermission('notifications');

  if (status !== 'denied' && status !== 'blocked') {
    return null;
  }
  return (
    <Notice
      action={
        <NoticeButton
          label={t(`notifications.permission.${status}.action`)}
          onPress={status === 'denied' ? requestPermission : openSettings}
        />
      }
      icon={status === 'denied' ? 'bell' : 'bell-off'}
      message={t(`notifications.permission.${status}.message`)}
      title={t(`notifications.permission.${status}.title`)}
      tone={status === 'denied' ? 'teal' : 'pending'}
    />
  );
};

export default NotificationPermissionNotice;
