import { CREDENTIALS_KEY } from '../../src/store/credentialsKey';
import {
  FILE_STORAGE_PREFIX,
  KEY_VALUE_STORAGE_PREFIX,
  SECURE_STORAGE_PREFIX,
} from '../previewState';

const STORAGE_PREFIXES = [FILE_STORAGE_PREFIX, KEY_VALUE_STORAGE_PREFIX, SECURE_STORAGE_PREFIX];
const STORED_CREDENTIALS_KEY = SECURE_STORAGE_PREFIX + CREDENTIALS_KEY;

/** @returns {string | undefined} The rider who is signed in on the previewed phone. */
export const getSignedInUserId = () =>
  JSON.parse(localStorage.getItem(STORED_CREDENTIALS_KEY))?.userId;

/**
 * Empties the previewed phone's storage, as a reinstall would.
 *
 * @param {{ token: string, userId: string }} [credentials] A session to start the app with.
 */
export function resetPhoneStorage(credentials) {
  Object.keys(localStorage)
    .filter((key) => STORAGE_PREFIXES.some((prefix) => key.startsWith(prefix)))
    .forEach((key) => localStorage.removeItem(key));
  if (credentials) localStorage.setItem(STORED_CREDENTIALS_KEY, JSON.stringify(credentials));
}
