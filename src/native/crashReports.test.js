import * as Sentry from '@sentry/react-native';

import { scrubBreadcrumb, scrubEvent } from '../utils/crashScrubbing';
import { crashReports, startCrashReports } from './crashReports';

jest.mock('@sentry/react-native', () => ({
  captureException: jest.fn(),
  init: jest.fn(),
}));

const DSN = 'https://key@sentry.example.org/1';

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('startCrashReports', () => {
  it('does not start Sentry in a debug build', () => {
    startCrashReports(DSN);

    expect(Sentry.init).not.toHaveBeenCalled();
  });

  it('does not start Sentry in a release build without a DSN', () => {
    jest.replaceProperty(global, '__DEV__', false);

    startCrashReports(undefined);

    expect(Sentry.init).not.toHaveBeenCalled();
  });

  it('starts Sentry with the scrubbers and no screen capture in a release build', () => {
    jest.replaceProperty(global, '__DEV__', false);

    startCrashReports(DSN);

    expect(Sentry.init).toHaveBeenCalledWith(
      expect.objectContaining({
        dsn: DSN,
        attachScreenshot: false,
        attachViewHierarchy: false,
        beforeBreadcrumb: scrubBreadcrumb,
        beforeSend: scrubEvent,
        enableNetworkBreadcrumbs: false,
        sendDefaultPii: false,
      }),
    );
  });
});

describe('crashReports', () => {
  it('passes an error to Sentry with nothing attached', () => {
    const error = new TypeError('movement is undefined');

    crashReports.reportError(error);

    expect(Sentry.captureException.mock.calls).toEqual([[error]]);
  });
});
