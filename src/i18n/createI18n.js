import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { createInstance } from 'i18next';

import { DATE_PATTERNS, formatDate } from '../utils/dates';
import { formatMoney, formatShortMoney } from '../utils/money';
import { en } from './en';
import { esMX } from './es-MX';

const DEFAULT_LANGUAGE = 'es-MX';

/** @param {string} locale The phone's locale, such as `en-US`. */
export const getLanguageForLocale = locale =>
  locale.startsWith('en') ? 'en' : DEFAULT_LANGUAGE;

/** @returns {'es' | 'en'} The server's name for the current language. */
export const getApiLanguage = ({ language }) => language.split('-')[0];

/** Messages can use `{{value, money}}`, `shortMoney`, and each of DATE_PATTERNS. */
export const createI18n = language => {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: { 'es-MX': { translation: esMX }, en: { translation: en } },
    initAsync: false,
    // Text components draw strings as they are, and never as markup.
    interpolation: { escapeValue: false },
  });

  const { formatter } = i18n.services;
  formatter.add('money', formatMoney);
  formatter.add('shortMoney', formatShortMoney);
  // A time to wait for is rounded up, so that it is never too early.
  formatter.add('retryTime', value =>
    formatDate(
      roundToNearestMinutes(value, { roundingMethod: 'ceil' }),
      'time',
      language,
    ),
  );
  for (const patternName of Object.keys(DATE_PATTERNS)) {
    formatter.add(patternName, value =>
      formatDate(value, patternName, language),
    );
  }
  return i18n;
};
