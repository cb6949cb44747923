import { deposit, SAMPLE_TIME } from '../../../dev/fakes/api/samples';
import { computeBudget } from './budget';

const NOW_MS = Date.parse(SAMPLE_TIME);

const buildHome = (availableCents, paymentDay, deposits = []) => ({
  balance: { availableCents, balanceCents: availableCents + 50000 },
  deposits,
  nextDeposit: paymentDay && {
    ...deposit,
    availableAt: `${paymentDay}T06:00:00Z`,
  },
});

it.each([
  ['rounds a weekly amount down', 200000, '2027-02-01', 'weekly', 66600],
  ['allows the balance for one week', 100000, '2027-01-18', 'weekly', 100000],
  ['is daily with six days to go', 100000, '2027-01-17', 'daily', 16600],
  ['allows the balance on the last day', 100050, '2027-01-12', 'daily', 100000],
  ['is exhausted below one peso', 250, '2027-02-01', 'exhausted', 0],
])('%s', (_title, availableCents, paymentDay, kind, amountCents) => {
  const home = buildHome(availableCents, paymentDay);

  expect(computeBudget(home, NOW_MS)).toMatchObject({ kind, amountCents });
});

it('gives no amount without a next deposit', () => {
  expect(computeBudget(buildHome(100000, null), NOW_MS)).toEqual({
    kind: 'unscheduled',
    waitingDeposits: [],
  });
});

it('lists a waiting deposit without counting it', () => {
  const home = buildHome(100000, '2027-01-25', [deposit]);

  expect(computeBudget(home, NOW_MS)).toMatchObject({
    amountCents: 50000,
    waitingDeposits: [deposit],
  });
});

it('treats a stored next deposit whose day has come as waiting', () => {
  const home = buildHome(100000, '2027-01-11');

  expect(computeBudget(home, NOW_MS)).toEqual({
    kind: 'unscheduled',
    waitingDeposits: [home.nextDeposit],
  });
});
