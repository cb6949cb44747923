import * as Sentry from '@sentry/react-native';

import { scrubBreadcrumb, scrubEvent } from '../utils/crashScrubbing';

/**
 * Starts Sentry in a release build that has a DSN. A native crash bypasses
 * `beforeSend`, so the app never sets a user, a tag or a context.
 *
 * @param {string | undefined} dsn
 */
export const startCrashReports = dsn => {
  if (__DEV__ || !dsn) {
    return;
  }
  Sentry.init({
    dsn,
    attachScreenshot: false,
    attachViewHierarchy: false,
    beforeBreadcrumb: scrubBreadcrumb,
    beforeSend: scrubEvent,
    // A report at every start would spend the holder's prepaid data.
    enableAutoSessionTracking: false,
    // iOS records these outside `beforeBreadcrumb`, with their query strings.
    enableNetworkBreadcrumbs: false,
    sendDefaultPii: false,
  });
};

export const crashReports = {
  /**
   * Does nothing unless Sentry has started.
   *
   * @param {unknown} error
   */
  reportError: error => {
    Sentry.captureException(error);
  },
};
