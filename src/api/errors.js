/**
 * @typedef {object} ApiError
 * @property {string} code The server's reason code, or one of the app's own:
 *   api_unreachable, request_discarded, share_failed, storage_unavailable.
 * @property {Record<string, unknown>} details Values for the code's sentence.
 * @property {number} [status] The HTTP status, if the server responded.
 */

/** @returns {ApiError} */
export const createAppError = (code, details = {}) => ({ code, details });

/** True if the request was turned away without being looked at. */
export const isThrottled = error =>
  error.code === 'server_busy' || error.code === 'rate_limited';

/** True if the server certainly did not perform the request. */
export const isRefusal = error =>
  isThrottled(error) || (error.status >= 400 && error.status < 500);
