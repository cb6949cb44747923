import { addMinutes } from 'date-fns/addMinutes';
import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import { useIsExpired } from '../../hooks/useServerClock';

// An order is taken within 2 minutes, and a working ATM reports in the next one.
const REPORT_TIMEOUT_MINUTES = 3;

/** What an ATM is doing with an order, or why it charged less than was asked. */
const AtmNotice = ({ movement }) => {
  const { t } = useTranslation();
  const { amountCents, createdAt, details, status } = movement;
  const { atmStage, requestedCents } = details;
  const isOverdue = useIsExpired(
    addMinutes(createdAt, REPORT_TIMEOUT_MINUTES).toISOString(),
  );
  const isPending = status === 'pending';
  const releasedCents = requestedCents - amountCents;

  if (!isPending && releasedCents === 0) {
    return null;
  }
  const stage = isOverdue && atmStage === 'taken' ? 'unconfirmed' : atmStage;
  const noticeKey = isPending ? stage : 'partial';

  return (
    <Notice
      aria-live="polite"
      icon={isPending ? 'clock' : 'info'}
      message={t(`atmNotice.${noticeKey}.message`, {
        amountCents,
        releasedCents,
        requestedCents,
      })}
      title={t(`atmNotice.${noticeKey}.title`)}
      tone="pending"
    />
  );
};

export default AtmNotice;
