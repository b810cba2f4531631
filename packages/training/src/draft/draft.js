import { toDate, toDay, toWeekday } from '../dates.js';
import { isActiveSession } from '../sessions.js';
import { RULES_BY_SPORT } from '../sports/sportRules.js';
import { compareStrings } from '../values.js';
import { summarizeDay } from './summarizeDay.js';

/** @import { Activity, LocalDate, Plan, PlanContext, PlanSettings, Reason, Session } from '../types.js' */
/** @import { DaySummary } from './summarizeDay.js' */

/**
 * The working copy of a plan. Days are day numbers, and sessions are replaced, never mutated, so
 * the plan that it came from stays intact.
 *
 * @typedef {object} Draft
 * @property {Plan} plan The plan's fields as edited so far; its `sessions` are the original ones.
 * @property {import('../sports/sportRules.js').SportRules} rules Of the plan's sport.
 * @property {number} today
 * @property {number} startDay
 * @property {number} goalDay
 * @property {number} finishS The estimated duration of the goal event.
 * @property {boolean} isLocked
 * @property {boolean} isTaperDue Set by an edit that requires the taper to be solved early.
 * @property {Map<string, Session>} sessionById
 * @property {Map<number, Session[]>} sessionsByDay
 * @property {Map<number, DaySummary>} summaryByDay The cache of getDaySummary.
 * @property {Map<string, Session>} sessionByPrescription The cache of buildPrescribedSession.
 * @property {Map<string, Activity>} activityById In date order.
 * @property {Map<number, Activity[]>} activitiesByDay
 * @property {Map<string, string>} sessionIdByActivityId
 * @property {Map<string, Reason>} reasonById Why each session changed in this draft.
 * @property {Set<string>} restoredIds Sessions whose last edit in this draft was a revert.
 * @property {Set<string>} activeCauses The events that this replan is reacting to.
 * @property {number} editCount
 */

/** The longest ride of this many days limits the next long ride. */
export const HISTORY_DAY_COUNT = 28;

const NONE = Object.freeze([]);

/**
 * @param {Pick<Plan, 'startDate'>} plan
 * @returns {LocalDate} The earliest date on which an activity can affect `plan`.
 */
export function getHistoryStartDate({ startDate }) {
  return toDate(toDay(startDate) - HISTORY_DAY_COUNT);
}

/**
 * @param {Plan} plan
 * @param {PlanContext} context
 * @returns {Draft}
 */
export function createDraft(plan, context) {
  const draft = {
    plan: {
      ...plan,
      activityIdBySessionId: { ...plan.activityIdBySessionId },
      reasonBySessionId: { ...plan.reasonBySessionId },
      adjustmentsBySessionId: { ...plan.adjustmentsBySessionId },
    },
    today: toDay(context.today),
    startDay: toDay(plan.startDate),
    isLocked: context.isAdaptationLocked === true,
    isTaperDue: false,
    sessionById: new Map(),
    sessionsByDay: new Map(),
    summaryByDay: new Map(),
    sessionByPrescription: new Map(),
    activityById: new Map(),
    activitiesByDay: new Map(),
    sessionIdByActivityId: new Map(),
    reasonById: new Map(),
    restoredIds: new Set(),
    activeCauses: new Set(),
    editCount: 0,
  };
  setSettings(draft, plan.settings);
  for (const session of plan.sessions) indexSession(draft, session);
  indexActivities(draft, context.activities ?? NONE);
  return draft;
}

function indexActivities(draft, activities) {
  const firstDate = getHistoryStartDate(draft.plan);
  const relevantActivities = activities
    .filter(({ sport, date }) => sport === draft.plan.settings.sport && date >= firstDate)
    .sort(compareActivities);
  for (const activity of relevantActivities) {
    if (draft.activityById.has(activity.id)) continue;
    const day = toDay(activity.date);
    draft.activityById.set(activity.id, activity);
    draft.activitiesByDay.set(day, [...getActivities(draft, day), activity]);
  }
}

// A fixed order makes matching, and sums of floating-point loads, independent of the input order.
function compareActivities(left, right) {
  return (
    compareStrings(left.date, right.date) ||
    right.tss - left.tss ||
    compareStrings(left.id, right.id)
  );
}

/**
 * @param {Draft} draft
 * @param {PlanSettings} settings
 */
export function setSettings(draft, settings) {
  draft.plan.settings = settings;
  draft.goalDay = toDay(settings.goalEvent.date);
  draft.rules = RULES_BY_SPORT[settings.sport];
  draft.finishS = draft.rules.estimateFinishS(settings);
}

/**
 * Adds a session to the indexes without recording a reason.
 *
 * @param {Draft} draft
 * @param {Session} session Replaces the one with the same id.
 */
export function indexSession(draft, session) {
  unindexSession(draft, session.id);
  const day = toDay(session.date);
  const otherSessions = draft.sessionsByDay.get(day);
  draft.sessionById.set(session.id, session);
  draft.summaryByDay.delete(day);
  draft.sessionsByDay.set(
    day,
    otherSessions ? [...otherSessions, session].sort(compareSessions) : [session],
  );
}

/**
 * @param {Draft} draft
 * @param {string} sessionId
 */
export function unindexSession(draft, sessionId) {
  const session = draft.sessionById.get(sessionId);
  if (!session) return;
  const day = toDay(session.date);
  draft.sessionById.delete(sessionId);
  draft.summaryByDay.delete(day);
  draft.sessionsByDay.set(
    day,
    getSessions(draft, day).filter(({ id }) => id !== sessionId),
  );
}

// Within a day, a warm-up comes before its race.
function compareSessions(left, right) {
  return (
    Number(left.kind === 'race') - Number(right.kind === 'race') ||
    compareStrings(left.id, right.id)
  );
}

/**
 * @param {Draft} draft
 * @param {number} day
 * @returns {Session[]} Sessions of any status.
 */
export function getSessions(draft, day) {
  return draft.sessionsByDay.get(day) ?? NONE;
}

/**
 * @param {Draft} draft
 * @param {number} day
 * @returns {Activity[]} The largest load first.
 */
function getActivities(draft, day) {
  return draft.activitiesByDay.get(day) ?? NONE;
}

/**
 * @param {Draft} draft
 * @param {number} firstDay
 * @param {number} lastDay Inclusive.
 * @returns {Activity[]} In date order.
 */
export function listActivities(draft, firstDay, lastDay) {
  const activities = [];
  for (let day = firstDay; day <= lastDay; day += 1) activities.push(...getActivities(draft, day));
  return activities;
}

/**
 * @param {Draft} draft
 * @param {number} firstDay
 * @param {number} lastDay Inclusive.
 * @returns {Session[]} Sessions of any status, in date order.
 */
export function listSessions(draft, firstDay, lastDay) {
  const sessions = [];
  for (let day = firstDay; day <= lastDay; day += 1) {
    const daySessions = draft.sessionsByDay.get(day);
    if (daySessions) sessions.push(...daySessions);
  }
  return sessions;
}

/**
 * @param {Draft} draft
 * @param {number} firstDay
 * @param {number} lastDay Inclusive.
 * @returns {Session[]} Active sessions with riding, in date order, without the goal event.
 */
export function listRides(draft, firstDay, lastDay) {
  return listSessions(draft, firstDay, lastDay).filter(
    (session) => isActiveSession(session) && session.durationS > 0 && session.role !== 'goalEvent',
  );
}

/**
 * The rules read every day many times and edit few, so a summary is kept until its day is edited.
 *
 * @param {Draft} draft
 * @param {number} day
 * @returns {DaySummary}
 */
export function getDaySummary(draft, day) {
  let summary = draft.summaryByDay.get(day);
  if (!summary) {
    summary = summarizeDay(getSessions(draft, day), getActivities(draft, day), day < draft.today);
    draft.summaryByDay.set(day, summary);
  }
  return summary;
}

/**
 * @param {Draft} draft
 * @param {number} day
 * @returns {Session | null} The day's active session; on a race day, the race.
 */
export function findActiveSession(draft, day) {
  return getDaySummary(draft, day).activeSession;
}

/**
 * @param {Draft} draft
 * @param {number} day
 * @returns {boolean}
 */
export function hasFinishedRide(draft, day) {
  return (
    getActivities(draft, day).length > 0 ||
    getSessions(draft, day).some(({ status }) => status === 'done')
  );
}

/**
 * @param {Draft} draft
 * @param {number} day
 * @returns {boolean} Whether `day` is one of the rider's weekdays.
 */
export function isAvailableDay(draft, day) {
  return draft.plan.settings.availableDays.includes(toWeekday(day));
}

/**
 * @param {Draft} draft
 * @param {number} day
 * @returns {number} Infinity on a day without a limit.
 */
export function getDayLimitS(draft, day) {
  return draft.plan.settings.maxDurationSByWeekday?.[toWeekday(day)] ?? Infinity;
}

/**
 * @param {Draft} draft
 * @returns {number} The last day that the plan covers.
 */
export function getEndDay(draft) {
  return toDay(draft.plan.endDate);
}
