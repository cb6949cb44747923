import { api, createMoneyCall } from './api';

export const depositsApi = api.injectEndpoints({
  endpoints: build => ({
    getDeposits: build.query({
      query: () => ({ url: '/deposits' }),
      transformResponse: ({ items }) => items,
      providesTags: ['Home'],
    }),
    collectDeposit: build.mutation({
      query: ({ depositId, ...call }) =>
        createMoneyCall(`/deposits/${depositId}/collect`, call),
    }),
  }),
});

export const { useGetDepositsQuery } = depositsApi;
