import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import { useServerClock } from './useServerClock';

// Slightly over the one-minute limits, since the clock offset is an estimate.
const SHORT_WAIT_MS = 70 * 1000;

// No limit of the server lasts longer than a day.
const getRetryContext = (retryAt, nowMs) => {
  const retryAtMs = Date.parse(retryAt);
  if (retryAtMs - nowMs <= SHORT_WAIT_MS) {
    return undefined;
  }
  return isSameDay(retryAtMs, nowMs) ? 'today' : 'tomorrow';
};

/**
 * @param {import('../api/errors').ApiError} [error]
 * @returns {string | undefined} The sentence for the error's reason code.
 */
export const useErrorMessage = error => {
  const { t } = useTranslation();
  const getServerTime = useServerClock();
  if (!error) {
    return undefined;
  }
  return t([`errors.${error.code}`, 'errors.internal_error'], {
    count: error.details?.attemptsLeft,
    context: error.details?.retryAt
      ? getRetryContext(error.details.retryAt, getServerTime())
      : error.details?.format,
    replace: error.details,
  });
};
