import { analyzeCourse } from '../course/analyzeCourse.js';
import { applyGoalEstimate } from '../course/applyGoalEstimate.js';
import { interpolateAltitudeM } from '../course/profile.js';
import { countDaysBetween, toDay } from '../dates.js';
import { projectState } from '../draft/projection.js';
import { getForm } from '../load/fitness.js';
import { buildRaceWarmup, WARMUP_GAP_S } from '../race/buildRaceWarmup.js';
import { isActiveSession, isOpenRide } from '../sessions.js';
import { readPlan } from '../summaries/readPlan.js';
import { projectRaceDayForm } from '../taper/raceDayForm.js';
import { FORM_BAND } from '../taper/solveTaper.js';
import { HOUR_S, MINUTE_S, roundNumber } from '../units.js';
import { planFuelling } from './planFuelling.js';
import { toThresholdFacts } from './sharedFacts.js';

/** @import { LocalDate, Plan, Session } from '../types.js' */
/** @import { CoachInput, CoachMessage } from './types.js' */

/** How many days before an event its briefing is posted unasked. */
const GOAL_LEAD_DAY_COUNT = 6;
const RACE_LEAD_DAY_COUNT = 1;

const PROFILE_STEP_COUNT = 120;

/** By event time, shortest first: the longer the event, the less is spent before it. */
const GOAL_WARMUPS = [
  { maxEventS: 1.25 * HOUR_S, rideDemand: 'sustained', runS: 15 * MINUTE_S, strideCount: 4 },
  { maxEventS: 3 * HOUR_S, rideDemand: 'long', runS: 10 * MINUTE_S, strideCount: 2 },
  { maxEventS: Infinity, rideDemand: 'steady', runS: 5 * MINUTE_S, strideCount: 0 },
];
const STRIDE_S = 20;

const CHECKLIST_BY_SETTING = {
  ride: ['bike', 'spares', 'devices', 'kit', 'bottles', 'entry', 'breakfast'],
  run: ['shoes', 'watch', 'kit', 'entry', 'breakfast'],
  virtual: ['trainer', 'platform', 'fan', 'bottles'],
};

/** Every item that a checklist can hold. */
export const CHECKLIST_ITEMS = [...new Set(Object.values(CHECKLIST_BY_SETTING).flat()), 'food'];

const isGoal = ({ role }) => role === 'goalEvent';

function isBriefingDue(event, today) {
  const leadDayCount = isGoal(event) ? GOAL_LEAD_DAY_COUNT : RACE_LEAD_DAY_COUNT;
  return countDaysBetween(today, event.date) <= leadDayCount;
}

function listUpcomingEvents({ sessions }, today) {
  return sessions.filter(
    (session) => session.kind === 'race' && session.date >= today && isOpenRide(session),
  );
}

/**
 * @param {Plan} plan
 * @param {LocalDate} today
 * @returns {Session[]} The events whose briefing is posted unasked.
 */
export function listDueEvents(plan, today) {
  return listUpcomingEvents(plan, today).filter((event) => isBriefingDue(event, today));
}

/**
 * @param {Plan} plan
 * @param {LocalDate} today
 * @returns {Session | undefined} What a rider who asks is briefed on: an event that is due, else
 *   the goal, else the next virtual race.
 */
export function findBriefedEvent(plan, today) {
  const events = listUpcomingEvents(plan, today);
  return listDueEvents(plan, today)[0] ?? events.find(isGoal) ?? events[0];
}

function getBriefingKeyPrefix({ id, raceEntryId, date }) {
  return `briefing:${raceEntryId ?? id}:${date}:`;
}

/**
 * @param {Pick<CoachMessage, 'key' | 'type' | 'facts'>} message
 * @param {Plan} plan
 * @returns {boolean} Whether `message` is the briefing of an event that was removed, skipped or
 *   moved to another date. False for an event before `plan.startDate`, which the plan cannot hold.
 */
export function isObsoleteBriefing({ key, type, facts }, plan) {
  if (type !== 'briefing' || facts.eventDate < plan.startDate) return false;
  return !plan.sessions
    .filter(({ kind, status }) => kind === 'race' && status !== 'skipped')
    .some((event) => key.startsWith(getBriefingKeyPrefix(event)));
}

function summarizeForm({ plan, context }, event) {
  const draft = readPlan(plan, context);
  const state = projectState(draft, toDay(event.date));
  const form = isGoal(event) ? projectRaceDayForm(draft) : roundNumber(getForm(state));
  const { min: minFreshForm, max: maxFreshForm } = FORM_BAND;
  const belowVerdict = form < minFreshForm ? 'tired' : 'fresh';
  return {
    verdict: form > maxFreshForm ? 'rested' : belowVerdict,
    raceDayForm: form,
    raceDayFitness: Math.round(state.fitness),
    minFreshForm,
    maxFreshForm,
  };
}

function toWarmupFacts({ durationS, workout, intervals }) {
  return { durationS, gapS: WARMUP_GAP_S, workout, intervals };
}

function planWarmup(plan, event, raceDayForm) {
  if (!isGoal(event)) {
    const warmup = plan.sessions.find(
      (session) =>
        session.raceEntryId === event.raceEntryId &&
        session.kind === 'warmup' &&
        isActiveSession(session),
    );
    return warmup ? toWarmupFacts(warmup) : null;
  }
  const { rideDemand, runS, strideCount } = GOAL_WARMUPS.find(
    ({ maxEventS }) => event.durationS <= maxEventS,
  );
  if (plan.settings.sport !== 'run') return toWarmupFacts(buildRaceWarmup(rideDemand, raceDayForm));
  const workout = { repetitionCount: strideCount, repetitionS: strideCount > 0 ? STRIDE_S : 0 };
  return toWarmupFacts({ durationS: runS, workout, intervals: null });
}

function downsampleProfile(course) {
  return Array.from({ length: PROFILE_STEP_COUNT + 1 }, (_, index) =>
    Math.round(interpolateAltitudeM(course, (course.distanceM * index) / PROFILE_STEP_COUNT)),
  );
}

function summarizeCourse({ plan, profile: { ftpW, weightKg }, course }) {
  const goalType = plan.settings.goalEvent.type;
  const { surface, finish, climbs, decision } = analyzeCourse(course, { ftpW, weightKg, goalType });
  return {
    distanceM: course.distanceM,
    ascentM: course.ascentM,
    altitudesM: course.altitudesM && downsampleProfile(course),
    surface,
    finish,
    decision,
    climbs,
  };
}

function getSetting(plan, event) {
  if (!isGoal(event)) return 'virtual';
  return plan.settings.sport === 'run' ? 'run' : 'ride';
}

/**
 * An event has two keys: one for the preview that a rider asks for early, and one once it is due.
 *
 * @param {CoachInput} input
 * @param {Session} plannedEvent The goal event or a virtual race.
 * @returns {CoachMessage}
 */
export function buildBriefing(input, plannedEvent) {
  const { plan, context, profile } = input;
  const { goalEvent } = plan.settings;
  const event = applyGoalEstimate(plannedEvent, { goalEvent, profile, course: input.course });
  const hasCourse = isGoal(event) && Boolean(goalEvent.courseId);
  const course = hasCourse && input.course ? summarizeCourse(input) : null;
  const { durationS } = event;
  const form = summarizeForm(input, event);
  const fuelling = planFuelling(durationS);
  const setting = getSetting(plan, event);
  const isPreview = !isBriefingDue(event, context.today);
  return {
    key: `${getBriefingKeyPrefix(event)}${isPreview ? 'preview' : 'due'}`,
    type: 'briefing',
    date: context.today,
    facts: {
      name: isGoal(event) ? goalEvent.name : (event.raceEntry?.name ?? null),
      eventDate: event.date,
      setting,
      raceProfile: event.raceEntry?.type === 'group' ? 'group' : (event.raceEntry?.profile ?? null),
      isPreview,
      isCourseMissing: hasCourse && !course,
      durationS,
      targetPctFtp: isGoal(event) && !course?.finish ? event.workout.targetPctFtp : null,
      thresholds: toThresholdFacts(input),
      form,
      course,
      fuelling,
      warmup: planWarmup(plan, event, form.raceDayForm),
      checklist: [...CHECKLIST_BY_SETTING[setting], ...(fuelling ? ['food'] : [])],
    },
  };
}
