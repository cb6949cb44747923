import { useTranslation } from 'react-i18next';

import { useCancelWithdrawalMutation } from '../../api/withdrawalsApi';
import ConfirmSheet from '../../components/ConfirmSheet';

/** After a cancellation the movement's receipt replaces this. */
const CancelTokenSheet = ({ token: { id, amountCents }, onClose }) => {
  const { t } = useTranslation();
  const [cancelToken, { error, isLoading, isSuccess }] =
    useCancelWithdrawalMutation();

  return (
    <ConfirmSheet
      confirmLabel={t('token.cancelConfirm')}
      dismissLabel={t('token.cancelDismiss')}
      error={error}
      icon="x"
      isLoading={isLoading || isSuccess}
      message={t('token.cancelMessage', { amountCents })}
      onClose={onClose}
      onConfirm={() => cancelToken(id)}
      title={t('token.cancelTitle')}
    />
  );
};

export default CancelTokenSheet;
