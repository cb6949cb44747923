import * as Sentry from '@sentry/react-native';
import {
  getModel,
  getSystemName,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';

import { scrubBreadcrumb, scrubEvent } from '../utils/crashScrubbing';

/**
 * Starts Sentry in a release build that has a DSN.
 *
 * @param {string | undefined} dsn
 */
export const startCrashReports = dsn => {
  if (__DEV__ || !dsn) {
    return;
  }
  Sentry.init({
    dsn,
    release: `cauce@${getVersion()}`,
    initialScope: {
      contexts: {
        device: { model: getModel() },
        os: { name: getSystemName(), version: getSystemVersion() },
      },
    },
    beforeBreadcrumb: scrubBreadcrumb,
    beforeSend: scrubEvent,
    // A report at every start would spend the holder's prepaid data.
    enableAutoSessionTracking: false,
    // The native SDK bypasses `beforeSend` and stores unsent events on disk.
    enableNative: false,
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
