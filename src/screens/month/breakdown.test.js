import { MOVEMENT_TYPES } from '../../utils/movements';
import { listIncome, listSpending } from './breakdown';

it('counts every movement type exactly once', () => {
  const types = Object.keys(MOVEMENT_TYPES);
  const summary = {
    centsByType: Object.fromEntries(
      types.map((type, index) => [type, 2 ** index]),
    ),
  };

  const totalCents = [...listIncome(summary), ...listSpending(summary)].reduce(
    (sum, { amountCents }) => sum + amountCents,
    0,
  );

  expect(totalCents).toBe(2 ** types.length - 1);
});

it('sums spending by category, largest first, without refunds', () => {
  const centsByType = {
    atmWithdrawal: 2500,
    cardPurchase: 2500,
    storePayment: 5000,
    refund: 5000,
  };

  expect(listSpending({ centsByType, outCents: 10000 })).toMatchObject([
    { category: 'payments', amountCents: 7500, share: 0.75 },
    { category: 'withdrawals', amountCents: 2500, share: 0.25 },
  ]);
});
