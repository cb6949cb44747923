import { formatMoney } from './money';

/** The icon, tone and filter category of each movement type. */
export const MOVEMENT_TYPES = {
  benefit: { icon: 'download', tone: 'success', category: 'benefits' },
  storeWithdrawal: {
    icon: 'dollar-sign',
    tone: 'teal',
    category: 'withdrawals',
  },
  atmWithdrawal: { icon: 'monitor', tone: 'teal', category: 'withdrawals' },
  branchWithdrawal: { icon: 'home', tone: 'teal', category: 'withdrawals' },
  storePayment: { icon: 'shopping-bag', tone: 'navy', category: 'payments' },
  giftCard: { icon: 'gift', tone: 'error', category: 'payments' },
  cardPurchase: { icon: 'credit-card', tone: 'navy', category: 'payments' },
  refund: { icon: 'rotate-ccw', tone: 'success', category: 'payments' },
  billPayment: { icon: 'zap', tone: 'pending', category: 'services' },
  transferOut: { icon: 'send', tone: 'navy', category: 'transfers' },
  transferIn: {
    icon: 'arrow-down-left',
    tone: 'success',
    category: 'transfers',
  },
};

/** A failed movement moved no money, so its amount has no sign. */
export const formatMovementAmount = ({ amountCents, direction, status }) => {
  if (status === 'failed') {
    return formatMoney(amountCents);
  }
  return `${direction === 'in' ? '+' : '−'}${formatMoney(amountCents)}`;
};

export const getMovementAmountColor = ({ direction, status }) => {
  if (status === 'failed') {
    return 'textSecondary';
  }
  return direction === 'in' ? 'success' : 'text';
};

/** The key under `movement.status`; an unused code is not called a failure. */
export const getMovementStatusKey = ({ status, failureReason }) =>
  ['expired', 'cancelled'].includes(failureReason) ? failureReason : status;

/** The icon and tone of each status key. */
export const MOVEMENT_STATUSES = {
  completed: { icon: 'check', tone: 'success' },
  pending: { icon: 'clock', tone: 'pending' },
  failed: { icon: 'x', tone: 'error' },
  reversed: { icon: 'rotate-ccw', tone: 'navy' },
  expired: { icon: 'clock', tone: 'neutral' },
  cancelled: { icon: 'x', tone: 'neutral' },
};
