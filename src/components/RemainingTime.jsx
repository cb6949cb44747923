import { useTranslation } from 'react-i18next';

import { useRemainingSeconds } from '../hooks/useServerClock';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

/** Countdown text for use inside an AppText. A tick re-renders only this. */
const RemainingTime = ({ deadline }) => {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(deadline);
  const hours = Math.floor(remainingSeconds / SECONDS_PER_HOUR);
  const minutes = Math.floor(
    (remainingSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE,
  );
  const seconds = remainingSeconds % SECONDS_PER_MINUTE;

  if (hours > 0) {
    return t('countdown.hours', { hours, minutes });
  }
  return t(minutes > 0 ? 'countdown.minutes' : 'countdown.seconds', {
    minutes,
    seconds,
  });
};

export default RemainingTime;
