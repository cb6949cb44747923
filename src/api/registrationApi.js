import { api, createAnonymousPost, toCodeDelivery } from './api';

export const registrationApi = api.injectEndpoints({
  endpoints: build => ({
    checkCurp: build.mutation({
      query: createAnonymousPost('/register/check'),
      transformResponse: toCodeDelivery,
    }),
    verifyCurp: build.mutation({
      query: createAnonymousPost('/register/verify'),
    }),
    register: build.mutation({ query: createAnonymousPost('/register') }),
  }),
});
