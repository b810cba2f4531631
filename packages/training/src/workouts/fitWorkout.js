import { getWorkoutRules } from '../sports/sportRules.js';
import { clampNumber, MINUTE_S } from '../units.js';
import { WORKOUT_TEMPLATES } from './library.js';

/** @import { Workout } from '../types.js' */

export const FULL_WARMUP_S = 15 * MINUTE_S;
export const FULL_COOLDOWN_S = 10 * MINUTE_S;

/** Efforts inside a steady ride take at most this share of it. */
const MAX_EMBEDDED_WORK_SHARE = { long: 1 / 3, other: 1 / 2 };

/**
 * @param {Workout} workout
 * @returns {number} The rest between two efforts, in whole minutes.
 */
export function getRestS({ id, repetitionS }) {
  const { restShare, maxRestS } = WORKOUT_TEMPLATES[id];
  const restS = Math.round((repetitionS * restShare) / MINUTE_S) * MINUTE_S;
  return clampNumber(restS, MINUTE_S, maxRestS);
}

/**
 * @param {Workout} workout Of the `intervals` layout.
 * @returns {number} The efforts and the rests between them.
 */
export function getMainSetS(workout) {
  const { repetitionCount, repetitionS } = workout;
  return repetitionCount * repetitionS + (repetitionCount - 1) * getRestS(workout);
}

/**
 * Trims the main set to a duration and keeps its power.
 *
 * @param {Workout} workout
 * @param {number} durationS
 * @returns {Workout}
 */
export function fitWorkout(workout, durationS) {
  const { layout, kind, marginS: ownMarginS } = WORKOUT_TEMPLATES[workout.id];
  const { minMargin, workouts } = getWorkoutRules(workout);
  if (layout === 'intervals') {
    const marginS =
      ownMarginS ?? clampNumber(durationS * minMargin.share, minMargin.minS, minMargin.maxS);
    let fittedWorkout = workout;
    while (getMainSetS(fittedWorkout) > durationS - marginS && canTrim(fittedWorkout)) {
      fittedWorkout = trimOnce(fittedWorkout);
    }
    return fittedWorkout;
  }
  if (layout !== 'embedded') return workout;

  const maxWorkS = durationS * MAX_EMBEDDED_WORK_SHARE[kind === 'long' ? 'long' : 'other'];
  const maxCount = Math.floor(maxWorkS / workout.repetitionS);
  if (maxCount >= workout.repetitionCount) return workout;
  if (maxCount > 0) return { ...workout, repetitionCount: maxCount };
  return kind === 'long' ? workouts.long : workouts.easy;
}

/**
 * @param {Workout} workout
 * @param {number} maxWorkS
 * @returns {Workout} The largest main set of at most `maxWorkS`; of two equal ones, the one with
 *   fewer repetitions. Neither the count nor the length of the efforts grows.
 */
export function limitWork(workout, maxWorkS) {
  const stepS = getRepetitionStepS(workout);
  let best = { ...workout, repetitionCount: 1, repetitionS: Math.min(stepS, workout.repetitionS) };
  for (let repetitionCount = 1; repetitionCount <= workout.repetitionCount; repetitionCount += 1) {
    const repetitionS = Math.min(
      workout.repetitionS,
      Math.floor(maxWorkS / repetitionCount / stepS) * stepS,
    );
    if (repetitionCount * repetitionS > best.repetitionCount * best.repetitionS) {
      best = { ...workout, repetitionCount: repetitionCount, repetitionS };
    }
  }
  return best;
}

function canTrim(workout) {
  return workout.repetitionCount > 1 || workout.repetitionS > getRepetitionStepS(workout);
}

// Repetitions go first. The last two are shortened instead, since one alone would halve the work.
function trimOnce(workout) {
  const { repetitionCount, repetitionS } = workout;
  const stepS = getRepetitionStepS(workout);
  if (repetitionCount > 2 || repetitionS <= stepS) {
    return { ...workout, repetitionCount: repetitionCount - 1 };
  }
  return { ...workout, repetitionS: repetitionS - stepS };
}

function getRepetitionStepS({ id }) {
  const { pattern } = WORKOUT_TEMPLATES[id];
  return pattern ? pattern[0].durationS + pattern[1].durationS : MINUTE_S;
}
