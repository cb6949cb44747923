import { inboxStatusReceived } from '../store/notificationsSlice';
import { api, createSuccessHandler } from './api';
import { createPagedQuery } from './paging';

export const notificationsApi = api
  .enhanceEndpoints({ addTagTypes: ['Notifications'] })
  .injectEndpoints({
    endpoints: build => ({
      getNotifications: build.infiniteQuery({
        ...createPagedQuery('/notifications'),
        providesTags: ['Notifications'],
      }),
      pollNotifications: build.mutation({
        query: after => ({ url: '/notifications', params: { after } }),
      }),
      markNotificationsRead: build.mutation({
        query: sequence => ({
          method: 'PUT',
          url: '/notifications/read-marker',
          data: { sequence },
        }),
        onQueryStarted: createSuccessHandler((status, { dispatch }) =>
          dispatch(inboxStatusReceived(status)),
        ),
      }),
      registerDevice: build.mutation({
        query: data => ({ method: 'PUT', url: '/me/device', data }),
      }),
    }),
  });

export const {
  useGetNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} = notificationsApi;
