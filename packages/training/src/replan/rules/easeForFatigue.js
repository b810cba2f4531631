import { toDay, WEEK_DAY_COUNT } from '../../dates.js';
import { createActivityCause, putSession } from '../../draft/edits.js';
import { projectStates } from '../../draft/projection.js';
import { getForm } from '../../load/fitness.js';
import { isKeySession, isOpenRide } from '../../sessions.js';
import { roundNumber } from '../../units.js';
import { scaleDuration, scaleWork } from '../../workouts/buildSession.js';
import { findNextRide } from '../progression.js';

/** @import { Draft } from '../../draft/draft.js' */

const MIN_FORM = -30;
const HARD_WORK_SHARE = 2 / 3;
const LONG_DURATION_SHARE = 0.75;

/**
 * An unplanned ride that takes form below -30 eases the next key session, once. Races, the test
 * and the taper's own sessions stay as they are.
 *
 * @param {Draft} draft
 */
export function easeForFatigue(draft) {
  const handledIds = new Set(draft.plan.handledActivityIds);
  const unplannedActivities = [...draft.activityById.values()].filter(
    ({ id, date }) => !draft.sessionIdByActivityId.has(id) && date >= draft.plan.startDate,
  );
  const easedIds = new Set();
  for (const activity of unplannedActivities) {
    if (handledIds.has(activity.id)) continue;
    draft.activeCauses.add(createActivityCause(activity));
    easeNextKeySession(draft, activity, easedIds);
  }
  draft.plan.handledActivityIds = unplannedActivities.map(({ id }) => id);
}

function easeNextKeySession(draft, activity, easedIds) {
  const rideDay = toDay(activity.date);
  const session = findNextRide(
    draft,
    Math.max(rideDay + 1, draft.today),
    (candidate) => isKeySession(candidate) && isOpenRide(candidate),
    rideDay + WEEK_DAY_COUNT,
  );
  if (!session || session.role !== null || session.kind === 'race' || easedIds.has(session.id)) {
    return;
  }

  const states = projectStates(draft, toDay(session.date)).slice(rideDay + 1 - draft.startDay);
  const form = Math.min(...states.map(getForm));
  if (form >= MIN_FORM) return;

  const { id, kind, date } = session;
  const easedSession =
    kind === 'long'
      ? scaleDuration(session, LONG_DURATION_SHARE)
      : scaleWork(session, HARD_WORK_SHARE);
  easedIds.add(id);
  putSession(draft, easedSession, {
    code: 'easedForFatigue',
    facts: {
      kind,
      date,
      rideDate: activity.date,
      rideTss: Math.round(activity.tss),
      form: roundNumber(Math.floor(form)),
      formLimit: MIN_FORM,
    },
    cause: createActivityCause(activity),
  });
}
