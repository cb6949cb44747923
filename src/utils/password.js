export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

const LONG_PASSWORD_LENGTH = 12;
const MIN_DISTINCT_CHARACTERS = 6;
const GUESSABLE_PATTERN = /1234|abcd|qwerty|contrase|password/i;

// The server counts code points, and `length` counts UTF-16 units.
const countCharacters = text => [...text].length;

export const PASSWORD_RULES = {
  length: password => countCharacters(password) >= MIN_PASSWORD_LENGTH,
  letter: password => /\p{L}/u.test(password),
  digit: password => /[0-9]/.test(password),
};

/** @returns {string | undefined} The message key of the first broken rule. */
export const getPasswordErrorKey = (password = '') => {
  if (countCharacters(password) > MAX_PASSWORD_LENGTH) {
    return 'newPassword.errors.tooLong';
  }
  const brokenRule = Object.keys(PASSWORD_RULES).find(
    ruleName => !PASSWORD_RULES[ruleName](password),
  );
  return brokenRule && `newPassword.errors.${brokenRule}`;
};

/**
 * Advice only: a weak password that meets the rules is accepted.
 *
 * @returns {'incomplete' | 'weak' | 'good' | 'strong'}
 */
export const getPasswordStrength = password => {
  if (getPasswordErrorKey(password)) {
    return 'incomplete';
  }
  if (
    GUESSABLE_PATTERN.test(password) ||
    new Set(password).size < MIN_DISTINCT_CHARACTERS
  ) {
    return 'weak';
  }
  return countCharacters(password) >= LONG_PASSWORD_LENGTH ? 'strong' : 'good';
};
