import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

// Programs announce days in Mexico City, which has no daylight saving time.
// In the phone's time zone, Cancún would see a deadline one day too late.
const PROGRAM_UTC_OFFSET_MS = -6 * 60 * 60 * 1000;

const getProgramDay = timeMs =>
  new Date(timeMs + PROGRAM_UTC_OFFSET_MS).toISOString().slice(0, 10);

/** @returns {string} The first day to collect, as `yyyy-MM-dd`. */
export const getPaymentDay = ({ availableAt }) =>
  getProgramDay(Date.parse(availableAt));

/** @returns {string | null} The last day to collect; `expiresAt` is exclusive. */
export const getDeadlineDay = ({ expiresAt }) =>
  expiresAt && getProgramDay(Date.parse(expiresAt) - 1);

export const countDaysUntilPayment = (deposit, nowMs) =>
  differenceInCalendarDays(
    parseISO(getPaymentDay(deposit)),
    parseISO(getProgramDay(nowMs)),
  );

/**
 * The status at `nowMs`, which may be later than the response.
 *
 * @returns {'upcoming' | 'available' | 'collected' | 'expired' | 'cancelled'}
 */
export const getDepositStage = ({ status, availableAt, expiresAt }, nowMs) => {
  if (status !== 'available') {
    return status;
  }
  if (expiresAt && Date.parse(expiresAt) <= nowMs) {
    return 'expired';
  }
  return Date.parse(availableAt) > nowMs ? 'upcoming' : 'available';
};

/** The uncollected deposits of a Home response. */
export const listHomeDeposits = ({ deposits, nextDeposit }) =>
  nextDeposit ? [...deposits, nextDeposit] : deposits;
