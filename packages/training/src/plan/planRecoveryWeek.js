import { WEEK_DAY_COUNT } from '../dates.js';
import { listRides } from '../draft/draft.js';
import { floorDuration, floorToMinutes, HOUR_S } from '../units.js';
import { sumField } from '../values.js';
import { allocateUsualWeek } from './allocateWeek.js';
import { buildPrescribedSession } from './buildPrescribedSession.js';
import { findShareOfLongestS } from './longRideLimit.js';
import { placeSession } from './placeSession.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { BuildRange } from './placeSession.js' */
/** @import { WeekTemplate } from './weekTemplate.js' */

// Hours and load both belong at 55-70% of the week before. The hours sit near the top of that
// range, and the intensity rises until the load is inside it.
const MIN_TSS_SHARE = 0.552;

/** A previous week below this share of the budget was disrupted and is no guide. */
const MIN_REFERENCE_SHARE = 0.7;

/**
 * @param {Draft} draft
 * @param {BuildRange} range
 * @param {{ template: WeekTemplate, weekStartDay: number, budgetS: number }} week `budgetS` is
 *   that of a load week.
 */
export function planRecoveryWeek(draft, range, { template, weekStartDay, budgetS }) {
  const { rules } = draft;
  const { durationShare, maxLongShare, pctOptions, smallWeekPctOptions = [] } = rules.recoveryWeek;
  const reference = findReferenceWeek(draft, weekStartDay, budgetS);
  const weekS = floorDuration(reference.durationS * durationShare);
  const maxLongS = findShareOfLongestS(draft, weekStartDay, maxLongShare);
  const slots = allocateUsualWeek(draft, template, {
    weekStartDay,
    budgetS: weekS,
    hardCount: 0,
    maxLongS,
  });

  const findPctFtp = (options) =>
    options.find((option) => sumTss(draft, slots, option) >= reference.tss * MIN_TSS_SHARE);
  let pctFtp = findPctFtp(pctOptions);
  if (!pctFtp) {
    // In a very small week, the minutes that were lost to rounding make the difference.
    const [long] = slots;
    // Rounded, as 5400 × 0.7 is just below 3780 in floating point and would lose a minute.
    const maxWeekS = Math.round(reference.durationS * durationShare);
    const spareS = floorToMinutes(maxWeekS - sumField(slots, 'durationS'));
    long.durationS = Math.min(long.durationS + spareS, long.maxS);
    pctFtp = findPctFtp([...pctOptions, ...smallWeekPctOptions]) ?? Math.max(...pctOptions);
  }
  for (const slot of slots) {
    placeSession(draft, range, { ...slot, workout: createSteadyWorkout(rules, slot, pctFtp) });
  }
}

function findReferenceWeek(draft, weekStartDay, budgetS) {
  const rides = listRides(draft, weekStartDay - WEEK_DAY_COUNT, weekStartDay - 1);
  const durationS = sumField(rides, 'durationS');
  const isDisrupted =
    weekStartDay <= draft.today + WEEK_DAY_COUNT && durationS < budgetS * MIN_REFERENCE_SHARE;
  if (isDisrupted || durationS === 0 || durationS > budgetS) {
    return { durationS: budgetS, tss: (budgetS / HOUR_S) * draft.rules.tssPerHour };
  }
  return { durationS, tss: sumField(rides, 'plannedTss') };
}

function createSteadyWorkout({ longRide, workouts }, { type, durationS }, pctFtp) {
  const isLong = type === 'long' && durationS >= longRide.minS;
  return { ...(isLong ? workouts.long : workouts.easy), targetPctFtp: pctFtp };
}

function sumTss(draft, slots, pctFtp) {
  const sessions = slots.map((slot) =>
    buildPrescribedSession(draft, createSteadyWorkout(draft.rules, slot, pctFtp), slot.durationS),
  );
  return sumField(sessions, 'plannedTss');
}
