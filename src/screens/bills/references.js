import { formatWithMask } from 'react-native-mask-input';

export const getDigits = (text = '') => text.replace(/\D/g, '');

const countDigits = format => format.replaceAll(' ', '').length;

/** The lengths of the biller's references, in ascending order. */
export const listDigitCounts = ({ referenceFormats }) =>
  [...new Set(referenceFormats.map(countDigits))].sort((a, b) => a - b);

/**
 * The mask of the shortest format that holds `text`. Longer text is kept
 * whole, because a pasted barcode that was cut could name another bill.
 */
export const buildMask = ({ referenceFormats }, text) => {
  const digitCount = getDigits(text).length;
  const [format = '#'.repeat(digitCount)] = referenceFormats
    .filter(item => countDigits(item) >= digitCount)
    .sort((a, b) => countDigits(a) - countDigits(b));
  return [...format].map(mark => (mark === ' ' ? mark : /\d/));
};

export const formatReference = (biller, reference) =>
  formatWithMask({ text: reference, mask: buildMask(biller, reference) })
    .masked;

/** True for the digits of one of the biller's references or barcodes. */
export const matchesBiller = ({ refPattern }, digits) =>
  new RegExp(refPattern).test(digits);
