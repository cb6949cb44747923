import { useTranslation } from 'react-i18next';

import { getRelativeDay } from '../utils/dates';
import { useServerClock } from './useServerClock';

/**
 * @param {string} messageKey Has one message for each result of getRelativeDay.
 * @returns {(date: string | number) => string}
 */
export const useRelativeDate = messageKey => {
  const { t } = useTranslation();
  const getServerTime = useServerClock();

  return date =>
    t(`${messageKey}.${getRelativeDay(date, getServerTime())}`, { date });
};
