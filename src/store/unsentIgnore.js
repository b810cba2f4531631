import { isAnyOf } from '@reduxjs/toolkit';
import { signedIn, signedOut } from './authSlice';
import { dateChanged, selectToday } from './deviceSlice';
import { selectRecoveryConsentId } from './recoverySelectors';
import { ignoredSuggestionSaved, suggestionIgnored } from './recoverySuggestionSlice';

const STORAGE_KEY = 'peakward.unsentIgnore';

const isEntryObsolete = isAnyOf(ignoredSuggestionSaved, dateChanged, signedOut);

function hasConsentEnded(state, previousState) {
  const previousConsentId = selectRecoveryConsentId(previousState);
  return previousConsentId !== null && previousConsentId !== selectRecoveryConsentId(state);
}

// The consent's id ties the entry to one rider.
const buildEntry = (state) => `${selectRecoveryConsentId(state)}/${selectToday(state)}`;

/**
 * Keeps today's Ignore through a restart, until the server has it. An Ignore reveals a low day, so
 * it waits in secure storage, which is encrypted and never backed up, and not in the outbox.
 *
 * @param {Function} startListening Of the store's listener middleware.
 * @param {import('../platform/services').Services} services
 */
export function addUnsentIgnoreListeners(startListening, { secureStorage }) {
  startListening({
    actionCreator: suggestionIgnored,
    effect: (_action, { getState }) => secureStorage.setItem(STORAGE_KEY, buildEntry(getState())),
  });

  startListening({
    actionCreator: signedIn,
    async effect(_action, { dispatch, getState }) {
      const entry = await secureStorage.getItem(STORAGE_KEY);
      if (entry === buildEntry(getState())) dispatch(suggestionIgnored(selectToday(getState())));
      else if (entry) await secureStorage.removeItem(STORAGE_KEY);
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      isEntryObsolete(action) || hasConsentEnded(state, previousState),
    effect: () => secureStorage.removeItem(STORAGE_KEY),
  });
}
