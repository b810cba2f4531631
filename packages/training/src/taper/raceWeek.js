import { toDay, toWeekday, toWeekStartDay, WEEK_DAY_COUNT } from '../dates.js';
import { listIllnesses, listTimeOff } from '../draft/breaks.js';
import { findActiveSession, isAvailableDay, listRides, listSessions } from '../draft/draft.js';
import { putSession } from '../draft/edits.js';
import { estimateWeekS } from '../load/fitness.js';
import { getFinalLongRideDay, RACE_WEEK_DAY_COUNT } from '../plan/calendar.js';
import { distributeTime } from '../plan/distributeTime.js';
import { isDayOpen, placeSession } from '../plan/placeSession.js';
import { chooseWeekTemplate, getWeekdayCapacityS } from '../plan/weekTemplate.js';
import { isAdjustableRide, isHardSession } from '../sessions.js';
import { ceilDuration, floorDuration, HOUR_S, MINUTE_S } from '../units.js';
import { sumField } from '../values.js';
import { convertToEasyRide, MIN_RIDE_S } from '../workouts/buildSession.js';
import { createWorkout, RECOVERY_SPIN } from '../workouts/library.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { BuildRange } from '../plan/placeSession.js' */
/** @import { Session } from '../types.js' */

/** Race week's share of the mean load week (Bosquet et al. 2007: volume down 41-60%). */
export const RACE_WEEK_SHARE = { target: 0.47, max: 0.55 };

const REFERENCE_WEEK_COUNT = 3;
const RIDE_CAP = { durationS: 90 * MINUTE_S, weekShare: 0.15 };
const MAX_SPIN_S = HOUR_S;

/** The days before the goal on which each short session may fall, the best first. */
export const SHARPENER_LEAD_DAYS = [5, 4, 3, 6];
const OPENERS_LEAD_DAYS = [1, 2];

const SHARPENER = {
  role: 'sharpener',
  workout: createWorkout('sharpener', 103, 4, 180),
  weight: 1,
};
const OPENERS = { role: 'openers', workout: createWorkout('openers', 110, 3, 60), weight: 0.55 };
const COMPACT_SHARPENER_WORKOUT = createWorkout('sharpener', 103, 4, 120);
const MIN_FULL_SHARPENER_S = 35 * MINUTE_S;
const MAX_OPENERS_S = 45 * MINUTE_S;
const EASY_WORKOUT = createWorkout('endurance', 62);

/**
 * @param {Draft} draft
 * @returns {number} The mean of the last three full load weeks before the final long ride's week.
 */
export function findMeanLoadWeekS(draft) {
  const finalWeekDay = toWeekStartDay(getFinalLongRideDay(draft));
  const breaks = [...listIllnesses(draft), ...listTimeOff(draft)];
  const weekStartDays = draft.plan.weeks
    .filter(({ isRecoveryWeek }) => !isRecoveryWeek)
    .map(({ startDate }) => toDay(startDate))
    .filter((day) => day >= draft.startDay && day < finalWeekDay)
    .filter((day) =>
      breaks.every((range) => range.lastDay < day || range.firstDay >= day + WEEK_DAY_COUNT),
    )
    .slice(-REFERENCE_WEEK_COUNT);
  if (weekStartDays.length === 0) return estimateWeekS(draft.plan.settings.startFitness);
  const rides = weekStartDays.flatMap((day) => listRides(draft, day, day + WEEK_DAY_COUNT - 1));
  return sumField(rides, 'durationS') / weekStartDays.length;
}

/**
 * @param {number} meanWeekS
 * @returns {number} The longest ride in race week.
 */
export function getRaceWeekRideCapS(meanWeekS) {
  return floorDuration(Math.max(RIDE_CAP.durationS, meanWeekS * RIDE_CAP.weekShare));
}

/**
 * @param {Draft} draft
 * @returns {Session[]} The rides that count towards race week's hours.
 */
export function listRaceWeekRides(draft) {
  return listRides(draft, draft.goalDay - RACE_WEEK_DAY_COUNT, draft.goalDay - 1).filter(
    ({ role }) => role !== 'finalLongRide',
  );
}

/**
 * @param {Draft} draft
 * @returns {number} How much less race week holds than the mean load week, in percent.
 */
export function getHoursCutPct(draft) {
  const meanWeekS = findMeanLoadWeekS(draft);
  const raceWeekS = sumField(listRaceWeekRides(draft), 'durationS');
  return meanWeekS > raceWeekS ? Math.round((1 - raceWeekS / meanWeekS) * 100) : 0;
}

/**
 * Plans race week: about half the hours on the usual days, with a sharpener and openers.
 *
 * @param {Draft} draft
 * @param {BuildRange} range
 */
export function planRaceWeek(draft, range) {
  const days = listOpenDays(draft, range);
  if (days.length === 0) return;
  const meanWeekS = findMeanLoadWeekS(draft);
  const budgetS = findBudgetS(draft, range, meanWeekS);
  const createSlot = (day, fields, capS = getRaceWeekRideCapS(meanWeekS)) => {
    const maxS = Math.min(capS, getWeekdayCapacityS(draft.plan.settings, toWeekday(day)));
    return { day, minS: Math.min(MIN_RIDE_S, maxS), maxS, ...fields };
  };

  const slots = [];
  const sharpenerDay = chooseSharpenerDay(draft, days);
  if (sharpenerDay !== undefined) slots.push(createSlot(sharpenerDay, SHARPENER));
  const openersDay = listRoleDays(draft, days, OPENERS.role, OPENERS_LEAD_DAYS)[0];
  if (openersDay !== undefined) slots.push(createSlot(openersDay, OPENERS, MAX_OPENERS_S));

  // The usual days keep the frequency; others are used only for time that those cannot hold.
  for (const { day, isUsual } of days) {
    const slot = createSlot(day, { role: null, weight: getEasyWeight(draft, day) });
    const isNeeded = isUsual || sumField(slots, 'maxS') < budgetS;
    const hasRoom =
      sumField(slots, 'minS') + slot.minS <= budgetS && leavesRestDay(draft, slots, day);
    if (isNeeded && hasRoom && slots.every((other) => other.day !== day)) slots.push(slot);
  }

  for (const slot of distributeTime(slots, budgetS)) {
    const workout = chooseWorkout(draft, slot);
    placeSession(draft, range, { ...slot, workout }, { role: slot.role });
  }
  if (sharpenerDay !== undefined) easeDayBefore(draft, range, sharpenerDay);
}

// The rider's usual days come first.
function listOpenDays(draft, range) {
  const { longWeekday, hardWeekdays, easyWeekdays } = chooseWeekTemplate(draft.plan.settings);
  const usualWeekdays = [longWeekday, ...hardWeekdays, ...easyWeekdays];
  const days = [];
  for (let day = draft.goalDay - RACE_WEEK_DAY_COUNT; day < draft.goalDay; day += 1) {
    if (isAvailableDay(draft, day) && isDayOpen(draft, range, day)) {
      days.push({ day, isUsual: usualWeekdays.includes(toWeekday(day)) });
    }
  }
  return [...days.filter(({ isUsual }) => isUsual), ...days.filter(({ isUsual }) => !isUsual)];
}

function leavesRestDay(draft, slots, day) {
  const weekStartDay = toWeekStartDay(day);
  const takenDays = [day, ...slots.map((slot) => slot.day)];
  for (let other = weekStartDay; other < weekStartDay + WEEK_DAY_COUNT; other += 1) {
    if (!takenDays.includes(other) && !findActiveSession(draft, other)) return true;
  }
  return false;
}

// Days of race week that have passed take their share of the hours with them.
function findBudgetS(draft, range, meanWeekS) {
  const weekS = Math.min(
    ceilDuration(meanWeekS * RACE_WEEK_SHARE.target),
    floorDuration(meanWeekS * RACE_WEEK_SHARE.max),
  );
  const leftShare = Math.min(1, (draft.goalDay - range.firstDay) / RACE_WEEK_DAY_COUNT);
  return Math.min(weekS * leftShare, weekS - sumField(listRaceWeekRides(draft), 'durationS'));
}

function listRoleDays(draft, days, role, leadDays) {
  const sessions = listSessions(draft, draft.goalDay - RACE_WEEK_DAY_COUNT, draft.goalDay - 1);
  if (sessions.some((session) => session.role === role)) return [];
  const candidates = leadDays.flatMap((leadDayCount) =>
    days.filter(({ day }) => day === draft.goalDay - leadDayCount),
  );
  return [...candidates.filter(({ isUsual }) => isUsual), ...candidates].map(({ day }) => day);
}

function chooseSharpenerDay(draft, days) {
  const candidates = listRoleDays(draft, days, SHARPENER.role, SHARPENER_LEAD_DAYS).filter(
    (day) => findActiveSession(draft, day - 1)?.kind !== 'long',
  );
  return candidates.find((day) => !findHardSession(draft, day - 1)) ?? candidates[0];
}

function findHardSession(draft, day) {
  const session = findActiveSession(draft, day);
  return session && isHardSession(session) ? session : null;
}

function easeDayBefore(draft, range, sharpenerDay) {
  const session = findHardSession(draft, sharpenerDay - 1);
  if (session && isAdjustableRide(session) && sharpenerDay > range.firstDay) {
    putSession(draft, convertToEasyRide(session), range.edit);
  }
}

// Time early in the week costs less form than time just before the goal.
function getEasyWeight({ goalDay }, day) {
  return 0.6 + (goalDay - day) / 10;
}

function chooseWorkout(draft, { day, role, workout, durationS }) {
  if (role === SHARPENER.role && durationS < MIN_FULL_SHARPENER_S) return COMPACT_SHARPENER_WORKOUT;
  if (role) return workout;
  const isSpinDay = draft.goalDay - day <= 2 || findActiveSession(draft, day - 1)?.kind === 'long';
  return isSpinDay && durationS <= MAX_SPIN_S ? RECOVERY_SPIN : EASY_WORKOUT;
}
