// CommonJS, because Node loads this from babel.config.js and metro.config.js.

const BUILD_VARIABLES = [
  {
    name: 'CAUCE_API_URL',
    expectedFormat: 'an https:// URL',
    isValid: value => /^https:\/\/\S+$/.test(value) && URL.canParse(value),
  },
  {
    name: 'CAUCE_SUPPORT_PHONE',
    expectedFormat: 'a phone number',
    isValid: value => /^\+?\d[\d -]+\d$/.test(value),
  },
  {
    name: 'CAUCE_SUPPORT_EMAIL',
    expectedFormat: 'an e-mail address',
    isValid: value => /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(value),
  },
  {
    name: 'CAUCE_SENTRY_DSN',
    expectedFormat: 'an https:// DSN or nothing',
    isValid: value => /^(https:\/\/\w+@\S+\/\d+)?$/.test(value),
  },
];

const BUILD_VARIABLE_NAMES = BUILD_VARIABLES.map(({ name }) => name);

/**
 * Throws one error that names every missing or malformed build variable.
 *
 * @param {Record<string, string | undefined>} environment
 */
const validateReleaseVariables = environment => {
  const violations = BUILD_VARIABLES.filter(
    ({ name, isValid }) => !isValid(environment[name] ?? ''),
  ).map(({ name, expectedFormat }) => `${name} to ${expectedFormat}`);

  if (violations.length > 0) {
    throw new Error(`To build a release bundle, set ${violations.join(', ')}`);
  }
};

module.exports = { BUILD_VARIABLE_NAMES, validateReleaseVariables };
