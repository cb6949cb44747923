import { api } from './api';

const createAnonymousPost = url => data => ({
  method: 'POST',
  url,
  data,
  isAnonymous: true,
});

export const registrationApi = api.injectEndpoints({
  endpoints: build => ({
    checkCurp: build.mutation({
      query: createAnonymousPost('/register/check'),
      transformResponse: (delivery, { serverTimeMs }) => ({
        ...delivery,
        requestedAtMs: serverTimeMs,
      }),
    }),
    verifyCurp: build.mutation({
      query: createAnonymousPost('/register/verify'),
    }),
    register: build.mutation({ query: createAnonymousPost('/register') }),
  }),
});
