import { findActiveSession, getEndDay } from '../../draft/draft.js';
import { createCause, putSession, SPACING_CAUSE } from '../../draft/edits.js';
import { isKeySession, isOpenRide } from '../../sessions.js';
import { convertToEasyRide } from '../../workouts/buildSession.js';
import { relocateSession } from '../freeDays.js';
import { carryStep } from '../progression.js';
import {
  describeNeighbor,
  FIXED_PRIORITY,
  getEffortCause,
  getPriority,
  listSpacingConflicts,
} from '../spacing.js';

/** @import { Draft } from '../../draft/draft.js' */

/**
 * No hard sessions on consecutive days, and none the day after a long ride. The less important
 * session moves to a free day or becomes easy; of two equal ones, the later.
 *
 * @param {Draft} draft
 */
export function restoreSpacing(draft) {
  const endDay = getEndDay(draft);
  for (let day = draft.today; day <= endDay; day += 1) {
    const session = findActiveSession(draft, day);
    if (!session || !isKeySession(session) || !isOpenRide(session)) continue;
    const higherPriorityNeighbor = listSpacingConflicts(draft, session, day).find((neighbor) =>
      isOutranked({ day, session }, neighbor),
    );
    if (higherPriorityNeighbor) moveOrEaseSession(draft, session, higherPriorityNeighbor);
  }
}

function isOutranked(effort, neighbor) {
  const priority = getPriority(effort);
  if (priority === FIXED_PRIORITY) return false;
  return neighbor.day < effort.day
    ? getPriority(neighbor) >= priority
    : getPriority(neighbor) > priority;
}

function moveOrEaseSession(draft, session, neighbor) {
  const origin = { cause: getEffortCause(neighbor) ?? SPACING_CAUSE, isDerived: true };
  const facts = describeNeighbor(neighbor);
  if (relocateSession(draft, session, { code: 'movedForSpacing', facts, ...origin })) return;

  const { id, kind, date } = session;
  const { activity } = neighbor;
  const reason = activity
    ? {
        code: 'easedAfterHardRide',
        facts: {
          kind,
          date,
          rideDate: activity.date,
          rideDurationS: activity.durationS,
          rideTss: Math.round(activity.tss),
        },
      }
    : { code: 'easedForSpacing', facts: { kind, date, ...facts } };
  putSession(draft, convertToEasyRide(session), { ...reason, ...origin });
  carryStep(draft, session, createCause('drop', id));
}
