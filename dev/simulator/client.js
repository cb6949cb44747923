/** A refusal of the API, with its reason code and details. */
class ApiError extends Error {
  constructor(status, { code, message, details }) {
    super(`${status} ${code}: ${message}`);
    this.code = code;
    this.details = details;
  }
}

/** Calls the simulator's routes and the partner API, for the panel and for Playwright. */
export const createSimulatorClient = apiUrl => {
  const sendRequest = async (method, path, body, headers) => {
    const response = await fetch(`${apiUrl}${path}`, {
      method,
      // Without the simulated phone's cookie, these calls work in airplane mode.
      credentials: 'omit',
      headers: { 'Content-Type': 'application/json', ...headers },
      body: body && JSON.stringify(body),
    });
    if (response.status === 204) {
      return undefined;
    }
    if (!response.headers.get('Content-Type')?.includes('json')) {
      throw new Error(`${method} ${path} returned status ${response.status}.`);
    }
    const result = await response.json();
    if (!response.ok) {
      throw new ApiError(response.status, result);
    }
    return result;
  };
  const getResource = path => sendRequest('GET', `/simulator${path}`);
  const postResource = (path, body) =>
    sendRequest('POST', `/simulator${path}`, body);
  const postAsPartner = (partner, path, body) =>
    sendRequest('POST', `/partner${path}`, body, {
      Authorization: `Bearer ${partner.apiKey}`,
      'Idempotency-Key': crypto.randomUUID(),
    });

  return {
    getAsPartner: (partner, path) =>
      sendRequest('GET', `/partner${path}`, undefined, {
        Authorization: `Bearer ${partner.apiKey}`,
      }),
    postAsPartner,
    getSamples: () => getResource('/samples'),
    getClock: () => getResource('/clock'),
    advanceClock: seconds => postResource('/clock/advance', { seconds }),
    listMessages: async () => (await getResource('/mailbox')).items,
    createRosterEntry: entry => postResource('/roster-entries', entry),
    createHolder: holder => postResource('/holders', holder),
    freezeAccount: curp => postResource(`/holders/${curp}/freeze`),
    unfreezeAccount: curp => postResource(`/holders/${curp}/unfreeze`),
    createDeposit: deposit => postResource('/deposits', deposit),
    sendFromNeighbor: transfer => postResource('/neighbor-transfers', transfer),
    getSupportQueue: () => getResource('/support/queue'),
    resolveCase: (folio, answer) =>
      postResource(`/support/cases/${folio}/resolve`, answer),
    eraseAccount: folio => postResource(`/support/deletions/${folio}/erase`),
    setBill: bill => postResource('/biller-gateway/bills', bill),
    issueVerificationCode: async curp =>
      (await postResource('/verification-codes', { curp })).verificationCode,
    authorizeCardPurchase: (processor, purchase) =>
      postAsPartner(processor, '/card/authorizations', purchase),
    /** @param {'capture' | 'reverse' | 'refund'} action */
    settleCardPurchase: (processor, authorizationId, action, amountCents) =>
      postAsPartner(
        processor,
        `/card/authorizations/${authorizationId}/${action}`,
        { amountCents },
      ),
    redeemWithdrawal: (partner, redemption) =>
      postAsPartner(partner, '/withdrawals/redeem', redemption),
  };
};
