import { isDeepEqual } from '../values.js';
import { indexSession, unindexSession } from './draft.js';

/** @import { Adjustment, Reason, Session } from '../types.js' */
/** @import { Draft } from './draft.js' */

/**
 * A reason, and the event that forced the edit. An edit with a `cause` is recorded as an
 * adjustment, and is reverted when that event is withdrawn. An edit without one is final.
 *
 * A derived edit is one that its rule makes again whenever it is needed. It is also reverted with
 * any other event of the same replan, since that event may be what made it necessary.
 *
 * @typedef {Reason & { cause?: string, isDerived?: boolean }} Edit
 */

/** The cause of an edit that a ceiling or the taper forced. Such an edit is always derived. */
export const LIMIT_CAUSE = 'limit';

/** The cause of an edit for spacing that no race or unplanned ride forced. */
export const SPACING_CAUSE = 'spacing';

/**
 * @param {'illness' | 'timeOff' | 'unreported' | 'miss' | 'drop' | 'activity' | 'race' | 'rating'} type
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

function recordEdit(draft, sessionId, { code, facts, cause, isDerived = cause === LIMIT_CAUSE }) {
  // A limit that trims a session which has just changed is not the main reason for that change.
  const keepsReason =
    cause === LIMIT_CAUSE && draft.reasonById.has(sessionId) && !draft.restoredIds.has(sessionId);
  if (!keepsReason) draft.reasonById.set(sessionId, { code, facts });
  draft.restoredIds.delete(sessionId);
  draft.editCount += 1;
  if (!cause) {
    setAdjustments(draft, sessionId, []);
    return;
  }

  const adjustments = draft.plan.adjustmentsBySessionId[sessionId] ?? [];
  const lastAdjustment = adjustments[adjustments.length - 1];
  const indirectCauses = isDerived
    ? [...draft.activeCauses].filter((other) => other !== cause).sort()
    : null;
  if (
    lastAdjustment?.cause !== cause ||
    !isDeepEqual(lastAdjustment.indirectCauses, indirectCauses)
  ) {
    const before = draft.sessionById.get(sessionId) ?? null;
    setAdjustments(draft, sessionId, [...adjustments, { cause, indirectCauses, before }]);
  }
}

/**
 * @param {Draft} draft
 * @param {string} sessionId
 * @param {Adjustment[]} adjustments
 */
export function setAdjustments(draft, sessionId, adjustments) {
  if (adjustments.length > 0) draft.plan.adjustmentsBySessionId[sessionId] = adjustments;
  else delete draft.plan.adjustmentsBySessionId[sessionId];
}
