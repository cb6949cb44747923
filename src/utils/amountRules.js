import { parseAmount } from './money';

/**
 * The message for an amount that cannot be debited, or undefined.
 *
 * @param {string} text
 * @param {{availableCents: number, limitCents?: number, limitMessageKey?: string}} rules
 * @param {import('i18next').TFunction} t
 */
export const getAmountError = (
  text,
  { availableCents, limitCents = Infinity, limitMessageKey },
  t,
) => {
  const amountCents = parseAmount(text);
  if (amountCents === null) {
    return t(text?.trim() ? 'amount.invalid' : 'amount.required');
  }
  if (amountCents > limitCents) {
    return t(limitMessageKey, { limitCents });
  }
  if (amountCents > availableCents) {
    return t('errors.insufficient_funds', { availableCents });
  }
  return undefined;
};
