import {
  addDays,
  answerQuestion,
  buildBriefing,
  buildReplanMessage,
  buildWeekAhead,
  listActivityMessages,
  listDueEvents,
  listFtpMessages,
  listQuestions,
  listWeekReviews,
  summarizeOutlook,
} from '../src/index.js';
import { buildCourse, buildCourseWithoutElevation } from './courses.js';

/** @import { CoachInput, CoachMessage } from '../src/coach/types.js' */
/** @import { Step } from './season.js' */

export const COACH_PROFILE = {
  ftpW: 250,
  weightKg: 75,
  hasPowerMeter: true,
  thresholdHr: 168,
  thresholdPaceSPerKm: 285,
};

export const HILLY_COURSE = buildCourse(
  [20_000, 0],
  [8000, 5],
  [8000, -5],
  [30_000, 0],
  [5000, 8],
  [5000, -8],
  [14_000, 0],
);

const PROFILES = [
  COACH_PROFILE,
  { ...COACH_PROFILE, ftpW: 187, thresholdPaceSPerKm: 341, hasPowerMeter: false },
  { ...COACH_PROFILE, ftpW: null, thresholdPaceSPerKm: null },
  { ...COACH_PROFILE, ftpW: 313, weightKg: 68 },
];

const COURSES = [
  HILLY_COURSE,
  null,
  buildCourse([40_000, 0]),
  buildCourseWithoutElevation(60_000),
  undefined,
];

/**
 * @param {Pick<Step, 'plan' | 'context'>} step
 * @param {Partial<CoachInput>} [overrides] A `course`, even a null one, is attached to the goal.
 * @returns {CoachInput}
 */
export function buildCoachInput({ plan, context }, { profile = COACH_PROFILE, course } = {}) {
  const courseId = course === undefined ? null : 'course-1';
  const settings = { ...plan.settings, goalEvent: { ...plan.settings.goalEvent, courseId } };
  return { plan: { ...plan, settings }, context, profile, course: course ?? null };
}

function buildReplan({ plan, context, trigger, changes, previous }) {
  return buildReplanMessage(
    { planId: 'plan-1', settings: plan.settings },
    {
      version: plan.version,
      appliedOn: context.today,
      cause: trigger,
      changes,
      outlookBefore: summarizeOutlook(previous.plan, context),
      outlookAfter: summarizeOutlook(plan, context),
    },
  );
}

// Loads and best powers vary with the index, so that each verdict and record occurs.
function listVariedActivityMessages({ plan, context }) {
  const entries = context.activities.slice(0, 20).map((activity, index) => ({
    activity: {
      ...activity,
      loadMethod: 'power',
      tss: activity.tss * [1, 0.7, 0.87, 1.3, 1.05][index % 5],
    },
    powersW: [800, 420, 300, 240].map((powerW) =>
      plan.settings.sport === 'cycle' ? powerW + ((index * powerW) % 37) : null,
    ),
  }));
  const noBests = { activityCount: 0, longestS: 0, powersW: [null, null, null, null] };
  return listActivityMessages(plan, entries, noBests);
}

/**
 * @param {Step[]} steps Of a simulated season.
 * @param {number} variant Selects the rider's profile, the course and the FTP history.
 * @returns {CoachMessage[]} Every post and every answer that the season gives rise to, by key.
 */
export function listSeasonMessages(steps, variant) {
  const overrides = {
    profile: PROFILES[variant % PROFILES.length],
    course: COURSES[variant % COURSES.length],
  };
  const lastStep = steps[steps.length - 1];
  const { startDate, settings } = lastStep.plan;
  const ftpEntries = [230, 241 + variant, 236].map((ftpW, index) => ({
    date: addDays(startDate, index * 17),
    ftpW,
  }));
  const listStepMessages = (step) => {
    const input = buildCoachInput(step, overrides);
    const { today } = step.context;
    return [
      buildWeekAhead(input),
      step.changes.length > 0 && buildReplan(step),
      ...listDueEvents(step.plan, today).map((event) => buildBriefing(input, event)),
      ...listQuestions(step.plan, today).map((question) => answerQuestion(question, input)),
    ];
  };
  const messages = [
    ...steps.flatMap(listStepMessages),
    ...listWeekReviews(buildCoachInput(lastStep, overrides), startDate),
    ...listVariedActivityMessages(lastStep),
    ...(settings.sport === 'cycle' ? listFtpMessages(ftpEntries, startDate) : []),
  ].filter(Boolean);
  return [...new Map(messages.map((message) => [message.key, message])).values()];
}
