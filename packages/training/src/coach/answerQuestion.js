import { applyGoalEstimate } from '../course/applyGoalEstimate.js';
import { addDays, countDaysBetween, WEEK_DAY_COUNT } from '../dates.js';
import { summarizeRaceRoom } from '../race/summarizeRaceRoom.js';
import { replanSessions } from '../replan/replanSessions.js';
import { isOpenRide } from '../sessions.js';
import { explainSession } from '../summaries/explainSession.js';
import { projectFitness } from '../summaries/projectFitness.js';
import { summarizeOutlook } from '../summaries/summarizeOutlook.js';
import { buildBriefing, findBriefedEvent } from './buildBriefing.js';
import { measureAdherence } from './measureAdherence.js';
import { toChangeFacts, toReasonFacts, toSessionFacts, toThresholdFacts } from './sharedFacts.js';

/** @import { LocalDate, Plan } from '../types.js' */
/** @import { CoachInput, CoachMessage, Question } from './types.js' */

/** @type {Question[]} */
export const QUESTIONS = ['onTrack', 'whySession', 'skipSession', 'raceRoom', 'briefing'];

const ADHERENCE_DAY_COUNT = 28;
const MIN_ON_TRACK_SHARE = 0.75;
const GOAL_WARNING_CODES = [
  'illnessNearGoal',
  'goalIsStretch',
  'finalLongRideShort',
  'formOutOfBand',
];

const HASH_MODULUS = 2 ** 40 - 87;
const HASH_BASE = 257;

// A polynomial hash, whose products stay within the safe integers.
function hashText(text) {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * HASH_BASE + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash.toString(36);
}

// A race stands for its warm-up.
function findNextSession({ sessions }, today) {
  return sessions
    .filter(({ raceEntryId, kind }) => raceEntryId === null || kind === 'race')
    .find((session) => session.date >= today && isOpenRide(session));
}

function classifyProgress({ dueCount, doneCount }, warning) {
  if (doneCount < dueCount * MIN_ON_TRACK_SHARE) return 'behind';
  if (warning) return 'warning';
  return dueCount === 0 ? 'starting' : 'onTrack';
}

function buildOnTrackFacts({ plan, context }) {
  const { today } = context;
  const period = { firstDate: addDays(today, 1 - ADHERENCE_DAY_COUNT), lastDate: today };
  const { dueCount, doneCount } = measureAdherence(plan, context, period);
  const { raceDayFitness, raceDayForm } = summarizeOutlook(plan, context);
  const warning = plan.warnings.find(({ code }) => GOAL_WARNING_CODES.includes(code)) ?? null;
  const days = projectFitness(plan, context);
  const isCharted = ({ date }, index) =>
    index === 0 ||
    index === days.length - 1 ||
    countDaysBetween(date, today) % WEEK_DAY_COUNT === 0;
  return {
    verdict: classifyProgress({ dueCount, doneCount }, warning),
    periodDayCount: ADHERENCE_DAY_COUNT,
    dueCount,
    doneCount,
    daysToGoal: countDaysBetween(today, plan.settings.goalEvent.date),
    fitness: Math.round(days.find(({ date }) => date >= today).fitness),
    raceDayFitness: Math.round(raceDayFitness),
    raceDayForm,
    warning,
    history: days
      .filter(isCharted)
      .map(({ date, fitness }) => ({ date, fitness: Math.round(fitness) })),
  };
}

function buildWhySessionFacts(input) {
  const { plan, context, profile, course } = input;
  const { goalEvent } = plan.settings;
  const session = findNextSession(plan, context.today);
  return {
    thresholds: toThresholdFacts(input),
    session: toSessionFacts(applyGoalEstimate(session, { goalEvent, profile, course })),
    explanation: explainSession(plan, session.id),
  };
}

function buildSkipSessionFacts({ plan, context }) {
  const session = findNextSession(plan, context.today);
  const dryRun = replanSessions(plan, { type: 'skipSession', sessionId: session.id }, context);
  const movedCopy = dryRun.changes.find(({ after }) => after?.originalSessionId === session.id);
  return {
    session: toSessionFacts(session),
    refusal: toReasonFacts(dryRun.error, plan.settings.sport),
    movedToDate: movedCopy?.date ?? null,
    isGoalAhead: context.today <= plan.settings.goalEvent.date,
    outlookBefore: summarizeOutlook(plan, context),
    outlookAfter: summarizeOutlook(dryRun.plan, context),
    ...toChangeFacts(dryRun.changes, plan.settings.sport),
  };
}

function buildRaceRoomFacts({ plan, context }) {
  const room = summarizeRaceRoom(plan, context, context.today);
  const { weekStartDate, roomCount, replacedSession, nextWeekStartDate } = room;
  return {
    weekStartDate,
    roomCount,
    nextWeekStartDate,
    refusal: toReasonFacts(room.refusal, plan.settings.sport),
    replacedSession: replacedSession && { date: replacedSession.date, kind: replacedSession.kind },
    races: room.races.map(({ date }) => ({ date })),
    days: room.days.map(({ date, refusal }) => ({
      date,
      refusal: refusal && { code: refusal.code },
    })),
  };
}

const FACT_BUILDER_BY_QUESTION = {
  onTrack: buildOnTrackFacts,
  whySession: buildWhySessionFacts,
  skipSession: buildSkipSessionFacts,
  raceRoom: buildRaceRoomFacts,
};

/**
 * @param {Plan} plan
 * @param {LocalDate} today
 * @returns {Question[]} Those that have an answer today.
 */
export function listQuestions(plan, today) {
  const hasSession = Boolean(findNextSession(plan, today));
  const isAnswerable = {
    onTrack: today < plan.settings.goalEvent.date,
    whySession: hasSession,
    skipSession: hasSession,
    raceRoom: plan.settings.sport === 'cycle',
    briefing: Boolean(findBriefedEvent(plan, today)),
  };
  return QUESTIONS.filter((question) => isAnswerable[question]);
}

/**
 * @param {Question} question
 * @param {CoachInput} input
 * @returns {CoachMessage | null} Null unless `listQuestions` has it. The plan is never changed.
 */
export function answerQuestion(question, input) {
  const { plan, context } = input;
  if (!listQuestions(plan, context.today).includes(question)) return null;
  if (question === 'briefing') return buildBriefing(input, findBriefedEvent(plan, context.today));

  const unlockedContext = { ...context, isAdaptationLocked: false };
  const facts = FACT_BUILDER_BY_QUESTION[question]({ ...input, context: unlockedContext });
  const key = `${question}:${hashText(JSON.stringify(facts))}`;
  return { key, type: question, date: context.today, facts };
}
