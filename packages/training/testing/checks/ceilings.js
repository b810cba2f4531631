/**
 * Invariants 6 to 9: what every version of a plan must satisfy. A breach counts only while the
 * engine can still repair it, which is while a pending session that it prescribed is involved.
 */
import {
  addDays,
  filterByWeek,
  getWeekday,
  getWeekStart,
  HOUR_S,
  isInRanges,
  listDates,
  MINUTE_S,
} from '../calendar.js';
import { advanceFitness, getLongestRecentRideS, projectFitness } from '../fitness.js';
import {
  formatSession,
  isHard,
  isPending,
  isRiderChoice,
  listPrescribedRides,
  listRides,
  sumField,
} from '../sessions.js';
import { getSportLimits } from '../sportLimits.js';

/** @typedef {import('../season.js').Step} Step */

const FLOAT_TOLERANCE = 1e-6;

const listDistinctDates = (items) => [...new Set(items.map(({ date }) => date))];

function listOpenWeeks(plan) {
  const rides = listPrescribedRides(plan);
  const weekStarts = new Set(rides.filter(isPending).map(({ date }) => getWeekStart(date)));
  return [...weekStarts].map((weekStart) => ({ weekStart, rides: filterByWeek(rides, weekStart) }));
}

function isDressRehearsal(plan, { role }) {
  return role === 'finalLongRide' && getSportLimits(plan).hasDressRehearsal;
}

function isDressRehearsalWeek(plan, weekStart) {
  return filterByWeek(plan.sessions, weekStart).some((session) => isDressRehearsal(plan, session));
}

function listHardActivities({ activities }) {
  return activities.filter(({ rideType }) => rideType === 'hard');
}

/**
 * Invariant 6: no hard sessions on consecutive dates, and none the day after a long session.
 *
 * @param {Step} step
 */
function* checkSpacing({ plan, context }) {
  const rides = listRides(plan);
  const hardSessionDates = new Set(listDistinctDates(rides.filter(isHard)));
  const longSessionDates = new Set(listDistinctDates(rides.filter(({ kind }) => kind === 'long')));
  const hardActivityDates = new Set(listDistinctDates(listHardActivities(context)));
  for (const session of rides.filter(isHard).filter(isPending)) {
    const dayBefore = addDays(session.date, -1);
    // The goal event cannot move, whatever the rider has already ridden on the day before.
    const isUnavoidable = session.role === 'goalEvent' && dayBefore <= context.today;
    if (hardSessionDates.has(dayBefore) && !isUnavoidable) {
      yield `${formatSession(session)} follows a hard session`;
    } else if (longSessionDates.has(dayBefore) && !isUnavoidable) {
      yield `${formatSession(session)} follows a long session`;
    } else if (hardActivityDates.has(dayBefore) && !isRiderChoice(session)) {
      yield `${formatSession(session)} follows a hard ride`;
    }
  }
}

/**
 * Invariant 6: at most 2 hard days a week, 1 below 5 hours or 3 days, 0 in a recovery week.
 *
 * @param {Step} step
 */
function* checkHardDayCount({ plan, context }) {
  const { hoursPerWeek, availableDays } = plan.settings;
  const loadWeekLimit = hoursPerWeek < 5 || availableDays.length < 3 ? 1 : 2;
  const chosenDates = listDistinctDates(listRides(plan).filter(isRiderChoice).filter(isHard));
  const hardActivities = listHardActivities(context).filter(
    ({ date }) => !chosenDates.includes(date),
  );
  for (const { weekStart, rides } of listOpenWeeks(plan)) {
    const hardRides = rides.filter(isHard);
    const week = plan.weeks.find(({ startDate }) => startDate === weekStart);
    const limit = week?.isRecoveryWeek ? 0 : loadWeekLimit;
    const dates = listDistinctDates([...hardRides, ...filterByWeek(hardActivities, weekStart)]);
    if (dates.length > limit && hardRides.some(isPending)) {
      yield `week ${weekStart} has ${dates.length} hard days, limit ${limit}`;
    }
  }
}

/**
 * Invariant 6: every week has a rest day.
 *
 * @param {Step} step
 */
function* checkRestDay({ plan }) {
  for (const { weekStart, rides } of listOpenWeeks(plan)) {
    if (listDistinctDates(rides).length === 7) yield `week ${weekStart} has no rest day`;
  }
}

/**
 * Invariant 7: weekly hours are a ceiling, except in the dress rehearsal's week.
 *
 * @param {Step} step
 */
function* checkWeeklyHours({ plan }) {
  for (const { weekStart, rides } of listOpenWeeks(plan)) {
    const hours = sumField(rides, 'durationS') / HOUR_S;
    if (hours > plan.settings.hoursPerWeek && !isDressRehearsalWeek(plan, weekStart)) {
      yield `week ${weekStart} has ${hours.toFixed(2)} h, limit ${plan.settings.hoursPerWeek}`;
    }
  }
}

/**
 * Invariant 7: rides use available days, outside illness and time off, within the day limit.
 *
 * @param {Step} step
 */
function* checkDayLimits({ plan }) {
  const { availableDays, maxDurationSByWeekday } = plan.settings;
  const rides = listPrescribedRides(plan).filter(isPending);
  for (const date of listDistinctDates(rides)) {
    const weekday = getWeekday(date);
    const dayRides = rides.filter((ride) => ride.date === date);
    const limitS = maxDurationSByWeekday?.[weekday] ?? Infinity;
    const label = formatSession(dayRides[0]);
    if (!availableDays.includes(weekday)) yield `${label} is on an unavailable day`;
    if (sumField(dayRides, 'durationS') > limitS) yield `${label} exceeds ${limitS} s`;
    if (isInRanges(date, plan.illnesses)) yield `${label} is on an ill day`;
    if (isInRanges(date, plan.timeOff)) yield `${label} is in time off`;
  }
}

/**
 * Invariant 8: planned fitness gains at most 5 a week (running: 3), except in the dress rehearsal's week.
 * Load that the rider added beyond the plan is not planned fitness.
 *
 * @param {Step} step
 */
function* checkRamp(step) {
  const { plan, context } = step;
  const getMorning = projectFitness(step);
  for (const { weekStart, rides } of listOpenWeeks(plan)) {
    const dates = listDates(weekStart, 7).filter((date) => date >= plan.startDate);
    const dailyTss = dates.map((date) => {
      const isOnDate = (item) => item.date === date;
      const plannedTss = sumField(rides.filter(isOnDate), 'plannedTss');
      if (date >= context.today) return plannedTss;
      return Math.min(plannedTss, sumField(context.activities.filter(isOnDate), 'tss'));
    });
    const { fitness } = getMorning(dates[0]);
    const gain = advanceFitness(fitness, dailyTss) - fitness;
    const { maxWeeklyFitnessGain } = getSportLimits(plan);
    if (gain > maxWeeklyFitnessGain + FLOAT_TOLERANCE && !isDressRehearsalWeek(plan, weekStart)) {
      yield `week ${weekStart} gains ${gain.toFixed(2)} fitness`;
    }
  }
}

/**
 * Invariant 9: a long ride adds at most 30 minutes to the recent longest, up to 6 hours, and a
 * long run a tenth, up to 3 hours.
 *
 * @param {Step} step
 */
function* checkLongRideGrowth(step) {
  const longRides = listPrescribedRides(step.plan).filter(
    (ride) => ride.kind === 'long' && !isDressRehearsal(step.plan, ride) && isPending(ride),
  );
  for (const ride of longRides) {
    const limitS = getSportLimits(step.plan).getLongRideLimitS(
      getLongestRecentRideS(step, ride.date),
    );
    if (ride.durationS > limitS) yield `${formatSession(ride)} exceeds ${limitS / MINUTE_S} min`;
  }
}

export const CEILING_CHECKS = [
  checkSpacing,
  checkHardDayCount,
  checkRestDay,
  checkWeeklyHours,
  checkDayLimits,
  checkRamp,
  checkLongRideGrowth,
];
