import { toDay } from '../dates.js';
import { findTimeOff } from '../draft/breaks.js';
import { findActiveSession, getSessions } from '../draft/draft.js';
import { putSession, removeSession } from '../draft/edits.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { Edit } from '../draft/edits.js' */
/** @import { Session } from '../types.js' */

/**
 * Removes a virtual race with its warm-up, and gives back the session that it replaced.
 *
 * @param {Draft} draft
 * @param {Session} race
 * @param {Edit} edit
 */
export function withdrawRace(draft, race, edit) {
  for (const { id, raceEntryId, status } of getSessions(draft, toDay(race.date))) {
    if (raceEntryId === race.raceEntryId && status !== 'done') removeSession(draft, id, edit);
  }
  const replacedSession = draft.sessionById.get(race.replacedSessionId);
  if (replacedSession?.status !== 'replaced' || draft.isLocked) return;
  const day = toDay(replacedSession.date);
  if (day >= draft.today && !findActiveSession(draft, day) && !findTimeOff(draft, day)) {
    putSession(draft, { ...replacedSession, status: 'planned' }, edit);
  }
}

/**
 * Withdraws the virtual race on `day`, if there is one still to be ridden.
 *
 * @param {Draft} draft
 * @param {number} day
 * @param {'illness' | 'timeOff' | 'goalChanged'} type
 * @param {string} [cause]
 */
export function withdrawRaceOn(draft, day, type, cause) {
  const race = findActiveSession(draft, day);
  if (!race?.raceEntryId || race.status === 'done') return;
  withdrawRace(draft, race, {
    code: 'raceWithdrawn',
    facts: { raceDate: race.date, cause: type },
    cause,
  });
}
