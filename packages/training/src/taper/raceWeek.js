import { toWeekday, toWeekStartDay, WEEK_DAY_COUNT } from '../dates.js';
import { findActiveSession, getSessions, isAvailableDay, listSessions } from '../draft/draft.js';
import { putSession, removeSession } from '../draft/edits.js';
import { projectState } from '../draft/projection.js';
import { getForm } from '../load/fitness.js';
import { RACE_WEEK_DAY_COUNT } from '../plan/calendar.js';
import { distributeTime } from '../plan/distributeTime.js';
import { isDayOpen, placeSession } from '../plan/placeSession.js';
import { chooseWeekTemplate } from '../plan/weekTemplate.js';
import { isAdjustableRide, isHardSession } from '../sessions.js';
import { HOUR_S, MINUTE_S } from '../units.js';
import { sumField } from '../values.js';
import { convertToEasyRide, MIN_RIDE_S } from '../workouts/buildSession.js';
import {
  findMeanLoadWeekS,
  findRaceWeekRideLimitS,
  getRaceWeekBudgetS,
  listRaceWeekRides,
  MAX_RACE_WEEK_SHARE,
  MIN_RACE_WEEK_SHARE,
  SPIN_LEAD_DAY_COUNT,
} from './raceWeekVolume.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { BuildRange } from '../plan/placeSession.js' */

/** The two ends of race week's range: its share of the mean load week, and its easy rides. */
const LIGHT_WEEK = { name: 'light', share: MIN_RACE_WEEK_SHARE, maxSpinS: HOUR_S };
const FULL_WEEK = { name: 'full', share: MAX_RACE_WEEK_SHARE, maxSpinS: 0 };

/** A light week that would lift form above this wastes fitness. */
const MAX_LIGHT_WEEK_FORM = 18;

/** The days before the goal on which each short session may fall, the best first. */
export const SHARPENER_LEAD_DAYS = [5, 4, 3, 6];
const OPENERS_LEAD_DAYS = [1, 2];

const SHARPENER = { role: 'sharpener', weight: 1 };
const OPENERS = { role: 'openers', weight: 0.55 };
const MIN_FULL_SHARPENER_S = 35 * MINUTE_S;

/**
 * Plans race week: about half the hours on the usual days, with a sharpener and openers.
 *
 * @param {Draft} draft
 * @param {BuildRange} range
 */
export function planRaceWeek(draft, range) {
  const days = listOpenDays(draft, range);
  if (days.length === 0) return;
  fillDays(draft, range, days, LIGHT_WEEK);
  if (getForm(projectState(draft, draft.goalDay)) <= MAX_LIGHT_WEEK_FORM) return;

  for (const { id } of days.flatMap(({ day }) => getSessions(draft, day))) {
    removeSession(draft, id, range.edit);
  }
  fillDays(draft, range, days, FULL_WEEK);
}

function fillDays(draft, range, days, profile) {
  const meanWeekS = findMeanLoadWeekS(draft);
  const budgetS = findBudgetS(draft, range, meanWeekS, profile.share);
  const createSlot = (day, fields) => {
    const maxS = findRaceWeekRideLimitS(draft, { day, role: fields.role }, meanWeekS);
    return { day, minS: Math.min(MIN_RIDE_S, maxS), maxS, ...fields };
  };

  const slots = [];
  const sharpenerDay = chooseSharpenerDay(draft, days);
  if (sharpenerDay !== undefined) slots.push(createSlot(sharpenerDay, SHARPENER));
  const openersDay = listRoleDays(draft, days, OPENERS.role, OPENERS_LEAD_DAYS)[0];
  if (openersDay !== undefined) slots.push(createSlot(openersDay, OPENERS));

  // The usual days keep the frequency; others are used only for time that those cannot hold.
  for (const { day, isUsual } of days) {
    const slot = createSlot(day, { role: null, weight: getEasyWeight(draft, day) });
    const isNeeded = isUsual || sumField(slots, 'maxS') < budgetS;
    const hasRoom =
      sumField(slots, 'minS') + slot.minS <= budgetS && leavesRestDay(draft, slots, day);
    if (isNeeded && hasRoom && slots.every((other) => other.day !== day)) slots.push(slot);
  }

  for (const slot of distributeTime(slots, budgetS)) {
    const workout = chooseWorkout(draft, slot, profile);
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
  for (let otherDay = weekStartDay; otherDay < weekStartDay + WEEK_DAY_COUNT; otherDay += 1) {
    if (!takenDays.includes(otherDay) && !findActiveSession(draft, otherDay)) return true;
  }
  return false;
}

// Days of race week that have passed take their share of the hours with them.
function findBudgetS(draft, range, meanWeekS, share) {
  const weekS = getRaceWeekBudgetS(meanWeekS, share);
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

function chooseWorkout(draft, { day, role, durationS }, { name, maxSpinS }) {
  const { workouts, taper } = draft.rules;
  if (role === SHARPENER.role && durationS < MIN_FULL_SHARPENER_S) return workouts.compactSharpener;
  if (role) return workouts[role];
  const isSpinDay =
    draft.goalDay - day <= SPIN_LEAD_DAY_COUNT ||
    findActiveSession(draft, day - 1)?.kind === 'long';
  return isSpinDay && durationS <= maxSpinS
    ? workouts.recovery
    : { ...workouts.easy, targetPctFtp: taper.easyPct[name] };
}
