import { userUpdated } from '../store/sessionSlice';
import { api, createSuccessHandler } from './api';

const deletionApi = api.injectEndpoints({
  endpoints: build => ({
    getDeletion: build.query({
      query: () => ({ url: '/me/deletion' }),
      providesTags: ['Home'],
      // A stale overview must not describe the next request.
      keepUnusedDataFor: 0,
      // Catches up after a lost response, or a cancellation on another phone.
      onQueryStarted: createSuccessHandler(({ request }, { dispatch }) =>
        dispatch(
          userUpdated({ status: request ? 'deletionRequested' : 'active' }),
        ),
      ),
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
