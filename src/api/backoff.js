import {
  apiRecovered,
  apiSaturated,
  selectRetryAtMs,
} from '../store/connectionSlice';

const DEFAULT_RETRY_AFTER_SECONDS = 5;
const MAX_RETRY_AFTER_SECONDS = 60;
// Phones that were refused together must not all return together.
const MAX_JITTER_RATIO = 0.5;
const MAX_BACKOFF_MS = MAX_RETRY_AFTER_SECONDS * 1000 * (1 + MAX_JITTER_RATIO);

/** The time left before the next request may be sent; 0 if none. */
export const getBackoffMs = state => {
  const remainingMs = (selectRetryAtMs(state) ?? 0) - Date.now();
  // More than the maximum means that the clock was set back.
  return remainingMs > MAX_BACKOFF_MS ? 0 : Math.max(remainingMs, 0);
};

/** Starts a backoff on a 503 response, and ends an elapsed one on any other. */
export const updateBackoff = response => (dispatch, getState) => {
  if (response.status === 503) {
    const seconds = Math.min(
      Number(response.headers['retry-after']) || DEFAULT_RETRY_AFTER_SECONDS,
      MAX_RETRY_AFTER_SECONDS,
    );
    const delayMs = seconds * 1000 * (1 + Math.random() * MAX_JITTER_RATIO);
    dispatch(apiSaturated(Date.now() + delayMs));
  } else if (selectRetryAtMs(getState()) && !getBackoffMs(getState())) {
    dispatch(apiRecovered());
  }
};
