const getStorageKey = userId => `moneyRequest.${userId}`;

export const readUnresolvedRequest = (storage, userId) =>
  storage.cache.read(getStorageKey(userId));

export const writeUnresolvedRequest = (storage, userId, request) =>
  storage.cache.write(getStorageKey(userId), request);

/** If this write fails, the next start shows the request's outcome again. */
export const eraseUnresolvedRequest = (storage, userId) =>
  writeUnresolvedRequest(storage, userId, null).catch(() => {});
