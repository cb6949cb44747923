import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import NoticeButton from '../../components/NoticeButton';
import { useRelativeDate } from '../../hooks/useRelativeDate';
import { useRevealedMessage } from '../../hooks/useRevealedMessage';

/** Warns that the bill has a payment that is pending or under 24 hours old. */
const RecentPaymentNotice = ({ payment }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useRelativeDate('dates.asOf');
  const { amountCents, createdAt, movementId, status } = payment;
  const title = t(`bills.recent.${status}`);
  const message = t('bills.recent.message', {
    amountCents,
    when: formatDate(createdAt),
  });
  const viewRef = useRevealedMessage(`${title} ${message}`);

  return (
    <Notice
      action={
        <NoticeButton
          label={t('bills.recent.open')}
          onPress={() => navigation.navigate('Movement', { movementId })}
        />
      }
      icon="alert-triangle"
      message={message}
      ref={viewRef}
      role="alert"
      title={title}
      tone="pending"
    />
  );
};

export default RecentPaymentNotice;
