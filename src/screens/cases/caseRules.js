export const MAX_NOTE_LENGTH = 500;

/** The icon and tone of each case status. */
export const CASE_STATUSES = {
  open: { icon: 'clock', tone: 'pending' },
  refunded: { icon: 'rotate-ccw', tone: 'success' },
  closed: { icon: 'message-circle', tone: 'navy' },
};

const PURCHASE_REASONS = ['notDelivered', 'wrongAmount', 'duplicateCharge'];
const DEBIT_REASONS_BY_CATEGORY = {
  withdrawals: ['cashNotReceived', 'wrongAmount'],
  transfers: ['notDelivered'],
};

/** The reasons that make sense for a movement of this direction and filter category. */
export const listReasons = (direction, category) =>
  direction === 'in'
    ? ['wrongAmount', 'notRecognized', 'other']
    : [
        ...(DEBIT_REASONS_BY_CATEGORY[category] ?? PURCHASE_REASONS),
        'notRecognized',
        'scam',
        'other',
      ];

/** The reasons that suggest that someone else can use the account. */
export const FRAUD_REASONS = ['notRecognized', 'scam'];

export const getReasonErrorKey = reason =>
  reason ? undefined : 'cases.form.reasonRequired';

export const getNoteErrorKey = (note, { reason }) =>
  reason === 'other' && !note?.trim() ? 'cases.form.noteRequired' : undefined;
