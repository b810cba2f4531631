import { mutateOnce } from '../api';

/**
 * Links a platform through the system browser. Closing the browser or denying access changes
 * nothing. The thunk rejects with an `ApiError`.
 *
 * @param {string} provider
 */
export const linkProvider =
  (provider) =>
  async (dispatch, _getState, { browser }) => {
    const { url, returnUrl } = await dispatch(
      mutateOnce('startAuthorization', { provider }),
    ).unwrap();
    const finalUrl = await browser.authorize(url, returnUrl);
    const params = finalUrl && new URL(finalUrl).searchParams;
    if (!params?.has('code')) return;

    const body = { code: params.get('code'), state: params.get('state') };
    await dispatch(mutateOnce('completeAuthorization', { provider, body })).unwrap();
  };
