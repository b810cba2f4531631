import { mutateOnce } from '../api';
import { noSessionFound, signedIn, signedOut } from './authSlice';
import { CREDENTIALS_KEY } from './credentialsKey';
import { selectToday } from './deviceSlice';
import { queueCommand } from './queueCommand';
import { selectFtpEntries, selectUser } from './riderSlice';

function addFtpEntry(state, ftpW) {
  const entries = selectFtpEntries(state);
  if (!ftpW || ftpW === selectUser(state).ftpW) return entries;
  const date = selectToday(state);
  return [...entries.filter((entry) => entry.date < date), { date, ftpW }];
}

/** Resumes the session of the previous launch, if there is one. */
export const restoreSession =
  () =>
  async (dispatch, _getState, { secureStorage }) => {
    // A Keystore entry that can no longer be decrypted or parsed costs only a new sign-in.
    const credentials = await secureStorage
      .getItem(CREDENTIALS_KEY)
      .then(JSON.parse)
      .catch(() => null);
    dispatch(credentials ? signedIn(credentials) : noSessionFound());
  };

/** @param {{ token: string, user: { id: string } }} session As the server issued it. */
export const beginSession =
  ({ token, user }) =>
  async (dispatch, _getState, { secureStorage }) => {
    const credentials = { token, userId: user.id };
    await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    dispatch(signedIn(credentials));
  };

/**
 * Exchanges an e-mail code for a session. The thunk rejects with an `ApiError`.
 *
 * @param {{ email: string, code: string }} credentials
 */
export const signIn =
  ({ email, code }) =>
  async (dispatch, _getState, { locale }) => {
    const body = { email, code, timeZone: locale.getTimeZone(), units: locale.getUnits() };
    const session = await dispatch(mutateOnce('createAuthSession', { body })).unwrap();
    await dispatch(beginSession(session));
  };

/** Revokes the token if the server can be reached, and signs out either way. */
export const signOut = () => async (dispatch) => {
  await dispatch(mutateOnce('deleteAuthSession'));
  dispatch(signedOut());
};

/** @param {Partial<import('../api').Schemas['User']>} profile */
export const updateProfile = (profile) => (dispatch, getState) => {
  const user = { ...selectUser(getState()), ...profile };
  const ftpEntries = addFtpEntry(getState(), profile.ftpW);
  dispatch(
    queueCommand({ operationId: 'updateProfile', payload: { profile } }, { user, ftpEntries }),
  );
};
