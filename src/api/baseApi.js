import { createApi, fetchBaseQuery, retry } from '@reduxjs/toolkit/query/react';
import { accountDeletionDetected, selectToken, sessionExpired } from '../store/authSlice';

export const REQUEST_TIMEOUT_MS = 15_000;
const MAX_RETRY_COUNT = 2;
const CODE_BY_FETCH_STATUS = { FETCH_ERROR: 'offline', TIMEOUT_ERROR: 'timeout' };

/**
 * @typedef {object} ApiError
 * @property {string} code The server's code, or `offline`, `timeout` or `internalError`.
 * @property {Record<string, unknown>} facts
 * @property {boolean} isRefusal The server rejected the request itself, so repeating it cannot help.
 */

/**
 * @param {{ status: number | string, data?: object }} failure
 * @returns {ApiError}
 */
export function toApiError({ status, data }) {
  // Without the envelope the answer came from a proxy or a captive portal, not from the server.
  if (!data?.error?.code) {
    return { code: CODE_BY_FETCH_STATUS[status] ?? 'internalError', facts: {}, isRefusal: false };
  }
  const isRefusal = status < 500 && status !== 401 && status !== 429;
  return { code: data.error.code, facts: data.error.facts ?? {}, isRefusal };
}

function sendRequest(request, api, token) {
  const { http } = api.extra;
  const query = fetchBaseQuery({
    baseUrl: http.baseUrl,
    fetchFn: http.fetch,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  const queryWithRetry = retry(query, {
    retryCondition: ({ status }, _request, { attempt }) =>
      attempt <= MAX_RETRY_COUNT && (typeof status !== 'number' || status >= 500),
  });
  return queryWithRetry(request, api, {});
}

async function baseQuery(request, api) {
  const token = selectToken(api.getState());
  const { data, error } = await sendRequest(request, api, token);
  if (!error) return { data };

  const apiError = toApiError(error);
  // A late refusal of an earlier token must not end the session that replaced it.
  if (apiError.code === 'unauthorized' && token && token === selectToken(api.getState())) {
    api.dispatch(apiError.facts.isAccountDeleted ? accountDeletionDetected() : sessionExpired());
  }
  return { error: apiError };
}

/** The generated endpoints are injected into this. */
export const baseApi = createApi({ baseQuery, endpoints: () => ({}) });
