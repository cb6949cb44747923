import { api, createAnonymousPost, toCodeDelivery } from './api';

export const authApi = api
  .enhanceEndpoints({ addTagTypes: ['Phones'] })
  .injectEndpoints({
    endpoints: build => ({
      login: build.mutation({ query: createAnonymousPost('/login') }),
      logout: build.mutation({
        query: data => ({
          ...createAnonymousPost('/logout')(data),
          isDeferrable: true,
        }),
      }),
      setPin: build.mutation({
        query: data => ({ method: 'PUT', url: '/me/pin', data }),
      }),
      changePassword: build.mutation({
        query: data => ({ method: 'PUT', url: '/me/password', data }),
        invalidatesTags: ['Phones'],
      }),
      setLanguage: build.mutation({
        query: data => ({ method: 'PUT', url: '/me/language', data }),
      }),
      requestEmailChange: build.mutation({
        query: data => ({ method: 'POST', url: '/me/email', data }),
        transformResponse: toCodeDelivery,
      }),
      confirmEmailChange: build.mutation({
        query: data => ({ method: 'POST', url: '/me/email/verify', data }),
      }),
      listPhones: build.query({
        query: () => ({ url: '/me/sessions' }),
        providesTags: ['Phones'],
      }),
      endSession: build.mutation({
        query: id => ({ method: 'DELETE', url: `/me/sessions/${id}` }),
        invalidatesTags: ['Phones'],
      }),
      requestRecoveryCode: build.mutation({
        query: createAnonymousPost('/recovery/check'),
        transformResponse: toCodeDelivery,
      }),
      verifyRecoveryCode: build.mutation({
        query: createAnonymousPost('/recovery/verify'),
      }),
      recoverAccount: build.mutation({
        query: createAnonymousPost('/recovery'),
      }),
    }),
  });

export const {
  useEndSessionMutation,
  useListPhonesQuery,
  useSetLanguageMutation,
} = authApi;
