// Metro removes this require from a release bundle, which has no defaults.
const defaults = __DEV__ ? require('./debugConfig').debugConfig : {};

/**
 * Babel replaces each `process.env` expression at bundle time.
 *
 * @type {{ apiUrl: string, supportPhone: string, supportEmail: string, sentryDsn?: string }}
 */
export const config = {
  apiUrl: process.env.CAUCE_API_URL || defaults.apiUrl,
  supportPhone: process.env.CAUCE_SUPPORT_PHONE || defaults.supportPhone,
  supportEmail: process.env.CAUCE_SUPPORT_EMAIL || defaults.supportEmail,
  sentryDsn: process.env.CAUCE_SENTRY_DSN,
};
