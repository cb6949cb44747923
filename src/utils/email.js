// Catches typing mistakes; the server applies the full address grammar.
const EMAIL_PATTERN = /^[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+$/;

/** @returns {string | null} Null for an empty field. */
export const normalizeEmail = (text = '') => text.trim() || null;

/** @returns {string | undefined} The message key; an empty field is valid. */
export const getEmailErrorKey = text => {
  const email = normalizeEmail(text);
  return email && !EMAIL_PATTERN.test(email) ? 'email.invalid' : undefined;
};
