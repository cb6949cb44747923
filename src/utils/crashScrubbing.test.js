import { scrubBreadcrumb, scrubEvent } from './crashScrubbing';

const ACCESS_TOKEN = 'mKxQvT_rLpZwYhNcBdFgJsAeUoIiXqRtWvMnHkLpZyC';
const STACKTRACE = {
  frames: [
    {
      filename: 'app:///index.android.bundle',
      function: 'ReceiptCard',
      lineno: 1,
      colno: 482915,
      in_app: true,
    },
  ],
};
const HTTP_BREADCRUMB = {
  category: 'xhr',
  type: 'http',
  timestamp: 1799681520.2,
  data: {
    method: 'GET',
    status_code: 200,
    url: 'https://api.example.org/billers/7f3a9c/due?ref=012345678901',
    'http.query': 'ref=012345678901',
  },
};

const buildEvent = (message, overrides) => ({
  event_id: '9f1c0d7e55b24c0a8e3f6a7b8c9d0e1f',
  timestamp: 1799681521.5,
  level: 'fatal',
  platform: 'javascript',
  release: 'mx.cauce.wallet@1.0.0+1',
  debug_meta: { images: [{ type: 'sourcemap', debug_id: '4f0a-77c1' }] },
  contexts: {
    device: { model: 'moto e13' },
    os: { name: 'Android', version: '13' },
  },
  exception: {
    values: [
      {
        type: 'TypeError',
        value: message,
        mechanism: { type: 'onerror', handled: false },
        stacktrace: STACKTRACE,
      },
    ],
  },
  ...overrides,
});

const serializeEvent = event => JSON.stringify(scrubEvent(event));

describe('scrubEvent', () => {
  it.each([
    ['a card number', 'Cannot format 4000123412349876', '9876'],
    ['a grouped card number', 'Cannot copy 4000 1234 1234 9876', '9876'],
    ['a CVV', 'Expected three digits, got 731', '731'],
    ['a PIN', 'Keychain refused {"pin":"905173"}', '905173'],
    ['a withdrawal code', 'Cannot draw 4820 1937 5526', '5526'],
    ['a gift code', 'Unknown format XKQP-WMZR-TTBV', 'WMZR'],
    ['a CURP', "Invalid mask for 'MECR560412MJCNRS09'", 'MECR'],
    ['an unlabelled password', 'Unexpected value Girasol2468!', 'Girasol'],
    ['a password with spaces', '{"password": "mi perro 77"}', 'perro'],
    ['a token', `Header Bearer ${ACCESS_TOKEN} is invalid`, ACCESS_TOKEN],
    ['an e-mail address', 'No mailbox for rosa@example.com', 'rosa'],
  ])('removes %s from an error or a message', (_name, message, secret) => {
    expect(serializeEvent(buildEvent(message, { message }))).not.toContain(
      secret,
    );
  });

  it('keeps what identifies the fault and the build', () => {
    const event = buildEvent("Cannot read property 'folio' of undefined");

    expect(scrubEvent(event)).toEqual(event);
  });

  it('drops the serialized request of a rejected promise', () => {
    const event = buildEvent('Object captured as promise rejection', {
      extra: { __serialized__: { config: { data: '{"password":"Girasol"}' } } },
      request: { headers: { Authorization: `Bearer ${ACCESS_TOKEN}` } },
      user: { username: 'rosa1956' },
    });

    expect(serializeEvent(event)).not.toMatch(/Girasol|Bearer|rosa/);
  });

  it('drops application state', () => {
    const contexts = {
      state: { card: { cvv: '731' } },
      device: { model: 'iPhone12,1' },
    };

    expect(scrubEvent(buildEvent('Failed', { contexts })).contexts).toEqual({
      device: { model: 'iPhone12,1' },
    });
  });

  it('scrubs the breadcrumbs of an event', () => {
    const breadcrumbs = [
      { ...HTTP_BREADCRUMB, category: 'http' },
      { category: 'ui.click', data: { 'view.tag': 'key-9' } },
    ];

    expect(serializeEvent(buildEvent('Failed', { breadcrumbs }))).not.toMatch(
      /012345678901|key-9/,
    );
  });
});

describe('scrubBreadcrumb', () => {
  it('keeps the method, status and route of a request', () => {
    expect(scrubBreadcrumb(HTTP_BREADCRUMB).data).toEqual({
      method: 'GET',
      status_code: 200,
      url: 'https://api.example.org/billers/[Filtered]/due',
    });
  });

  it.each(['console', 'touch'])('drops the %s category', category => {
    expect(scrubBreadcrumb({ category, message: '9' })).toBeNull();
  });
});
