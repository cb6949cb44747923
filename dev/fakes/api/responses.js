import * as samples from './samples';

export const createSuccess = body => ({ status: body ? 200 : 204, body });

export const createRefusal = (status, code, details = {}) => ({
  status,
  body: { code, message: `Canned ${code} refusal`, details },
});

/** The default response of each operation, by its method and OpenAPI path. */
export const DEFAULT_RESPONSES = {
  'GET /health': createSuccess({ status: 'ok' }),
  'POST /login': createSuccess({
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
    user: samples.user,
  }),
  'POST /refresh': createSuccess({
    accessToken: 'access-2',
    user: samples.user,
  }),
  'POST /logout': createSuccess(),
  'PUT /me/pin': createSuccess(),
  'PUT /me/device': createSuccess(),
  'GET /notifications': createSuccess({ items: [], nextCursor: null }),
  'PUT /me/language': createSuccess(),
  'GET /home': createSuccess(samples.home),
  'GET /chains': createSuccess({ items: [samples.chain] }),
  'GET /movements': createSuccess({
    items: [samples.benefitMovement],
    nextCursor: null,
  }),
  'GET /movements/summary': createSuccess({
    inCents: 300000,
    outCents: 0,
    centsByType: { benefit: 300000 },
  }),
  'GET /movements/{movement_id}': createSuccess(samples.benefitMovement),
  'POST /deposits/{deposit_id}/collect': createSuccess(samples.benefitMovement),
  'POST /withdrawals': createSuccess(samples.token),
  'GET /requests/{idempotencyKey}': createRefusal(404, 'request_not_found'),
  'POST /requests/{idempotencyKey}/cancel': createSuccess({
    status: 'cancelled',
    movementId: null,
    error: null,
  }),
};

export const REFUSALS = {
  invalidToken: createRefusal(401, 'invalid_token'),
  sessionEnded: createRefusal(401, 'session_ended'),
  invalidPin: createRefusal(403, 'invalid_pin', { attemptsLeft: 4 }),
  alreadyCollected: createRefusal(409, 'deposit_already_collected'),
  insufficientFunds: createRefusal(422, 'insufficient_funds', {
    availableCents: 10000,
  }),
  internalError: createRefusal(500, 'internal_error'),
  serverBusy: createRefusal(503, 'server_busy'),
};
