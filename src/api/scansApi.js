import { api } from './api';

const scansApi = api.injectEndpoints({
  endpoints: build => ({
    resolveScan: build.mutation({
      query: payload => ({ method: 'POST', url: '/scans', data: { payload } }),
    }),
  }),
});

export const { useResolveScanMutation } = scansApi;
