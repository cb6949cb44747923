export const CENTS_PER_PESO = 100;

// Some keypads offer only a comma, so it is a decimal separator unless three
// digits follow it. Nine integer digits keep the result a safe integer.
const GROUPED_AMOUNT = /^([1-9]\d{0,2}(?:,\d{3}){1,2})(?:\.(\d{0,2}))?$/;
const UNGROUPED_AMOUNT = /^(\d{0,9})(?:[.,](\d{0,2}))?$/;

/** Formats non-negative centavos as `$1,500.50`, whatever the phone's locale. */
export const formatMoney = amountCents => {
  const pesos = String(Math.floor(amountCents / CENTS_PER_PESO));
  const centavos = String(amountCents % CENTS_PER_PESO).padStart(2, '0');
  return `$${pesos.replace(/\B(?=(\d{3})+$)/g, ',')}.${centavos}`;
};

/** Like formatMoney, but omits `.00`. For limits and presets. */
export const formatShortMoney = amountCents =>
  formatMoney(amountCents).replace(/\.00$/, '');

/**
 * @param {string} [text] Pesos as typed or pasted.
 * @returns {number | null} Positive centavos, or null if text is invalid,
 *   ambiguous or zero.
 */
export const parseAmount = (text = '') => {
  const amountText = text.trim().replace(/^\$\s*/, '');
  const match =
    GROUPED_AMOUNT.exec(amountText) ?? UNGROUPED_AMOUNT.exec(amountText);
  if (!match) {
    return null;
  }
  const [, pesos, centavos = ''] = match;
  const amountCents =
    Number(pesos.replaceAll(',', '')) * CENTS_PER_PESO +
    Number(centavos.padEnd(2, '0'));
  return amountCents > 0 ? amountCents : null;
};
