import { api, createMoneyCall } from './api';

const SAVED_TAGS = ['SavedReferences'];

export const billsApi = api
  .enhanceEndpoints({ addTagTypes: SAVED_TAGS })
  .injectEndpoints({
    endpoints: build => ({
      getBillers: build.query({ query: () => ({ url: '/billers' }) }),
      getAmountDue: build.query({
        query: ({ billerId, reference }) => ({
          url: `/billers/${billerId}/due`,
          params: { ref: reference },
        }),
        // A refused payment reloads the quote, which shows what has changed.
        providesTags: ['Movements'],
      }),
      payBill: build.mutation({
        query: call => createMoneyCall('/bills/pay', call),
      }),
      getSavedReferences: build.query({
        query: () => ({ url: '/saved-references' }),
        transformResponse: ({ items }) => items,
        providesTags: SAVED_TAGS,
      }),
      saveReference: build.mutation({
        query: ({ id, billerId, reference, alias }) =>
          id
            ? {
                method: 'PATCH',
                url: `/saved-references/${id}`,
                data: { alias },
              }
            : {
                method: 'POST',
                url: '/saved-references',
                data: { billerId, reference, alias },
              },
        invalidatesTags: SAVED_TAGS,
      }),
      deleteSavedReference: build.mutation({
        query: id => ({ method: 'DELETE', url: `/saved-references/${id}` }),
        invalidatesTags: SAVED_TAGS,
      }),
    }),
  });

export const {
  useDeleteSavedReferenceMutation,
  useGetAmountDueQuery,
  useGetBillersQuery,
  useGetSavedReferencesQuery,
  useLazyGetAmountDueQuery,
  useSaveReferenceMutation,
} = billsApi;
