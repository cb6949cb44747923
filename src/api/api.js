import { createApi } from '@reduxjs/toolkit/query/react';

import { sendMoneyCall } from './moneyTransport';
import { sendAuthenticatedRequest, sendRequest } from './transport';

/** The cached data that any money operation makes stale. */
export const MONEY_TAGS = ['Home', 'Movements'];

/**
 * Each domain injects its endpoints. A query returns an axios request, with
 * `isAnonymous: true` if it needs no session.
 */
export const api = createApi({
  baseQuery: ({ isAnonymous, isMoneyCall, ...request }, { dispatch }) => {
    if (isMoneyCall) {
      return dispatch(sendMoneyCall(request));
    }
    return dispatch(
      isAnonymous ? sendRequest(request) : sendAuthenticatedRequest(request),
    );
  },
  tagTypes: MONEY_TAGS,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

export const createAnonymousPost = url => data => ({
  method: 'POST',
  url,
  data,
  isAnonymous: true,
});

/** The `transformResponse` of a call that e-mails a verification code. */
export const toCodeDelivery = (delivery, { serverTimeMs }) => ({
  ...delivery,
  requestedAtMs: serverTimeMs,
});

/** The request of a money call, from the argument that useMoneyRequest passes. */
export const createMoneyCall = (url, { idempotencyKey, ...data }) => ({
  method: 'POST',
  url,
  headers: { 'Idempotency-Key': idempotencyKey },
  isMoneyCall: true,
  data,
});

/** An `onQueryStarted` callback that runs `handler(data, lifecycleApi)` on success. */
export const createSuccessHandler = handler => (_argument, lifecycleApi) =>
  lifecycleApi.queryFulfilled.then(
    ({ data, meta }) => handler(data, { ...lifecycleApi, meta }),
    () => {},
  );
