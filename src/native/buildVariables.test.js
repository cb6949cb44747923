import { validateReleaseVariables } from './buildVariables';

const VALID_ENVIRONMENT = {
  CAUCE_API_URL: 'https://api.example.com',
  CAUCE_SUPPORT_PHONE: '800 000 0000',
  CAUCE_SUPPORT_EMAIL: 'ayuda@example.com',
};

describe('validateReleaseVariables', () => {
  it('accepts an HTTPS URL and both support contacts', () => {
    expect(() => validateReleaseVariables(VALID_ENVIRONMENT)).not.toThrow();
  });

  it('names every missing variable in one line', () => {
    expect(() => validateReleaseVariables({})).toThrow(
      /^.*CAUCE_API_URL.*CAUCE_SUPPORT_PHONE.*CAUCE_SUPPORT_EMAIL.*$/,
    );
  });

  it.each([
    ['CAUCE_API_URL', 'http://api.example.com'],
    ['CAUCE_API_URL', 'api.example.com'],
    ['CAUCE_API_URL', 'https://'],
    ['CAUCE_API_URL', 'https://api.example.com:port'],
    ['CAUCE_API_URL', 'https://api.example.com '],
    ['CAUCE_SUPPORT_PHONE', ' '],
    ['CAUCE_SUPPORT_PHONE', 'ayuda@example.com'],
    ['CAUCE_SUPPORT_EMAIL', ''],
    ['CAUCE_SUPPORT_EMAIL', 'example.com'],
    ['CAUCE_SENTRY_DSN', 'http://key@sentry.example.org/1'],
  ])('rejects %s="%s"', (name, value) => {
    const environment = { ...VALID_ENVIRONMENT, [name]: value };

    expect(() => validateReleaseVariables(environment)).toThrow(name);
  });
});
