import { api, createSuccessHandler } from './api';

// POST /card/reveal is absent on purpose: usePinRequest keeps it out of the store.
const cardApi = api.injectEndpoints({
  endpoints: build => ({
    getCard: build.query({ query: () => ({ url: '/card' }) }),
    setCardLocked: build.mutation({
      query: locked => ({ method: 'PATCH', url: '/card', data: { locked } }),
      onQueryStarted: createSuccessHandler((card, { dispatch }) =>
        dispatch(cardApi.util.upsertQueryData('getCard', undefined, card)),
      ),
    }),
  }),
});

export const { useGetCardQuery, useSetCardLockedMutation } = cardApi;
