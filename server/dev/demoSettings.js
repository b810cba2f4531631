import { addDays, createPlan, getWeekday, getWeekStartDate } from '@peakward/training';

const PLAN_WEEK_COUNT = 12;
const SUBSCRIBER_ELAPSED_WEEK_COUNT = 4;
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const USUAL_REST_DAYS = [1, 3];
const USUAL_LONG_DAY = 6;
const SHORT_DAY_LIMIT_S = 90 * 60;
const LONG_DAY_LIMIT_S = 270 * 60;

export const DEMO_PROFILE = { ftpW: 250, weightKg: 74 };

function buildSettings(startDate, { restDays, longDay }) {
  const availableDays = WEEKDAYS.filter((weekday) => !restDays.includes(weekday));
  const limits = availableDays.map((weekday) => [
    weekday,
    weekday === longDay ? LONG_DAY_LIMIT_S : SHORT_DAY_LIMIT_S,
  ]);
  return {
    sport: 'cycle',
    hoursPerWeek: 8,
    availableDays,
    maxDurationSByWeekday: Object.fromEntries(limits),
    ...DEMO_PROFILE,
    startFitness: 45,
    longestSessionS: 150 * 60,
    goalEvent: {
      name: 'Lakes Gran Fondo',
      date: addDays(getWeekStartDate(startDate), PLAN_WEEK_COUNT * 7 - 1),
      type: 'road',
      distanceM: 120_000,
      ascentM: 1200,
    },
  };
}

/** @returns {object[]} Every five-day week with one long day, from the most usual one on. */
export function listWeekLayouts() {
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
 * @param {{ startFitness: number, longestSessionS: number }} startingPoint
 * @returns {object}
 */
export function findSubscriberSettings(today, startingPoint) {
  const startDate = getSubscriberStartDate(today);
  const candidates = listWeekLayouts().map((layout) => ({
    ...buildSettings(startDate, layout),
    ...startingPoint,
  }));
  const findWithKind = (kind) =>
    candidates.find((settings) =>
      createPlan(settings, { today: startDate, activities: [] }).sessions.some(
        (session) => session.date === today && session.kind === kind,
      ),
    );
  return findWithKind('threshold') ?? findWithKind('vo2');
}
