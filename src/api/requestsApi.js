import { api } from './api';

// Both are mutations so that an outcome is never answered from the cache.
export const requestsApi = api.injectEndpoints({
  endpoints: build => ({
    getRequestOutcome: build.mutation({
      query: idempotencyKey => ({ url: `/requests/${idempotencyKey}` }),
    }),
    cancelRequest: build.mutation({
      query: idempotencyKey => ({
        method: 'POST',
        url: `/requests/${idempotencyKey}/cancel`,
      }),
    }),
  }),
});
