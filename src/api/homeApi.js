import { homeReceived } from '../store/offlineCacheSlice';
import { userUpdated } from '../store/sessionSlice';
import { api, createSuccessHandler } from './api';

export const homeApi = api.injectEndpoints({
  endpoints: build => ({
    getHome: build.query({
      query: () => ({ url: '/home' }),
      providesTags: ['Home'],
      onQueryStarted: createSuccessHandler(
        ({ user, ...home }, { dispatch, meta }) => {
          dispatch(userUpdated(user));
          dispatch(homeReceived({ ...home, fetchedAt: meta.serverTimeMs }));
        },
      ),
    }),
  }),
});

export const { useGetHomeQuery } = homeApi;
