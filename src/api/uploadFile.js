import { selectToken } from '../store/authSlice';
import { REQUEST_TIMEOUT_MS, toApiError } from './baseApi';

/**
 * Posts a picked file as the request's body. The device streams it from disk, which RTK Query
 * cannot do. A large file may take minutes, so the timeout applies to a stall, not to the whole.
 *
 * @param {string} path With its query.
 * @param {import('../platform/services').PickedFile} file
 * @param {(share: number) => void} onProgress
 * @returns {Function} A thunk that resolves to `{ data }` or `{ error }`.
 */
export const uploadFile =
  (path, file, onProgress) =>
  async (_dispatch, getState, { http }) => {
    const controller = new AbortController();
    let timer;
    function trackProgress(share) {
      clearTimeout(timer);
      timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
      onProgress(share);
    }

    trackProgress(0);
    try {
      const { status, body } = await file.upload({
        url: http.baseUrl + path,
        headers: {
          Authorization: `Bearer ${selectToken(getState())}`,
          'Content-Type': 'application/octet-stream',
        },
        signal: controller.signal,
        onProgress: trackProgress,
      });
      const data = JSON.parse(body);
      return status < 300 ? { data } : { error: toApiError({ status, data }) };
    } catch {
      return {
        error: toApiError({ status: controller.signal.aborted ? 'TIMEOUT_ERROR' : 'FETCH_ERROR' }),
      };
    } finally {
      clearTimeout(timer);
    }
  };
