import { api } from './api';

export const authApi = api.injectEndpoints({
  endpoints: build => ({
    login: build.mutation({
      query: data => ({
        method: 'POST',
        url: '/login',
        data,
        isAnonymous: true,
      }),
    }),
    logout: build.mutation({
      query: data => ({
        method: 'POST',
        url: '/logout',
        data,
        isAnonymous: true,
      }),
    }),
    setPin: build.mutation({
      query: data => ({ method: 'PUT', url: '/me/pin', data }),
    }),
  }),
});
