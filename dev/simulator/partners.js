export const ATM_LOCATION = 'Plaza del Sol';

export const findPartner = (samples, type) =>
  samples.partners.find(partner => partner.type === type);

export const createAtm = (client, partner) => {
  const postToSession = (action, { id }, body) =>
    client.postAsPartner(partner, `/atm/sessions/${id}/${action}`, body);

  return {
    openSession: () =>
      client.postAsPartner(partner, '/atm/sessions', {
        location: ATM_LOCATION,
      }),
    getSession: ({ id }) => client.getAsPartner(partner, `/atm/sessions/${id}`),
    takeOrder: session => postToSession('take', session),
    reportDispense: (session, dispensedCents) =>
      postToSession('report', session, { dispensedCents }),
  };
};

/** An omitted `amountCents` means a static code, the code's amount, or a full refund. */
export const createTill = (client, chain) => ({
  createQr: amountCents =>
    client.postAsPartner(chain, '/qr-codes', {
      amountCents,
      location: 'Zapopan Centro',
    }),
  getQr: ({ id }) => client.getAsPartner(chain, `/qr-codes/${id}`),
  cancelQr: ({ id }) => client.postAsPartner(chain, `/qr-codes/${id}/cancel`),
  redeemPaymentCode: (code, amountCents) =>
    client.postAsPartner(chain, '/payments/redeem', { code, amountCents }),
  refundPayment: ({ id }, amountCents) =>
    client.postAsPartner(chain, `/payments/${id}/refunds`, { amountCents }),
});
