import { findOperation, validateRequest, validateResponse } from './contract';
import { DEFAULT_RESPONSES } from './responses';

/** As a response: the connection fails before any response arrives. */
export const CONNECTION_LOST = Symbol('connection lost');

/**
 * An in-memory API for Jest, with canned responses and no business rules.
 * Requests and responses that differ from openapi.json go to `contractErrors`.
 */
export const createFakeApi = () => {
  const responses = { ...DEFAULT_RESPONSES };
  const requests = [];
  const contractErrors = [];
  const state = { isReachable: true, clockOffsetMs: 0 };

  const getResponse = async request => {
    const { pathname, searchParams } = new URL(request.url);
    const operation = findOperation(request.method, pathname);
    if (!responses[operation]) {
      throw new Error(`No canned response for ${request.method} ${pathname}`);
    }
    const call = {
      operation,
      pathname,
      query: Object.fromEntries(searchParams),
      headers: Object.fromEntries(request.headers),
      body: request.body ? await request.json() : undefined,
    };
    requests.push(call);
    validateRequest(operation, call.body);
    const canned = responses[operation];
    const response = typeof canned === 'function' ? await canned(call) : canned;
    if (response !== CONNECTION_LOST) {
      validateResponse(operation, response);
    }
    return response;
  };

  const handleFetch = async request => {
    const response = state.isReachable
      ? await getResponse(request).catch(error => {
          contractErrors.push(error.message);
          return CONNECTION_LOST;
        })
      : CONNECTION_LOST;
    if (response === CONNECTION_LOST) {
      throw new TypeError('Failed to fetch');
    }
    return new global.Response(response.body && JSON.stringify(response.body), {
      status: response.status,
      headers: {
        ...response.headers,
        'X-Server-Time': String(Date.now() + state.clockOffsetMs),
      },
    });
  };

  return {
    contractErrors,
    fetch: handleFetch,
    listRequests: operation =>
      requests.filter(call => call.operation === operation),
    setClockOffsetMs: clockOffsetMs => Object.assign(state, { clockOffsetMs }),
    setReachable: isReachable => Object.assign(state, { isReachable }),
    /** `response` is a response, CONNECTION_LOST, or a function of the request that gives one. */
    setResponse: (operation, response) =>
      Object.assign(responses, { [operation]: response }),
  };
};
