import { WEEK_DAY_COUNT } from '../dates.js';
import { listRides } from '../draft/draft.js';
import { DEFAULT_TSS_PER_HOUR } from '../load/fitness.js';
import { calculatePlannedTss } from '../load/intensity.js';
import { floorDuration, floorToMinutes, HOUR_S } from '../units.js';
import { sumField } from '../values.js';
import { buildIntervals } from '../workouts/buildIntervals.js';
import { createWorkout } from '../workouts/library.js';
import { allocateUsualWeek } from './allocateWeek.js';
import { placeSession } from './placeSession.js';
import { MIN_LONG_RIDE_S } from './prescribeWeek.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { BuildRange } from './placeSession.js' */
/** @import { WeekTemplate } from './weekTemplate.js' */

// Hours and load both belong at 55-70% of the week before. Easy riding has less load an hour, so
// the hours sit near the top of that range, and the power rises until the load is inside it.
const DURATION_SHARE = 0.7;
const MIN_TSS_SHARE = 0.552;
const STEADY_PCT_FTP_OPTIONS = [62, 65, 68, 70, 72, 74, 75];

/** A previous week below this share of the budget was disrupted and is no guide. */
const MIN_REFERENCE_SHARE = 0.7;

/**
 * @param {Draft} draft
 * @param {BuildRange} range
 * @param {{ template: WeekTemplate, weekStartDay: number, budgetS: number }} week `budgetS` is
 *   that of a load week.
 */
export function planRecoveryWeek(draft, range, { template, weekStartDay, budgetS }) {
  const reference = findReferenceWeek(draft, weekStartDay, budgetS);
  const weekS = floorDuration(reference.durationS * DURATION_SHARE);
  const slots = allocateUsualWeek(draft, template, { weekStartDay, budgetS: weekS, hardCount: 0 });

  const findPctFtp = () =>
    STEADY_PCT_FTP_OPTIONS.find((option) => sumTss(slots, option) >= reference.tss * MIN_TSS_SHARE);
  let pctFtp = findPctFtp();
  if (!pctFtp) {
    // In a very small week, the minutes that were lost to rounding make the difference.
    const [long] = slots;
    const spareS = floorToMinutes(
      reference.durationS * DURATION_SHARE - sumField(slots, 'durationS'),
    );
    long.durationS = Math.min(long.durationS + spareS, long.maxS);
    pctFtp = findPctFtp() ?? Math.max(...STEADY_PCT_FTP_OPTIONS);
  }
  for (const slot of slots) {
    placeSession(draft, range, { ...slot, workout: createSteadyWorkout(slot, pctFtp) });
  }
}

function findReferenceWeek(draft, weekStartDay, budgetS) {
  const rides = listRides(draft, weekStartDay - WEEK_DAY_COUNT, weekStartDay - 1);
  const durationS = sumField(rides, 'durationS');
  const isDisrupted =
    weekStartDay <= draft.today + WEEK_DAY_COUNT && durationS < budgetS * MIN_REFERENCE_SHARE;
  if (isDisrupted || durationS === 0 || durationS > budgetS) {
    return { durationS: budgetS, tss: (budgetS / HOUR_S) * DEFAULT_TSS_PER_HOUR };
  }
  return { durationS, tss: sumField(rides, 'plannedTss') };
}

function createSteadyWorkout({ type, durationS }, pctFtp) {
  const isLong = type === 'long' && durationS >= MIN_LONG_RIDE_S;
  return createWorkout(isLong ? 'longSteady' : 'endurance', pctFtp);
}

function sumTss(slots, pctFtp) {
  return slots.reduce(
    (sum, slot) =>
      sum + calculatePlannedTss(buildIntervals(createSteadyWorkout(slot, pctFtp), slot.durationS)),
    0,
  );
}
