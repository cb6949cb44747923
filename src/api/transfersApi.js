import { userUpdated } from '../store/sessionSlice';
import { api, createMoneyCall, createSuccessHandler } from './api';

export const transfersApi = api.injectEndpoints({
  endpoints: build => ({
    setRadarVisibility: build.mutation({
      query: radarVisible => ({
        method: 'PATCH',
        url: '/me',
        data: { radarVisible },
      }),
      onQueryStarted: createSuccessHandler((user, { dispatch }) =>
        dispatch(userUpdated(user)),
      ),
    }),
    storePresence: build.mutation({
      query: data => ({ method: 'PUT', url: '/radar/presence', data }),
    }),
    // A mutation, because a list of who is nearby must not come from a cache.
    findNearbyHolders: build.mutation({
      query: () => ({ url: '/radar/nearby' }),
    }),
    getReceiveCode: build.query({
      query: () => ({ url: '/me/receive-code' }),
    }),
    getTransferLimits: build.query({
      query: () => ({ url: '/transfers/limits' }),
      providesTags: ['Movements'],
    }),
    createTransfer: build.mutation({
      query: call => createMoneyCall('/transfers', call),
    }),
  }),
});

export const {
  useGetReceiveCodeQuery,
  useGetTransferLimitsQuery,
  useSetRadarVisibilityMutation,
} = transfersApi;
