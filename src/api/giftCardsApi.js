import { api, createMoneyCall } from './api';
import { createPagedQuery } from './paging';

// The reveal of a code is absent on purpose: usePinRequest keeps it out of the store.
export const giftCardsApi = api.injectEndpoints({
  endpoints: build => ({
    getGiftCardBrands: build.query({
      query: () => ({ url: '/giftcards/brands' }),
      transformResponse: ({ items }) => items,
      // A purchase, or its refusal, can show that a denomination has sold out.
      providesTags: ['Movements'],
    }),
    buyGiftCard: build.mutation({
      query: call => createMoneyCall('/giftcards', call),
    }),
    getGiftCards: build.infiniteQuery(createPagedQuery('/giftcards')),
    getGiftCard: build.query({
      query: giftCardId => ({ url: `/giftcards/${giftCardId}` }),
    }),
  }),
});

export const {
  useGetGiftCardBrandsQuery,
  useGetGiftCardQuery,
  useGetGiftCardsInfiniteQuery,
} = giftCardsApi;
