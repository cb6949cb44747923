import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { signOut } from '../store/sessionActions';
import { selectUser } from '../store/sessionSlice';
import ConfirmSheet from './ConfirmSheet';

const SignOutSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { username } = useSelector(selectUser);

  return (
    <ConfirmSheet
      confirmLabel={t('signOut.confirm')}
      dismissLabel={t('signOut.dismiss')}
      icon="log-out"
      message={t('signOut.message', { username })}
      onClose={onClose}
      onConfirm={() => dispatch(signOut())}
      title={t('signOut.title')}
    />
  );
};

export default SignOutSheet;
