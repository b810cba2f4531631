import { clampNumber, floorToMinutes, HOUR_S, MINUTE_S } from '../units.js';
import { sumField } from '../values.js';
import { fitWorkout, limitWork } from '../workouts/fitWorkout.js';
import {
  createWorkout,
  ENDURANCE_RIDE,
  RECOVERY_SPIN,
  STEADY_LONG_RIDE,
} from '../workouts/library.js';
import { getFocus } from '../workouts/progressions.js';

/** @import { Phase, PlanSettings, Workout } from '../types.js' */
/** @import { Slot } from './allocateWeek.js' */

/** @typedef {Slot & { workout: Workout }} Prescription */

/** A shorter ride on the long day is an ordinary endurance ride. */
export const MIN_LONG_RIDE_S = HOUR_S;

// From 6 hours a week, 70% of the time stays at or below 75% FTP. The margin is for warm-ups.
const POLARIZED_MIN_HOURS = 6;
const MAX_WORK_SHARE = { polarized: 0.26, timeCrunched: 0.4 };

const LONG_EFFORT_MINUTES = { base: 10, build: 15, peak: 20, taper: 10, maintenance: 10 };
const MAX_EFFORT_COUNT = 4;

/** Two [workout id, % FTP] for the long ride, which alternate from week to week. */
// prettier-ignore
const LONG_EFFORTS_BY_FOCUS = {
  endurance: [['longTempo', 80], ['longClimbs', 84]],
  climbing: [['longClimbs', 84], ['longClimbs', 86]],
  gravel: [['longLowCadence', 82], ['longTempo', 80]],
  speed: [['longTempo', 82], ['longTempo', 85]],
  punch: [['longTempo', 80], ['longClimbs', 86]],
};

const TEMPO_PCT_FTP = 82;
const TEMPO_EFFORT_MINUTES = { base: 8, build: 14, peak: 15, taper: 10, maintenance: 10 };
const MAX_TEMPO_SHARE = 0.5;
const MIN_TEMPO_S = 16 * MINUTE_S;
const CADENCE_DRILLS = createWorkout('cadenceDrills', 72, 5, 2 * MINUTE_S);
const MAX_RECOVERY_SPIN_S = 75 * MINUTE_S;

/**
 * Gives each slot of a load week its workout.
 *
 * @param {PlanSettings} settings
 * @param {Slot[]} slots
 * @param {object} week
 * @param {Phase} week.phase
 * @param {number} week.weekIndex Rotates the variants.
 * @param {(slot: Slot, index: number) => Workout} week.chooseHardWorkout Called for each hard slot.
 * @returns {Prescription[]}
 */
export function prescribeWeek(settings, slots, { phase, weekIndex, chooseHardWorkout }) {
  const isPolarized = settings.hoursPerWeek >= POLARIZED_MIN_HOURS;
  const maxWorkS =
    sumField(slots, 'durationS') * MAX_WORK_SHARE[isPolarized ? 'polarized' : 'timeCrunched'];
  const hard = prescribeHardSlots(slots, chooseHardWorkout, maxWorkS);
  const long = slots
    .filter(({ type }) => type === 'long')
    .map((slot) => ({
      ...slot,
      workout: chooseLongWorkout(settings, slot, phase, weekIndex, maxWorkS - sumWorkS(hard)),
    }));

  const prescriptions = [...hard, ...long];
  for (const slot of slots.filter(({ type }) => type === 'easy')) {
    const spareWorkS = maxWorkS - sumWorkS(prescriptions);
    const workout = chooseEasyWorkout(slot, prescriptions, { phase, weekIndex, spareWorkS });
    prescriptions.push({ ...slot, workout });
  }
  return prescriptions;
}

function sumWorkS(prescriptions) {
  return prescriptions.reduce(
    (sum, { workout }) => sum + workout.repetitionCount * workout.repetitionS,
    0,
  );
}

function prescribeHardSlots(slots, chooseHardWorkout, maxWorkS) {
  const hard = slots
    .filter(({ type }) => type === 'hard')
    .map((slot, index) => ({
      ...slot,
      workout: fitWorkout(chooseHardWorkout(slot, index), slot.durationS),
    }));
  const workS = sumWorkS(hard);
  if (workS <= maxWorkS) return hard;
  return hard.map((slot) => ({
    ...slot,
    workout: limitWork(slot.workout, (sumWorkS([slot]) * maxWorkS) / workS),
  }));
}

function chooseLongWorkout({ goalEvent }, { durationS }, phase, weekIndex, spareWorkS) {
  if (durationS < MIN_LONG_RIDE_S) return ENDURANCE_RIDE;
  const repetitionS = LONG_EFFORT_MINUTES[phase] * MINUTE_S;
  const repetitionCount = Math.min(
    MAX_EFFORT_COUNT,
    Math.floor(durationS / HOUR_S),
    Math.floor(spareWorkS / repetitionS),
  );
  const isSteadyWeek = (phase === 'base' || phase === 'maintenance') && weekIndex % 3 === 0;
  if (isSteadyWeek || repetitionCount < 1) return STEADY_LONG_RIDE;
  const [id, pctFtp] = LONG_EFFORTS_BY_FOCUS[getFocus(goalEvent)][weekIndex % 2];
  return createWorkout(id, pctFtp, repetitionCount, repetitionS);
}

function chooseEasyWorkout({ day, durationS }, prescribed, { phase, weekIndex, spareWorkS }) {
  const isKeyDay = (other) => prescribed.some((slot) => slot.day === other && slot.type !== 'easy');
  const countWorkouts = (id) => prescribed.filter(({ workout }) => workout.id === id).length;

  if (isKeyDay(day - 1) && isKeyDay(day + 1)) {
    const isSpin = durationS <= MAX_RECOVERY_SPIN_S && countWorkouts(RECOVERY_SPIN.id) === 0;
    return isSpin ? RECOVERY_SPIN : ENDURANCE_RIDE;
  }

  // With fewer than two hard days, a day with rest on both sides can take some tempo.
  const hardCount = prescribed.filter(({ type }) => type === 'hard').length;
  const isFresh = !isKeyDay(day - 1) && !isKeyDay(day + 1);
  const tempoS = Math.min(durationS * MAX_TEMPO_SHARE, spareWorkS);
  if (hardCount < 2 && isFresh && tempoS >= MIN_TEMPO_S && countWorkouts('tempo') === 0) {
    return createTempoWorkout(phase, tempoS);
  }
  const hasDrills = weekIndex % 2 === 1 && countWorkouts(CADENCE_DRILLS.id) === 0;
  return hasDrills ? CADENCE_DRILLS : ENDURANCE_RIDE;
}

// A short ride has two shorter efforts, since one alone would be less than in the phase before.
function createTempoWorkout(phase, maxWorkS) {
  const effortS = TEMPO_EFFORT_MINUTES[phase] * MINUTE_S;
  const count = clampNumber(Math.floor(maxWorkS / effortS), 2, MAX_EFFORT_COUNT);
  return createWorkout(
    'tempo',
    TEMPO_PCT_FTP,
    count,
    Math.min(effortS, floorToMinutes(maxWorkS / count)),
  );
}
