export const SAMPLE_TIME = '2027-01-11T15:32:00Z';
export const SAMPLE_PIN = '482915';

export const user = {
  id: 'user-1',
  curp: 'MECR560412MJCNRS09',
  fullName: 'Rosa Méndez Cruz',
  givenName: 'Rosa',
  birthDate: '1956-04-12',
  email: 'rosa@example.com',
  verifiedEmail: 'rosa@example.com',
  username: 'rosa4821',
  status: 'active',
  hasPin: true,
  alias: 'Rosa M. · 4821',
  radarVisible: false,
  createdAt: '2026-07-01T16:00:00Z',
};

export const deposit = {
  id: 'deposit-1',
  program: 'Pensión',
  period: 'ene–feb 2027',
  amountCents: 300000,
  status: 'available',
  availableAt: '2027-01-04T06:00:00Z',
  expiresAt: null,
};

export const benefitMovement = {
  id: 'movement-1',
  type: 'benefit',
  direction: 'in',
  amountCents: 300000,
  feeCents: 0,
  counterparty: 'Pensión ene–feb 2027',
  folio: '7K4M-92QD-81',
  status: 'completed',
  failureReason: null,
  createdAt: SAMPLE_TIME,
};

export const withdrawalMovement = {
  ...benefitMovement,
  id: 'movement-2',
  type: 'storeWithdrawal',
  direction: 'out',
  amountCents: 50000,
  counterparty: 'Tiendita Express',
  folio: '3H8T-10ZC-44',
  status: 'pending',
};

export const chain = {
  id: 'chain-1',
  name: 'Tiendita Express',
  minPurchaseCents: 5000,
  maxWithdrawCents: 100000,
};

export const token = {
  id: withdrawalMovement.id,
  channel: 'store',
  merchantChain: chain.name,
  minPurchaseCents: chain.minPurchaseCents,
  amountCents: withdrawalMovement.amountCents,
  code: '482019375526',
  expiresAt: '2027-01-11T15:42:00Z',
  status: 'issued',
  movementId: withdrawalMovement.id,
};

export const home = {
  user,
  account: { status: 'active', recoveryLimit: null },
  balance: { balanceCents: 184850, availableCents: 184850, currency: 'MXN' },
  deposits: [deposit],
  nextDeposit: null,
  activeTokens: [],
  inbox: { lastSequence: 0, unreadCount: 0 },
  movements: [],
};
