import * as Sentry from '@sentry/react-native';

import { crashReports, startCrashReports } from './crashReports';

jest.mock('react-native-device-info', () => ({
  getModel: () => 'moto e13',
  getSystemName: () => 'Android',
  getSystemVersion: () => '13',
  getVersion: () => '1.2.3',
}));

const DSN = 'http://key@127.0.0.1/1';
const CARD_NUMBER = '4000123412341234';

const fetchMock = jest.fn();
global.fetch = fetchMock;

const listSentBodies = () => fetchMock.mock.calls.map(([, { body }]) => body);

const startReleaseBuild = dsn => {
  jest.replaceProperty(global, '__DEV__', false);
  startCrashReports(dsn);
};

const reportError = async message => {
  crashReports.reportError(new Error(message));
  await Sentry.flush();
};

beforeEach(() => {
  fetchMock.mockReset().mockResolvedValue(new global.Response());
});

afterEach(async () => {
  await Sentry.close();
  jest.restoreAllMocks();
});

it('sends nothing in a debug build', async () => {
  startCrashReports(DSN);

  await reportError('movement is undefined');

  expect(listSentBodies()).toEqual([]);
});

it('sends nothing in a release build without a DSN', async () => {
  startReleaseBuild(undefined);

  await reportError('movement is undefined');

  expect(listSentBodies()).toEqual([]);
});

it('sends a scrubbed event with the app version and the phone model', async () => {
  startReleaseBuild(DSN);
  Sentry.setExtra('pan', CARD_NUMBER);

  await reportError(`Cannot format ${CARD_NUMBER}`);

  const [body] = listSentBodies();
  expect(body).toContain('Cannot format [Filtered]');
  expect(body).toContain('cauce@1.2.3');
  expect(body).toContain('moto e13');
  expect(body).not.toContain(CARD_NUMBER);
});

it('drops an event while Sentry is unreachable', async () => {
  startReleaseBuild(DSN);
  fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
  await reportError('first error');
  fetchMock.mockClear();

  await reportError('second error');

  expect(listSentBodies()).toEqual([expect.stringContaining('second error')]);
});
