const FILTERED = '[Filtered]';

const SECRET_PATTERNS = [
  // A password may contain spaces, so a secret's label hides the rest of its line.
  /(authorization|code|contraseña|curp|cvv|nip|note|pan|password|pin|token)["']?\s*[:=].*/gi,
  // Every card number, CVV, PIN, code, CURP and password has a digit.
  /\S*[\d@]\S*/g,
  // A token or a gift code may have none.
  /[\w-]{32,}|\b[A-Z]{4,}(-[A-Z]{4,})+\b/g,
];

const HTTP_CATEGORIES = ['fetch', 'http', 'xhr'];
const CONTEXT_NAMES = ['device', 'os', 'react_native_context', 'trace'];
const EVENT_FIELD_NAMES = [
  'debug_meta',
  'dist',
  'environment',
  'event_id',
  'level',
  'platform',
  'release',
  'sdk',
  'sdkProcessingMetadata',
  'timestamp',
];

const pickFields = (object = {}, fieldNames) =>
  Object.fromEntries(
    Object.entries(object).filter(([name]) => fieldNames.includes(name)),
  );

const scrubText = text =>
  text &&
  SECRET_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, FILTERED),
    text,
  );

const scrubUrl = url =>
  url
    ?.replace(/[?#].*/, '')
    .split('/')
    .map(scrubText)
    .join('/');

const scrubException = ({ type, value, mechanism, stacktrace }) => ({
  type,
  value: scrubText(value),
  mechanism,
  stacktrace,
});

/** Returns null for every category that can hold a holder's input, such as console and touch. */
export const scrubBreadcrumb = breadcrumb => {
  const { category, data } = breadcrumb;
  if (!HTTP_CATEGORIES.includes(category)) {
    return null;
  }
  return {
    ...pickFields(breadcrumb, ['category', 'level', 'timestamp', 'type']),
    data: {
      ...pickFields(data, ['method', 'status_code']),
      url: scrubUrl(data?.url),
    },
  };
};

/** Copies only known fields, so `extra`, `request`, `user` and any new one are dropped. */
export const scrubEvent = event => ({
  ...pickFields(event, EVENT_FIELD_NAMES),
  breadcrumbs: event.breadcrumbs?.map(scrubBreadcrumb).filter(Boolean),
  contexts: pickFields(event.contexts, CONTEXT_NAMES),
  exception: event.exception && {
    values: event.exception.values.map(scrubException),
  },
  message: scrubText(event.message),
});
