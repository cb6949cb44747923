import { api } from './api';
import { createPagedQuery } from './paging';

const casesApi = api
  .enhanceEndpoints({ addTagTypes: ['Cases'] })
  .injectEndpoints({
    endpoints: build => ({
      getCases: build.infiniteQuery({
        ...createPagedQuery('/cases'),
        providesTags: ['Cases'],
      }),
      findOpenCase: build.query({
        query: movementId => ({ url: '/cases', params: { movementId } }),
        transformResponse: ({ items }) =>
          items.find(({ status }) => status === 'open') ?? null,
        // A cached answer would be shown before the refetch starts.
        keepUnusedDataFor: 0,
      }),
      getCase: build.query({
        query: caseId => ({ url: `/cases/${caseId}` }),
        // A cached case would show as open after the list shows it resolved.
        keepUnusedDataFor: 0,
      }),
      openCase: build.mutation({
        query: data => ({ method: 'POST', url: '/cases', data }),
        invalidatesTags: ['Cases'],
      }),
    }),
  });

export const {
  useFindOpenCaseQuery,
  useGetCaseQuery,
  useGetCasesInfiniteQuery,
  useOpenCaseMutation,
} = casesApi;
