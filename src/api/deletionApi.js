import { userUpdated } from '../store/sessionSlice';
import { api, createSuccessHandler } from './api';

export const deletionApi = api.injectEndpoints({
  endpoints: build => ({
    getDeletion: build.query({
      query: () => ({ url: '/me/deletion' }),
      providesTags: ['Home'],
      // A stale overview must not describe the next request.
      keepUnusedDataFor: 0,
      // Finds a request whose response was lost.
      onQueryStarted: createSuccessHandler(({ request }, { dispatch }) => {
        if (request) {
          dispatch(userUpdated({ status: 'deletionRequested' }));
        }
      }),
    }),
    cancelDeletion: build.mutation({
      query: () => ({ method: 'POST', url: '/me/deletion/cancel' }),
      onQueryStarted: createSuccessHandler((_data, { dispatch }) =>
        dispatch(userUpdated({ status: 'active' })),
      ),
    }),
  }),
});

export const { useCancelDeletionMutation, useGetDeletionQuery } = deletionApi;
