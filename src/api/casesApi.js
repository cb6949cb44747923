import { api } from './api';

export const casesApi = api
  .enhanceEndpoints({ addTagTypes: ['Cases'] })
  .injectEndpoints({
    endpoints: build => ({
      getCases: build.query({
        query: () => ({ url: '/cases' }),
        transformResponse: ({ items }) => items,
        providesTags: ['Cases'],
      }),
      getCase: build.query({
        query: caseId => ({ url: `/cases/${caseId}` }),
      }),
      openCase: build.mutation({
        query: data => ({ method: 'POST', url: '/cases', data }),
        invalidatesTags: ['Cases'],
      }),
    }),
  });

export const { useGetCaseQuery, useGetCasesQuery, useOpenCaseMutation } =
  casesApi;
