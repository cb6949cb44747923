import { formatWithMask } from 'react-native-mask-input';

export const CURP_LENGTH = 18;

// Deliberately loose: stricter patterns reject issued codes, so the roster decides.
const CURP_PATTERN = /^[A-Z]{4}[0-9]{6}[A-Z0-9]{8}$/;

const createMaskGroup = length => Array(length).fill(/[a-z0-9]/i);

/** Accepts a letter where a digit belongs, because dropping it would shift the rest. */
export const CURP_MASK = [
  ...createMaskGroup(4),
  ' ',
  ...createMaskGroup(6),
  ' ',
  ...createMaskGroup(8),
];

export const normalizeCurp = text => text.replace(/[\s-]/g, '').toUpperCase();

export const formatCurp = curp =>
  formatWithMask({ text: curp, mask: CURP_MASK }).masked;

/** @returns {string | undefined} The message key of a normalized CURP's error. */
export const getCurpErrorKey = (curp = '') => {
  if (curp.length < CURP_LENGTH) {
    return 'curp.incomplete';
  }
  return CURP_PATTERN.test(curp) ? undefined : 'curp.malformed';
};
