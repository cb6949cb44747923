import {
  countDaysUntilPayment,
  getDepositStage,
  listHomeDeposits,
} from '../../utils/deposits';
import { CENTS_PER_PESO } from '../../utils/money';

const DAYS_PER_WEEK = 7;

/**
 * How much of the available balance to spend per period so that it lasts until
 * the next deposit. The amount is rounded down to whole pesos, and excludes
 * `waitingDeposits`, which cannot be spent before they are collected.
 *
 * @returns {{kind: 'weekly' | 'daily' | 'exhausted' | 'unscheduled',
 *   amountCents?: number, nextDeposit?: object, waitingDeposits: object[]}}
 */
export const computeBudget = (home, nowMs) => {
  const listDeposits = stage =>
    listHomeDeposits(home).filter(
      deposit => getDepositStage(deposit, nowMs) === stage,
    );
  const waitingDeposits = listDeposits('available');
  const [nextDeposit] = listDeposits('upcoming');
  if (!nextDeposit) {
    return { kind: 'unscheduled', waitingDeposits };
  }
  const dayCount = Math.max(1, countDaysUntilPayment(nextDeposit, nowMs));
  // With less than a week to go, a weekly amount would exceed the balance.
  const [kind, periodDayCount] =
    dayCount < DAYS_PER_WEEK ? ['daily', 1] : ['weekly', DAYS_PER_WEEK];
  const amountPesos = Math.floor(
    (home.balance.availableCents * periodDayCount) /
      (dayCount * CENTS_PER_PESO),
  );
  return {
    kind: amountPesos > 0 ? kind : 'exhausted',
    amountCents: amountPesos * CENTS_PER_PESO,
    nextDeposit,
    waitingDeposits,
  };
};
