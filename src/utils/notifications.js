import { MOVEMENT_TYPES } from './movements';

const SECURITY_APPEARANCE = { icon: 'shield', tone: 'violet' };
const APPEARANCES = {
  cardDeclined: { icon: 'credit-card', tone: 'error' },
  billDeclined: { icon: 'file-text', tone: 'error' },
  depositAvailable: { icon: 'download', tone: 'success' },
  disputeResolved: { icon: 'message-circle', tone: 'navy' },
};
// The variant of a message for each reason that has its own sentence.
const REASON_CONTEXTS = {
  account_frozen: 'frozen',
  card_locked: 'locked',
  insufficient_funds: 'funds',
  invalid_cvv: 'details',
  invalid_expiry: 'details',
  refunded: 'refunded',
};

/** The icon and tone of a notification. */
export const getNotificationAppearance = ({ type, values }) =>
  APPEARANCES[type] ??
  MOVEMENT_TYPES[values.movementType] ??
  SECURITY_APPEARANCE;

/**
 * Words a notification in the holder's language. A type that only a newer
 * server knows gets a general sentence.
 *
 * @returns {{title: string, body: string}}
 */
export const getNotificationText = ({ type, values }, t) => {
  const translatePart = part =>
    t(
      [`notifications.types.${type}.${part}`, `notifications.unknown.${part}`],
      {
        context: REASON_CONTEXTS[values.reason] ?? values.movementType,
        replace: values,
      },
    );
  return { title: translatePart('title'), body: translatePart('body') };
};

const ROUTES = {
  cardDeclined: ['Tabs', { screen: 'Card' }, { pop: true }],
  depositAvailable: ['Tabs', { screen: 'Home' }, { pop: true }],
  disputeResolved: ['Cases'],
};
const SECURITY_ROUTE = ['Tabs', { screen: 'Profile' }, { pop: true }];

/** The arguments of `navigate` for what a notification is about. */
export const getNotificationDestination = ({ type, values: { movementId } }) =>
  movementId ? ['Movement', { movementId }] : (ROUTES[type] ?? SECURITY_ROUTE);
