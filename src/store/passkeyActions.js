import { mutateOnce } from '../api';
import { beginSession } from './accountActions';
import { toastShown } from './feedbackSlice';

/** Cancelling changes nothing. The thunk rejects with an error that has a `code`. */
export const signInWithPasskey =
  () =>
  async (dispatch, _getState, { passkeys }) => {
    const body = await passkeys.sign(await dispatch(mutateOnce('startPasskeySignIn')).unwrap());
    if (!body) return;
    const session = await dispatch(mutateOnce('signInWithPasskey', { body })).unwrap();
    await dispatch(beginSession(session));
  };

/** Cancelling changes nothing. The thunk rejects with an error that has a `code`. */
export const addPasskey =
  () =>
  async (dispatch, _getState, { passkeys }) => {
    const options = await dispatch(mutateOnce('startPasskeyRegistration')).unwrap();
    const body = await passkeys.create(options);
    if (!body) return;
    await dispatch(mutateOnce('registerPasskey', { body })).unwrap();
    dispatch(toastShown('passkeys.added'));
  };
