import { tokenReceived } from '../store/offlineCacheSlice';
import { api, createMoneyCall, createSuccessHandler, MONEY_TAGS } from './api';
import { movementsApi } from './movementsApi';

// The code is cached at once: the signal may be gone by the next request.
export const cacheToken = createSuccessHandler((token, { dispatch }) => {
  // An ATM order has no code for the holder to show.
  if (token.channel !== 'atm') {
    dispatch(tokenReceived(token));
  }
});

// For the same reason, the receipt of a cancellation does not await a refetch.
const cacheCancellation = createSuccessHandler((token, { dispatch }) => {
  dispatch(
    movementsApi.util.updateQueryData(
      'getMovement',
      token.movementId,
      movement => {
        movement.status = 'failed';
        movement.failureReason = token.status;
      },
    ),
  );
  dispatch(tokenReceived(token));
});

export const withdrawalsApi = api.injectEndpoints({
  endpoints: build => ({
    getChains: build.query({
      query: () => ({ url: '/chains' }),
      transformResponse: ({ items }) => items,
    }),
    createWithdrawal: build.mutation({
      query: call => createMoneyCall('/withdrawals', call),
      onQueryStarted: cacheToken,
    }),
    cancelWithdrawal: build.mutation({
      query: tokenId => ({
        method: 'POST',
        url: `/withdrawals/${tokenId}/cancel`,
      }),
      invalidatesTags: MONEY_TAGS,
      onQueryStarted: cacheCancellation,
    }),
  }),
});

export const { useCancelWithdrawalMutation, useGetChainsQuery } =
  withdrawalsApi;
