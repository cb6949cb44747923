import { api, createMoneyCall } from './api';

export const depositsApi = api.injectEndpoints({
  endpoints: build => ({
    collectDeposit: build.mutation({
      query: ({ depositId, ...call }) =>
        createMoneyCall(`/deposits/${depositId}/collect`, call),
    }),
  }),
});
