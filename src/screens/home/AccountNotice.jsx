import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Notice from '../../components/Notice';
import NoticeButton from '../../components/NoticeButton';
import { useConfig } from '../../hooks/useAdapters';
import { useIsExpired } from '../../hooks/useServerClock';
import { selectHasUnverifiedEmail, selectUser } from '../../store/sessionSlice';

const NOTICES = {
  frozen: { icon: 'shield', tone: 'error', route: 'Help' },
  limited: { icon: 'clock', tone: 'pending', route: 'Recovery' },
  unverifiedEmail: { icon: 'mail', tone: 'navy', route: 'ChangeEmail' },
};

/** The most pressing thing to know about the account's security, if any. */
const AccountNotice = ({ account: { status, recoveryLimit } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { supportPhone } = useConfig();
  const { email } = useSelector(selectUser);
  const hasUnverifiedEmail = useSelector(selectHasUnverifiedEmail);
  const isLimitOver = useIsExpired(recoveryLimit?.endsAt);

  const name =
    (status === 'frozen' && 'frozen') ||
    (recoveryLimit && !isLimitOver && 'limited') ||
    (hasUnverifiedEmail && 'unverifiedEmail');
  if (!name) {
    return null;
  }
  const { route, ...noticeProps } = NOTICES[name];

  return (
    <Notice
      {...noticeProps}
      action={
        <NoticeButton
          label={t(`accountNotice.${name}.action`)}
          onPress={() => navigation.navigate(route)}
        />
      }
      message={t(`accountNotice.${name}.message`, {
        ...recoveryLimit,
        email,
        supportPhone,
      })}
      title={t(`accountNotice.${name}.title`)}
    />
  );
};

export default AccountNotice;
