import { deposit } from '../../dev/fakes/api/samples';
import {
  countDaysUntilPayment,
  getDeadlineDay,
  getDepositStage,
} from './deposits';

const expiringDeposit = { ...deposit, expiresAt: '2027-02-01T06:00:00Z' };

it.each([
  ['2027-01-04T05:59:59Z', 'upcoming'],
  ['2027-01-04T06:00:00Z', 'available'],
  ['2027-02-01T05:59:59Z', 'available'],
  ['2027-02-01T06:00:00Z', 'expired'],
])('at %s an uncollected deposit is %s', (now, expectedStage) => {
  expect(getDepositStage(expiringDeposit, Date.parse(now))).toBe(expectedStage);
});

it('gives the day before the exclusive expiry as the deadline', () => {
  expect(getDeadlineDay(expiringDeposit)).toBe('2027-01-31');
});

it('counts one day on the evening before the payment', () => {
  const nowMs = Date.parse('2027-01-04T05:00:00Z');

  expect(countDaysUntilPayment(deposit, nowMs)).toBe(1);
});
