import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';

import { MOVEMENT_TYPES } from '../../utils/movements';

/** @typedef {{firstDay: Date, lastDay: Date}} DayRange Both days are included. */

export const CATEGORIES = [
  ...new Set(Object.values(MOVEMENT_TYPES).map(({ category }) => category)),
];

/** @returns {DayRange} The month `monthOffset` months from the one of `nowMs`. */
export const getMonthRange = (nowMs, monthOffset = 0) => {
  const firstDay = addMonths(startOfMonth(nowMs), monthOffset);
  return { firstDay, lastDay: addDays(addMonths(firstDay, 1), -1) };
};

/** The API's `from` and `to` instants for days in the phone's time zone. */
export const getRangeParams = ({ firstDay, lastDay }) => ({
  from: startOfDay(firstDay).toISOString(),
  to: startOfDay(addDays(lastDay, 1)).toISOString(),
});

/** @returns {import('../../api/movementsApi').MovementFilter} */
export const getFilterParams = ({ category, dayRange }) => ({
  ...(category && {
    type: Object.keys(MOVEMENT_TYPES)
      .filter(type => MOVEMENT_TYPES[type].category === category)
      .join(','),
  }),
  ...(dayRange && getRangeParams(dayRange)),
});
