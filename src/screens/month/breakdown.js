import { colors, tones } from '../../theme';
import { MOVEMENT_TYPES } from '../../utils/movements';

const INCOME_TYPES = ['benefit', 'transferIn', 'refund'];

const CATEGORY_COLORS = {
  withdrawals: colors.accent,
  payments: colors.primary,
  services: colors.pending,
  transfers: tones.violet.foreground,
};

export const listIncome = ({ centsByType }) =>
  INCOME_TYPES.filter(type => centsByType[type]).map(type => ({
    type,
    amountCents: centsByType[type],
  }));

/**
 * Money out by category, largest first. A refunded payment stays here, because
 * its refund is in listIncome.
 */
export const listSpending = ({ centsByType, outCents }) =>
  Object.entries(CATEGORY_COLORS)
    .map(([category, color]) => {
      const amountCents = Object.entries(centsByType)
        .filter(
          ([type]) =>
            !INCOME_TYPES.includes(type) &&
            MOVEMENT_TYPES[type].category === category,
        )
        .reduce((totalCents, [, cents]) => totalCents + cents, 0);
      return { category, color, amountCents, share: amountCents / outCents };
    })
    .filter(({ amountCents }) => amountCents > 0)
    .sort((first, second) => second.amountCents - first.amountCents);
