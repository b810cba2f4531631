import { toDay } from '../dates.js';
import { isActiveSession, isHardSession } from '../sessions.js';
import { getSessions, indexSession, unindexSession } from './draft.js';
import { createCause, removeSession, setAdjustments } from './edits.js';

/** @import { Reason } from '../types.js' */
/** @import { Draft } from './draft.js' */

/**
 * @param {Draft} draft
 * @param {string} type The first argument of createCause.
 * @returns {string[]} The keys of the causes of that type that have left a record, sorted.
 */
export function listCauseKeys(draft, type) {
  const causes = new Set();
  for (const adjustments of Object.values(draft.plan.adjustmentsBySessionId)) {
    for (const { cause, indirectCauses } of adjustments) {
      causes.add(cause);
      for (const indirectCause of indirectCauses ?? []) causes.add(indirectCause);
    }
  }
  const prefix = createCause(type, '');
  return [...causes]
    .filter((cause) => cause.startsWith(prefix))
    .map((cause) => cause.slice(prefix.length))
    .sort();
}

/**
 * Gives back the future sessions that `cause` changed, directly or through other rules. Those
 * rules then change again whatever is still forced.
 *
 * @param {Draft} draft
 * @param {string} cause
 * @param {Reason} reason
 */
export function revertCause(draft, cause, reason) {
  const restores = [];
  for (const id of Object.keys(draft.plan.adjustmentsBySessionId).sort()) {
    const poppedAdjustments = popAdjustments(draft, id, cause);
    const before = poppedAdjustments[0]?.before;
    const current = draft.sessionById.get(id) ?? null;
    if (poppedAdjustments.length > 0 && isEditable(draft, before) && isEditable(draft, current)) {
      restores.push({ id, before, current, popped: poppedAdjustments });
    }
  }
  draft.activeCauses.delete(cause);
  for (const { id } of restores) unindexSession(draft, id);
  for (const restore of restores) restoreSession(draft, restore, reason);

  // A hard session that comes back takes back the progression step that it had passed on.
  for (const { id, current, popped } of restores) {
    const wasDropped = popped.some(
      ({ before }) => before && isHardSession(before) && before.kind !== current?.kind,
    );
    if (wasDropped) revertCause(draft, createCause('drop', id), reason);
  }
  for (const { id } of restores) {
    const raceCause = findLostRaceCause(draft, id);
    if (raceCause) revertCause(draft, raceCause, reason);
  }
}

// A withdrawn race cannot come back once its day has passed, so it replaces no session either.
function findLostRaceCause(draft, sessionId) {
  if (draft.sessionById.get(sessionId)?.status !== 'replaced') return null;
  const adjustments = draft.plan.adjustmentsBySessionId[sessionId] ?? [];
  const cause = adjustments[adjustments.length - 1]?.cause;
  if (!cause?.startsWith(createCause('race', ''))) return null;
  const hasRace = [...draft.sessionById.values()].some(
    ({ raceEntryId }) => raceEntryId !== null && createCause('race', raceEntryId) === cause,
  );
  return hasRace ? null : cause;
}

function isEditable(draft, session) {
  return session === null || (toDay(session.date) >= draft.today && session.status !== 'done');
}

// Returns the adjustments that come off the top, the oldest first. Below one that has to stay, the
// older state is handed on for that adjustment's own revert.
function popAdjustments(draft, sessionId, revertedCause) {
  const keptAdjustments = [];
  let poppedAdjustments = [];
  for (const adjustment of draft.plan.adjustmentsBySessionId[sessionId]) {
    const { cause, indirectCauses } = adjustment;
    // Without a subscription the rules do not run, so nothing would be derived again.
    const isDerivedAgain =
      indirectCauses !== null &&
      !draft.isLocked &&
      (poppedAdjustments.length > 0 || indirectCauses.includes(revertedCause));
    if (cause === revertedCause || isDerivedAgain) {
      poppedAdjustments.push(adjustment);
      for (const indirectCause of indirectCauses ?? []) draft.activeCauses.add(indirectCause);
    } else {
      keptAdjustments.push({ ...adjustment, before: (poppedAdjustments[0] ?? adjustment).before });
      poppedAdjustments = [];
    }
  }
  setAdjustments(draft, sessionId, keptAdjustments);
  return poppedAdjustments;
}

function restoreSession(draft, { id, before, current }, reason) {
  const session = [before, current].find((version) => !version || clearDay(draft, version, reason));
  if (session) indexSession(draft, session);
  draft.reasonById.set(id, reason);
  draft.restoredIds.add(id);
  draft.editCount += 1;
}

// Returns whether `session` can go on its date. A rest marker of an illness makes room, since the
// illness rule marks the day again.
function clearDay(draft, session, reason) {
  if (!isActiveSession(session)) return true;
  const occupants = getSessions(draft, toDay(session.date)).filter(
    (other) =>
      isActiveSession(other) &&
      (other.raceEntryId === null || other.raceEntryId !== session.raceEntryId),
  );
  if (occupants.some(({ durationS }) => durationS > 0)) return false;
  for (const { id } of occupants) removeSession(draft, id, reason);
  return true;
}
