import { toDate, WEEK_DAY_COUNT } from '../../dates.js';
import { LIMIT_CAUSE, removeSession } from '../../draft/edits.js';
import { isAdjustableRide, isKeySession } from '../../sessions.js';

/** @import { Draft } from '../../draft/draft.js' */
/** @import { Week } from './enforceCeilings.js' */

/**
 * A week with a ride on every day drops its lightest one, and an easy one if it can.
 *
 * @param {Draft} draft
 * @param {Week} week
 */
export function keepRestDay(draft, { startDay, rides }) {
  const goalDayCount =
    draft.goalDay >= startDay && draft.goalDay < startDay + WEEK_DAY_COUNT ? 1 : 0;
  if (rides.length + goalDayCount < WEEK_DAY_COUNT) return;
  if (new Set(rides.map(({ date }) => date)).size + goalDayCount < WEEK_DAY_COUNT) return;

  const getRank = (ride) => Number(isKeySession(ride)) + Number(ride.role !== null);
  const [lightest] = rides
    .filter(isAdjustableRide)
    .sort((left, right) => getRank(left) - getRank(right) || left.plannedTss - right.plannedTss);
  if (!lightest) return;
  removeSession(draft, lightest.id, {
    code: 'restDayKept',
    facts: { kind: lightest.kind, date: lightest.date, weekStartDate: toDate(startDay) },
    cause: LIMIT_CAUSE,
  });
}
