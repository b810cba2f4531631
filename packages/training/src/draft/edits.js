import { toDay } from '../dates.js';
import { isActiveSession } from '../sessions.js';
import { getSessions, indexSession, unindexSession } from './draft.js';

/** @import { Reason, Session } from '../types.js' */
/** @import { Draft } from './draft.js' */

/**
 * A reason, and the event that forced the edit. An edit with a `cause` is recorded as an
 * adjustment, and is reverted when that event is withdrawn. An edit without one is final.
 *
 * @typedef {Reason & { cause?: string }} Edit
 */

/** The cause of an edit that a ceiling or the taper forced as a result of some other change. */
export const LIMIT_CAUSE = 'limit';

/**
 * @param {'illness' | 'timeOff' | 'miss' | 'drop' | 'activity' | 'race' | 'rating'} type
 * @param {string} key The id or start date of the event.
 * @returns {string}
 */
export function createCause(type, key) {
  return `${type}:${key}`;
}

/**
 * @param {{ id: string, date: string }} activity
 * @returns {string} A cause whose key holds the date too, which outlives a deleted activity.
 */
export function createActivityCause({ id, date }) {
  return createCause('activity', `${date}/${id}`);
}

/**
 * @param {string} key Of a cause from createActivityCause.
 * @returns {{ id: string, date: string }}
 */
export function parseActivityKey(key) {
  const [date, ...idParts] = key.split('/');
  return { id: idParts.join('/'), date };
}

/**
 * @param {Draft} draft
 * @param {Session} session Added, or put in the place of the one with the same id.
 * @param {Edit} edit
 */
export function putSession(draft, session, edit) {
  recordEdit(draft, session.id, edit);
  indexSession(draft, session);
}

/**
 * @param {Draft} draft
 * @param {string} sessionId
 * @param {Edit} edit
 */
export function removeSession(draft, sessionId, edit) {
  draft.reasonById.delete(sessionId);
  recordEdit(draft, sessionId, edit);
  unindexSession(draft, sessionId);
}

/**
 * @param {Draft} draft
 * @param {string} baseId
 * @returns {string} `baseId`, with a suffix if a session already has that id.
 */
export function createSessionId(draft, baseId) {
  let id = baseId;
  for (let suffix = 2; draft.sessionById.has(id); suffix += 1) id = `${baseId}-${suffix}`;
  return id;
}

function recordEdit(draft, sessionId, { code, facts, cause }) {
  // A limit that trims a session which has just changed is not the main reason for that change.
  const keepsReason =
    cause === LIMIT_CAUSE && draft.reasonById.has(sessionId) && !draft.restoredIds.has(sessionId);
  if (!keepsReason) draft.reasonById.set(sessionId, { code, facts });
  draft.restoredIds.delete(sessionId);
  draft.editCount += 1;

  const adjustments = draft.plan.adjustmentsBySessionId[sessionId] ?? [];
  if (!cause) {
    setAdjustments(draft, sessionId, []);
  } else if (adjustments[adjustments.length - 1]?.cause !== cause) {
    const before = draft.sessionById.get(sessionId) ?? null;
    setAdjustments(draft, sessionId, [...adjustments, { cause, before }]);
  }
}

function setAdjustments(draft, sessionId, adjustments) {
  if (adjustments.length > 0) draft.plan.adjustmentsBySessionId[sessionId] = adjustments;
  else delete draft.plan.adjustmentsBySessionId[sessionId];
}

/**
 * @param {Draft} draft
 * @param {string} type The first argument of createCause.
 * @returns {string[]} The keys of the recorded causes of that type, sorted.
 */
export function listCauseKeys(draft, type) {
  const prefix = createCause(type, '');
  const keys = new Set();
  for (const adjustments of Object.values(draft.plan.adjustmentsBySessionId)) {
    for (const { cause } of adjustments) {
      if (cause.startsWith(prefix)) keys.add(cause.slice(prefix.length));
    }
  }
  return [...keys].sort();
}

/**
 * Gives back the future sessions that `cause` changed, together with what limits have cut since.
 * The later steps of the replan then cut again whatever is still forced.
 *
 * @param {Draft} draft
 * @param {string} cause
 * @param {Reason} reason
 */
export function revertCause(draft, cause, reason) {
  const adjustedIds = Object.keys(draft.plan.adjustmentsBySessionId).sort();
  const causes = new Set([cause]);
  if (!draft.isLocked) causes.add(LIMIT_CAUSE);
  for (const id of adjustedIds) {
    const adjustments = draft.plan.adjustmentsBySessionId[id];
    // A hard session that comes back takes back the progression step that it had passed on.
    if (isEditable(draft, id) && adjustments.some((adjustment) => adjustment.cause === cause)) {
      causes.add(createCause('drop', id));
    }
  }

  const restores = [];
  for (const id of adjustedIds) {
    const before = popAdjustments(draft, id, causes);
    const isInFuture = before === null || (before && toDay(before.date) >= draft.today);
    if (isInFuture && isEditable(draft, id)) {
      restores.push({ id, before, current: draft.sessionById.get(id) ?? null });
    }
  }
  for (const { id } of restores) unindexSession(draft, id);
  for (const restore of restores) restoreSession(draft, restore, reason);
}

function isEditable(draft, sessionId) {
  const session = draft.sessionById.get(sessionId);
  return !session || (toDay(session.date) >= draft.today && session.status !== 'done');
}

// Returns the session to restore, null to remove it, or undefined to leave it as it is. Below
// another cause's adjustment, the older state is handed on for that cause's own revert.
function popAdjustments(draft, sessionId, causes) {
  const kept = [];
  let pending;
  for (const { cause, before } of draft.plan.adjustmentsBySessionId[sessionId]) {
    const earliest = pending === undefined ? before : pending;
    if (causes.has(cause)) {
      pending = earliest;
    } else {
      kept.push({ cause, before: earliest });
      pending = undefined;
    }
  }
  setAdjustments(draft, sessionId, kept);
  return pending;
}

function restoreSession(draft, { id, before, current }, reason) {
  const session = [before, current].find((version) => !version || clearDay(draft, version, reason));
  if (session) indexSession(draft, session);
  if (current?.preTaperTss) draft.isTaperDue = true;
  draft.reasonById.set(id, reason);
  draft.restoredIds.add(id);
  draft.editCount += 1;
}

// Returns whether `session` can go on its date. A rest marker of an illness makes room, since the
// illness step marks the day again.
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
