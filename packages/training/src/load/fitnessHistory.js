import { addDays, countDaysBetween, listDates, WEEK_DAY_COUNT } from '../dates.js';
import { HOUR_S, roundNumber } from '../units.js';
import { compareStrings, sumField } from '../values.js';
import { advanceState, estimateStartFitness, getForm } from './fitness.js';

/** @import { Activity, LocalDate, Sport } from '../types.js' */

/** @typedef {Pick<Activity, 'date' | 'durationS' | 'tss'>} ActivityLoad */

/** Older riding says nothing about the rider's present fitness. */
const RELEVANT_DAY_COUNT = 90;

/** A long run may grow by only a tenth, so it must start from one that is recent. */
const LONGEST_SESSION_DAY_COUNT = { cycle: RELEVANT_DAY_COUNT, run: 30 };

/** Weekly hours are a mean over the time constant of fitness. */
const VOLUME_DAY_COUNT = 42;

/**
 * A history seldom starts with the rider's first ride ever. So fitness and fatigue start from the
 * weekly hours of its first six weeks, not from 0.
 *
 * @param {ActivityLoad[]} activities In any order.
 * @param {{ endDate: LocalDate, sport?: Sport }} options
 * @returns {{ date: LocalDate, tss: number, fitness: number, fatigue: number, form: number }[]}
 *   Each day from the first activity to `endDate`: its load, and the unrounded values on its morning.
 */
export function calculateFitnessHistory(activities, { endDate, sport }) {
  if (activities.length === 0) return [];
  const sortedActivities = [...activities].sort((left, right) =>
    compareStrings(left.date, right.date),
  );
  const firstDate = sortedActivities[0].date;
  const seed = estimateSeed(activities, firstDate, endDate, sport);
  let state = { fitness: seed, fatigue: seed };
  let index = 0;
  return listDates(firstDate, endDate).map((date) => {
    let tss = 0;
    for (; sortedActivities[index]?.date === date; index += 1) tss += sortedActivities[index].tss;
    const morning = state;
    state = advanceState(morning, tss);
    return {
      date,
      tss,
      fitness: morning.fitness,
      fatigue: morning.fatigue,
      form: getForm(morning),
    };
  });
}

/**
 * @param {ActivityLoad[]} activities In any order.
 * @param {LocalDate} today
 * @param {Sport} [sport] Of all `activities`.
 * @returns {{ rideCount: number, startFitness: number, longestSessionS: number,
 *   recentHoursPerWeek: number } | null} The starting point of a plan, or null without an activity
 *   in the last 90 days. The count and the longest ride are of those days, the hours of the last 42.
 *   The longest run is of the last 30.
 */
export function summarizeHistory(activities, today, sport = 'cycle') {
  const recentActivities = filterByDate(activities, addDays(today, 1 - RELEVANT_DAY_COUNT), today);
  if (recentActivities.length === 0) return null;

  const history = calculateFitnessHistory(activities, { endDate: today, sport });
  const latestActivities = filterByDate(
    recentActivities,
    addDays(today, 1 - LONGEST_SESSION_DAY_COUNT[sport]),
    today,
  );
  const volumeStartDate = history[Math.max(0, history.length - VOLUME_DAY_COUNT)].date;
  return {
    rideCount: recentActivities.length,
    startFitness: roundNumber(history[history.length - 1].fitness, 1),
    longestSessionS: Math.max(0, ...latestActivities.map(({ durationS }) => durationS)),
    recentHoursPerWeek: roundNumber(
      calculateHoursPerWeek(recentActivities, volumeStartDate, today),
      1,
    ),
  };
}

function estimateSeed(activities, firstDate, endDate, sport) {
  const dayCount = Math.min(VOLUME_DAY_COUNT - 1, countDaysBetween(firstDate, endDate));
  const lastDate = addDays(firstDate, dayCount);
  return estimateStartFitness(calculateHoursPerWeek(activities, firstDate, lastDate), sport);
}

// A span of less than a week counts as one, so that a single ride is not taken for a daily habit.
function calculateHoursPerWeek(activities, firstDate, lastDate) {
  const hours = sumField(filterByDate(activities, firstDate, lastDate), 'durationS') / HOUR_S;
  return hours / Math.max(1, (countDaysBetween(firstDate, lastDate) + 1) / WEEK_DAY_COUNT);
}

function filterByDate(activities, firstDate, lastDate) {
  return activities.filter(({ date }) => date >= firstDate && date <= lastDate);
}
