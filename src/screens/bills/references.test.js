import { formatReference, listDigitCounts } from './references';

const BILLER = { referenceFormats: ['## #### ####', '#### ####'] };

it.each([
  ['00123', '0012 3'],
  ['00123456', '0012 3456'],
  ['0012345678', '00 1234 5678'],
  ['0012-3456', '0012 3456'],
])('groups %s by the shortest format that holds it', (text, expected) => {
  expect(formatReference(BILLER, text)).toBe(expected);
});

it('keeps every digit of a pasted barcode', () => {
  const barcode = '010123456789012701050000026790';

  expect(formatReference(BILLER, barcode)).toBe(barcode);
});

it('lists the digit counts in ascending order', () => {
  expect(listDigitCounts(BILLER)).toEqual([8, 10]);
});
