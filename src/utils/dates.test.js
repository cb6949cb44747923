import { formatDate, getRelativeDay } from './dates';

const NOW_MS = Date.parse('2027-02-01T18:00:00Z');

it('formats an instant in the time zone of the phone', () => {
  const instant = '2027-02-01T03:30:00Z';

  expect(formatDate(instant, 'longDay', 'es-MX')).toBe('31 de enero');
  expect(formatDate(instant, 'time', 'es-MX')).toBe('9:30 p.m.');
});

it('keeps the day of a date without a time', () => {
  expect(formatDate('1956-04-12', 'longDate', 'en')).toBe('April 12, 1956');
});

it.each([
  ['2027-02-01T06:00:00Z', 'today'],
  ['2027-02-01T05:59:59Z', 'yesterday'],
  ['2027-01-30T18:00:00Z', 'thisYear'],
  ['2027-01-01T05:59:59Z', 'otherYear'],
])('classifies %s as %s', (instant, expectedDay) => {
  expect(getRelativeDay(instant, NOW_MS)).toBe(expectedDay);
});
