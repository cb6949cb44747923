export const PIN_LENGTH = 6;
export const MAX_PIN_FAILURES = 5;

const ASCENDING_DIGITS = '01234567890';
const DESCENDING_DIGITS = '09876543210';

/** True for a run such as 123456 and for a repetition such as 111111 or 121212. */
export const isGuessablePin = pin =>
  ASCENDING_DIGITS.includes(pin) ||
  DESCENDING_DIGITS.includes(pin) ||
  /^(\d{1,3})\1+$/.test(pin);
