import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';

const LOCALES = { 'es-MX': es, en: enUS };

export const DATE_PATTERNS = {
  time: { 'es-MX': 'h:mm aaaa', en: 'h:mm aaaa' },
  month: { 'es-MX': 'MMMM', en: 'MMMM' },
  shortDay: { 'es-MX': 'd MMM', en: 'MMM d' },
  shortDate: { 'es-MX': 'd MMM yyyy', en: 'MMM d, yyyy' },
  longDay: { 'es-MX': "d 'de' MMMM", en: 'MMMM d' },
  longDate: { 'es-MX': "d 'de' MMMM 'de' yyyy", en: 'MMMM d, yyyy' },
  weekday: { 'es-MX': "EEEE d 'de' MMMM", en: 'EEEE, MMMM d' },
};

// parseISO reads a date without a time, such as a birth date, as a local day.
const toDate = value =>
  typeof value === 'string' ? parseISO(value) : new Date(value);

/**
 * Formats in the phone's time zone.
 *
 * @param {string | number | Date} value
 * @param {keyof typeof DATE_PATTERNS} patternName
 * @param {'es-MX' | 'en'} language
 */
export const formatDate = (value, patternName, language) =>
  format(toDate(value), DATE_PATTERNS[patternName][language], {
    locale: LOCALES[language],
  });

/** @returns {'today' | 'yesterday' | 'thisYear' | 'otherYear'} */
export const getRelativeDay = (value, nowMs) => {
  const date = toDate(value);
  const now = new Date(nowMs);
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) {
    return 'today';
  }
  if (dayCount === 1) {
    return 'yesterday';
  }
  return date.getFullYear() === now.getFullYear() ? 'thisYear' : 'otherYear';
};
