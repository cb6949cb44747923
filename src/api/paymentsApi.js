import { api, createMoneyCall } from './api';
import { cacheToken } from './withdrawalsApi';

export const paymentsApi = api.injectEndpoints({
  endpoints: build => ({
    payStoreQr: build.mutation({
      query: call => createMoneyCall('/payments', call),
    }),
    createPaymentCode: build.mutation({
      query: call => createMoneyCall('/payments/codes', call),
      onQueryStarted: cacheToken,
    }),
  }),
});
