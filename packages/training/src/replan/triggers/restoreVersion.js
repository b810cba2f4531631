import { isLocalDate, toDate, toDay } from '../../dates.js';
import { getSessions, setSettings } from '../../draft/draft.js';
import { putSession, removeSession } from '../../draft/edits.js';
import { GOAL_SESSION_ID } from '../../plan/buildGoalSession.js';
import { getOriginalStartDate } from '../../plan/carryOver.js';
import { findSettingsErrors } from '../../plan/findSettingsErrors.js';
import { isActiveSession, isOpenRide } from '../../sessions.js';
import { isDeepEqual, isObject } from '../../values.js';
import { createError, findSpacingRefusal } from './refusals.js';

/** @import { Draft } from '../../draft/draft.js' */
/** @import { Plan, Reason } from '../../types.js' */

const isListOf = (value, isItem) =>
  Array.isArray(value) && value.every((item) => isObject(item) && isItem(item));
const isRange = ({ startDate, dayCount }) => isLocalDate(startDate) && Number.isInteger(dayCount);
const isSession = ({ id, date, intervals, durationS, plannedTss, workout }) =>
  typeof id === 'string' &&
  isLocalDate(date) &&
  Array.isArray(intervals) &&
  Number.isFinite(plannedTss) &&
  (durationS === 0 || isObject(workout));

const isAdjustment = ({ cause, indirectCauses, before }) =>
  typeof cause === 'string' &&
  (indirectCauses === null || Array.isArray(indirectCauses)) &&
  (before === null || (isObject(before) && isSession(before)));

/**
 * @param {unknown} plan
 * @returns {boolean} Whether it has every part that restoreVersion reads.
 */
export function isRestorablePlan(plan) {
  return (
    isObject(plan) &&
    isLocalDate(getOriginalStartDate(plan)) &&
    isLocalDate(plan.endDate) &&
    findSettingsErrors(plan.settings, getOriginalStartDate(plan)).every(
      ({ code }) => code === 'goalTooFar',
    ) &&
    isListOf(plan.sessions, isSession) &&
    plan.sessions.some(({ id }) => id === GOAL_SESSION_ID) &&
    isListOf(plan.weeks, ({ startDate }) => isLocalDate(startDate)) &&
    isListOf(plan.illnesses, isRange) &&
    isListOf(plan.timeOff, isRange) &&
    Array.isArray(plan.handledBreakCauses) &&
    isObject(plan.ratingBySessionId) &&
    isObject(plan.adjustmentsBySessionId) &&
    Object.values(plan.adjustmentsBySessionId).every((adjustments) =>
      isListOf(adjustments, isAdjustment),
    )
  );
}

/**
 * Restores an earlier version's future sessions, together with the settings, illnesses, time off
 * and ratings that they were planned for. The past and what has been ridden stay.
 *
 * @param {Draft} draft
 * @param {{ previousPlan: Plan }} trigger
 * @returns {Reason | null}
 */
export function restoreVersion(draft, { previousPlan }) {
  const isSamePlan =
    getOriginalStartDate(previousPlan) === getOriginalStartDate(draft.plan) &&
    previousPlan.settings.sport === draft.plan.settings.sport;
  if (!isSamePlan) return createError('differentPlan');

  const goalDate = toDate(draft.goalDay);
  const previousGoalDate = previousPlan.settings.goalEvent.date;
  if (previousGoalDate !== goalDate) {
    if (!isOpenRide(draft.sessionById.get(GOAL_SESSION_ID))) {
      return createError('goalPassed', { goalDate });
    }
    if (toDay(previousGoalDate) < draft.today) {
      return createError('goalPassed', { goalDate: previousGoalDate });
    }
  }

  const returningRaces = previousPlan.sessions.filter(
    ({ id, kind, date }) =>
      kind === 'race' && toDay(date) >= draft.today && !draft.sessionById.has(id),
  );
  restoreSessions(draft, previousPlan);
  // A race cannot give way, so it cannot come back beside a key session that was ridden since.
  const conflict = returningRaces
    .filter(isOpenRide)
    .map((race) => findSpacingRefusal(draft, race, toDay(race.date), ['done']))
    .find(Boolean);
  if (conflict) return conflict;

  setSettings(draft, previousPlan.settings);
  const { endDate, illnesses, timeOff, handledBreakCauses, ratingBySessionId } = previousPlan;
  // The weeks are indexed from `startDate`, which a rollover between the two versions has moved.
  const { weeks } = previousPlan.startDate === draft.plan.startDate ? previousPlan : draft.plan;
  Object.assign(draft.plan, {
    endDate,
    weeks,
    illnesses,
    timeOff,
    handledBreakCauses,
    ratingBySessionId,
    ftpCheck: previousPlan.ftpCheck ?? null,
    adjustmentsBySessionId: { ...previousPlan.adjustmentsBySessionId },
  });
  return null;
}

function restoreSessions(draft, { version, sessions }) {
  const edit = { code: 'versionRestored', facts: { version } };
  const today = toDate(draft.today);
  const previousById = new Map(sessions.map((session) => [session.id, session]));
  for (const session of [...draft.sessionById.values()]) {
    const { id, date, status } = session;
    if (date < today || status === 'done' || isDeepEqual(session, previousById.get(id))) continue;
    removeSession(draft, id, edit);
  }
  for (const session of sessions) {
    if (session.date < today || draft.sessionById.has(session.id)) continue;
    // The earlier version may have had a ride that has been deleted since.
    const restoredSession = session.status === 'done' ? { ...session, status: 'planned' } : session;
    if (!isActiveSession(restoredSession) || !isDayTaken(draft, restoredSession)) {
      putSession(draft, restoredSession, edit);
    }
  }
}

function isDayTaken(draft, { id, date, raceEntryId }) {
  return (
    id !== GOAL_SESSION_ID &&
    getSessions(draft, toDay(date)).some(
      (other) =>
        other.status === 'done' && (raceEntryId === null || other.raceEntryId !== raceEntryId),
    )
  );
}
