import { formatMoney, formatShortMoney, parseAmount } from './money';

describe('parseAmount', () => {
  it.each([
    ['3,20', 320],
    ['3.20', 320],
    ['1,500', 150000],
    ['$1,500.50', 150050],
    ['500', 50000],
    ['19.99', 1999],
    ['8.20', 820],
    ['1.15', 115],
    ['1,5', 150],
    ['.5', 50],
    ['500.', 50000],
    [' $ 20 ', 2000],
  ])('reads %j as %i centavos', (text, expectedCents) => {
    expect(parseAmount(text)).toBe(expectedCents);
  });

  it.each([
    '.',
    '',
    '0',
    '-5',
    '1e3',
    '0.001',
    '1.500',
    '0,500',
    '1,50,0',
    '1.500,50',
    '9'.repeat(12),
    undefined,
  ])('refuses %j', text => {
    expect(parseAmount(text)).toBeNull();
  });
});

it.each([
  [0, '$0.00'],
  [5, '$0.05'],
  [150050, '$1,500.50'],
  [123456789, '$1,234,567.89'],
])('formats %i centavos as %s', (amountCents, expectedText) => {
  expect(formatMoney(amountCents)).toBe(expectedText);
});

it('omits only zero centavos in the short format', () => {
  expect([100000, 100050].map(formatShortMoney)).toEqual([
    '$1,000',
    '$1,000.50',
  ]);
});
