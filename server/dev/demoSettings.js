import { addDays, createPlan, getWeekday, getWeekStartDate } from '@peakward/training';

/** @typedef {{ restDays: number[], longDay: number }} WeekLayout */

const PLAN_WEEK_COUNT = 12;
const SUBSCRIBER_ELAPSED_WEEK_COUNT = 4;
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const USUAL_REST_DAYS = [1, 3];
const USUAL_LONG_DAY = 6;
const DAY_LIMITS = { longDayS: 270 * 60, otherDayS: 90 * 60 };

export const DEMO_PROFILE = { ftpW: 250, weightKg: 74 };

/**
 * @param {WeekLayout} layout
 * @param {{ longDayS: number, otherDayS: number }} dayLimits
 * @returns {{ availableDays: number[], maxDurationSByWeekday: Record<number, number> }}
 */
export function buildAvailability({ restDays, longDay }, { longDayS, otherDayS }) {
  const availableDays = WEEKDAYS.filter((weekday) => !restDays.includes(weekday));
  const limits = availableDays.map((weekday) => [
    weekday,
    weekday === longDay ? longDayS : otherDayS,
  ]);
  return { availableDays, maxDurationSByWeekday: Object.fromEntries(limits) };
}

/**
 * @param {string} startDate
 * @returns {string} The Sunday of the plan's last week.
 */
export function getGoalDate(startDate) {
  return addDays(getWeekStartDate(startDate), PLAN_WEEK_COUNT * 7 - 1);
}

function buildSettings(startDate, layout) {
  return {
    sport: 'cycle',
    hoursPerWeek: 8,
    ...buildAvailability(layout, DAY_LIMITS),
    ...DEMO_PROFILE,
    startFitness: 45,
    longestSessionS: 150 * 60,
    goalEvent: {
      name: 'Lakes Gran Fondo',
      date: getGoalDate(startDate),
      type: 'road',
      distanceM: 120_000,
      ascentM: 1200,
    },
  };
}

// Returns every five-day week with one long day, from the most usual one on.
function listWeekLayouts() {
  const restDayPairs = WEEKDAYS.flatMap((first) =>
    WEEKDAYS.slice(first + 1).map((second) => [first, second]),
  );
  return [USUAL_LONG_DAY, 0, 5, 4, 3].flatMap((longDay) =>
    [USUAL_REST_DAYS, ...restDayPairs]
      .filter((restDays) => !restDays.includes(longDay))
      .map((restDays) => ({ restDays, longDay })),
  );
}

/**
 * @param {string} today
 * @returns {object} Settings for a 12-week plan that starts today, with today as a riding day.
 */
export function buildFreeRiderSettings(today) {
  const restDays = USUAL_REST_DAYS.includes(getWeekday(today)) ? [2, 5] : USUAL_REST_DAYS;
  return buildSettings(today, { restDays, longDay: USUAL_LONG_DAY });
}

/**
 * @param {string} today
 * @returns {string} The Monday on which a plan began that is in its fifth week today.
 */
export function getSubscriberStartDate(today) {
  return addDays(getWeekStartDate(today), -SUBSCRIBER_ELAPSED_WEEK_COUNT * 7);
}

/**
 * Finds settings whose plan has a hard session today, threshold if possible. The engine decides
 * where hard days go, so this tries week layouts until one fits.
 *
 * @param {string} today
 * @param {(layout: WeekLayout) => object} buildCandidate For a plan from `getSubscriberStartDate`.
 * @returns {object}
 */
export function findHardDaySettings(today, buildCandidate) {
  const context = { today: getSubscriberStartDate(today), activities: [] };
  const candidates = listWeekLayouts().map(buildCandidate);
  const findWithKind = (kind) =>
    candidates.find((settings) =>
      createPlan(settings, context).sessions.some(
        (session) => session.date === today && session.kind === kind,
      ),
    );
  return findWithKind('threshold') ?? findWithKind('vo2');
}

/**
 * @param {string} today
 * @param {{ startFitness: number, longestSessionS: number }} startingPoint
 * @returns {object} Settings for a cycling plan with a hard session today.
 */
export function findSubscriberSettings(today, startingPoint) {
  const startDate = getSubscriberStartDate(today);
  return findHardDaySettings(today, (layout) => ({
    ...buildSettings(startDate, layout),
    ...startingPoint,
  }));
}
