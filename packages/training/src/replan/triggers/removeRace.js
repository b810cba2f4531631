import { toDay } from '../../dates.js';
import { createCause } from '../../draft/edits.js';
import { revertCause } from '../../draft/revertCause.js';
import { withdrawRace } from '../races.js';
import { createError } from './refusals.js';

/** @import { Draft } from '../../draft/draft.js' */
/** @import { Reason } from '../../types.js' */

/**
 * Removes a virtual race, and gives back the session that it replaced and the neighbours it moved.
 *
 * @param {Draft} draft
 * @param {{ raceId: string }} trigger
 * @returns {Reason | null}
 */
export function removeRace(draft, { raceId }) {
  const race = [...draft.sessionById.values()].find(
    ({ kind, raceEntryId }) => kind === 'race' && raceEntryId === raceId,
  );
  if (!race) return createError('unknownRace', { raceId });
  const { status, date } = race;
  if (status === 'done' || toDay(date) < draft.today) {
    return createError('sessionNotOpen', { status, date });
  }

  const reason = { code: 'raceRemoved', facts: { raceDate: date } };
  revertCause(draft, createCause('race', raceId), reason);
  // Skipping a race is a final edit, which the revert leaves in place.
  withdrawRace(draft, race, reason);
  return null;
}
