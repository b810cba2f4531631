import { isInRetiredPeriod } from '../plan/carryOver.js';
import { compareStrings, isDeepEqual } from '../values.js';

/** @import { Change, Plan, Session } from '../types.js' */

const PENDING_STATUSES = ['planned', 'sent'];

/**
 * @param {Plan} previousPlan
 * @param {Plan} nextPlan
 * @returns {Change[]} One row for each session that differs, in date order. Marking a session done
 *   or sent needs none, and nor does one that only a rollover has taken out of either plan.
 */
export function diffPlans(previousPlan, nextPlan) {
  const previousById = new Map(previousPlan.sessions.map((session) => [session.id, session]));
  const pairs = [];
  for (const after of nextPlan.sessions) {
    const before = previousById.get(after.id) ?? null;
    previousById.delete(after.id);
    if (!before && isInRetiredPeriod(previousPlan, after)) continue;
    if (isChanged(before, after)) pairs.push({ id: after.id, date: after.date, before, after });
  }
  for (const before of previousById.values()) {
    if (isInRetiredPeriod(nextPlan, before)) continue;
    pairs.push({ id: before.id, date: before.date, before, after: null });
  }
  return pairs
    .sort(
      (left, right) => compareStrings(left.date, right.date) || compareStrings(left.id, right.id),
    )
    .map(({ id, ...pair }) => ({
      ...pair,
      reason: nextPlan.reasonBySessionId?.[id] ?? { code: 'changedElsewhere', facts: {} },
    }));
}

/**
 * @param {Session} left
 * @param {Session} right
 * @returns {boolean} Whether they are equal, with `planned` and `sent` counting as one status.
 */
export function isEquivalentSession(left, right) {
  if (left.status === right.status) return isDeepEqual(left, right);
  return (
    PENDING_STATUSES.includes(left.status) &&
    PENDING_STATUSES.includes(right.status) &&
    isDeepEqual({ ...left, status: right.status }, right)
  );
}

function isChanged(before, after) {
  if (before === after) return false;
  if (before === null) return true;
  const comparableSession = after.status === 'done' ? { ...before, status: 'done' } : before;
  return !isEquivalentSession(comparableSession, after);
}
