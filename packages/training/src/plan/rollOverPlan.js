import { addDays, getWeekStartDate, toDay, WEEK_DAY_COUNT } from '../dates.js';
import { listIllnesses, listTimeOff } from '../draft/breaks.js';
import { createDraft, getHistoryStartDate } from '../draft/draft.js';
import { projectState } from '../draft/projection.js';
import { getForm } from '../load/fitness.js';
import { findMeanLoadWeekS } from '../taper/raceWeekVolume.js';
import { GOAL_SESSION_ID } from './buildGoalSession.js';
import { getOriginalStartDate } from './carryOver.js';

/** @import { Plan, PlanContext, RetiredPeriod } from '../types.js' */

/**
 * Full weeks before the current one. No rule looks back that far, and 1.3% of the fitness of that
 * day is left, so a ride that is imported into or deleted from a retired week hardly matters.
 */
const RETAINED_WEEK_COUNT = 26;

const DATE_PATTERN = /\d{4}-\d{2}-\d{2}/;

/**
 * Keeps a plan that outlives its goal from growing for ever: moves its start to 26 weeks ago, once
 * that is after the goal. This is no replan, so the version and the remaining sessions stay.
 *
 * @param {Plan} plan As `replanSessions` returned it for `context`.
 * @param {PlanContext} context
 * @returns {{ plan: Plan, retiredPeriod: RetiredPeriod } | null} Null when there is nothing to retire.
 */
export function rollOverPlan(plan, context) {
  const startDate = addDays(getWeekStartDate(context.today), -RETAINED_WEEK_COUNT * WEEK_DAY_COUNT);
  if (startDate <= plan.startDate || startDate <= plan.settings.goalEvent.date) return null;

  const draft = createDraft(plan, context);
  const getActivityDate = ({ id, date }) =>
    draft.activityById.get(plan.activityIdBySessionId[id])?.date ?? date;
  // A session may be ridden on another day. Without the session, its ride could complete a second one.
  const isRetained = (session) =>
    session.date >= startDate || getActivityDate(session) >= startDate;
  const retainedSessions = plan.sessions.filter(isRetained);
  // A session whose ride has left the context would reopen, so the rollover waits for that session.
  const historyStartDate = getHistoryStartDate({ startDate });
  if (retainedSessions.some((session) => getActivityDate(session) < historyStartDate)) return null;

  const { fitness, fatigue } = projectState(draft, toDay(startDate));
  return {
    plan: {
      ...plan,
      ...selectRetainedFields(draft, startDate, retainedSessions),
      // The goal event stays for the next goal's plan, and for the rule that it has passed.
      sessions: plan.sessions.filter(
        (session) => isRetained(session) || session.id === GOAL_SESSION_ID,
      ),
      startDate,
      startForm: getForm({ fitness, fatigue }),
      carryOver: {
        originalStartDate: getOriginalStartDate(plan),
        startFitness: fitness,
        meanLoadWeekSByLongWeekday:
          plan.carryOver?.meanLoadWeekSByLongWeekday ?? findMeanLoadWeeksS(draft),
        lastRatingByKind: findLastRatings(plan, startDate),
      },
    },
    retiredPeriod: buildRetiredPeriod(plan, startDate, isRetained),
  };
}

function selectRetainedFields(draft, startDate, sessions) {
  const { plan } = draft;
  const isRetainedRange = (range) => !hasEndedBefore(range, startDate);
  const breakCauses = [...listIllnesses(draft), ...listTimeOff(draft)]
    .filter(isRetainedRange)
    .map(({ cause }) => cause);
  const records = selectSessionRecords(plan, sessions);
  return {
    ...records,
    reasonBySessionId: { ...selectRemovalReasons(draft, startDate), ...records.reasonBySessionId },
    weeks: [],
    illnesses: plan.illnesses.filter(isRetainedRange),
    timeOff: plan.timeOff.filter(isRetainedRange),
    handledBreakCauses: plan.handledBreakCauses.filter((cause) => breakCauses.includes(cause)),
    handledActivityIds: plan.handledActivityIds.filter(
      (id) => draft.activityById.get(id)?.date >= startDate,
    ),
    unhandledMissIds: plan.unhandledMissIds.filter(
      (id) => draft.sessionById.get(id)?.date >= startDate,
    ),
    unhandledDrops: plan.unhandledDrops.filter(({ date }) => date >= startDate),
  };
}

function buildRetiredPeriod(plan, nextStartDate, isRetained) {
  const isRetiredRange = (range) => hasEndedBefore(range, nextStartDate);
  const isInEarlierPeriod = ({ id }) =>
    id === GOAL_SESSION_ID && plan.carryOver && !plan.activityIdBySessionId[id];
  const sessions = plan.sessions.filter(
    (session) => !isRetained(session) && !isInEarlierPeriod(session),
  );
  return {
    startDate: plan.startDate,
    endDate: addDays(nextStartDate, -1),
    sessions,
    weeks: plan.weeks,
    illnesses: plan.illnesses.filter(isRetiredRange),
    timeOff: plan.timeOff.filter(isRetiredRange),
    ...selectSessionRecords(plan, sessions),
  };
}

function hasEndedBefore({ startDate, dayCount }, date) {
  return addDays(startDate, dayCount) <= date;
}

function selectSessionRecords(plan, sessions) {
  const ids = new Set(sessions.map(({ id }) => id));
  const selectEntries = (record) => filterByKey(record, (id) => ids.has(id));
  return {
    reasonBySessionId: selectEntries(plan.reasonBySessionId),
    activityIdBySessionId: selectEntries(plan.activityIdBySessionId),
    ratingBySessionId: selectEntries(plan.ratingBySessionId),
  };
}

// A phone that has not synced since a session was removed still needs the reason. Only the id is
// left of such a session, and every id but a race's holds the date.
function selectRemovalReasons({ plan, sessionById }, startDate) {
  return filterByKey(
    plan.reasonBySessionId,
    (id) => !sessionById.has(id) && id.match(DATE_PATTERN)?.[0] >= startDate,
  );
}

function filterByKey(record, isMatch) {
  return Object.fromEntries(Object.entries(record).filter(([key]) => isMatch(key)));
}

// Which weeks make the mean depends on the long ride's weekday, which new settings can still change.
function findMeanLoadWeeksS(draft) {
  return Array.from({ length: WEEK_DAY_COUNT }, (_, weekday) => {
    const settings = { ...draft.plan.settings, availableDays: [weekday] };
    return findMeanLoadWeekS({ ...draft, plan: { ...draft.plan, settings } });
  });
}

function findLastRatings({ sessions, ratingBySessionId, carryOver }, startDate) {
  const lastRatingByKind = { ...carryOver?.lastRatingByKind };
  for (const { id, kind, date } of sessions) {
    const rating = ratingBySessionId[id];
    if (rating && date < startDate) lastRatingByKind[kind] = { date, rating };
  }
  return lastRatingByKind;
}
