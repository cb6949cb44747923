import { selectClockOffsetMs } from './connectionSlice';
import { selectPushState } from './notificationsSlice';
import {
  selectActiveTokens,
  selectCachedHome,
  selectCachedMovementPage,
} from './offlineCacheSlice';
import { selectCredentials, signedIn } from './sessionSlice';

const selectStoredTokens = state =>
  selectActiveTokens(state).length > 0 ? selectActiveTokens(state) : null;

// These keys and their values are a stored format: see docs/app.md.
const PERSISTED_ITEMS = [
  { key: 'preferences', area: 'cache', select: state => state.preferences },
  { key: 'clockOffsetMs', area: 'cache', select: selectClockOffsetMs },
  { key: 'credentials', area: 'secure', select: selectCredentials },
  { key: 'activeTokens', area: 'secure', select: selectStoredTokens },
  { key: 'home', area: 'cache', select: selectCachedHome },
  { key: 'push', area: 'cache', select: selectPushState },
  { key: 'movementPage', area: 'cache', select: selectCachedMovementPage },
];

/** @returns {Promise<Record<string, unknown>>} Each item by key; null if absent. */
export const readPersistedItems = async storage => {
  const entries = await Promise.all(
    PERSISTED_ITEMS.map(async ({ key, area }) => [
      key,
      await storage[area].read(key),
    ]),
  );
  return Object.fromEntries(entries);
};

/** Writes each item that an action changes; sign-out therefore erases them. */
export const createPersistenceMiddleware =
  storage =>
  ({ getState }) =>
  next =>
  action => {
    const previousState = getState();
    const result = next(action);
    for (const { key, area, select } of PERSISTED_ITEMS) {
      const value = select(getState());
      // After a failed keychain read, it may still hold the previous holder's items.
      const isOverwriteNeeded = area === 'secure' && signedIn.match(action);
      if (isOverwriteNeeded || value !== select(previousState)) {
        // These are copies of server data: a full disk must not stop the app.
        storage[area].write(key, value).catch(() => {});
      }
    }
    return result;
  };
