import { toDay } from '../dates.js';
import { listLongBreaks } from '../draft/breaks.js';
import { listRides } from '../draft/draft.js';
import { getProgressionWorkout, STEP_COUNT } from '../workouts/progressions.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { Phase, Workout } from '../types.js' */

/** @typedef {{ nextStep: { threshold: number, vo2: number }, lastKind: 'threshold' | 'vo2' }} ProgressionState */

const LAST_STEP_BY_PHASE = { base: 4, build: 8, peak: STEP_COUNT - 1, taper: STEP_COUNT - 1 };

/** A phase that runs out of steps repeats its last block of this many. */
const BLOCK_STEP_COUNT = 3;

const STEPS_LOST_IN_LONG_BREAK = 3;
const FITNESS_BY_FIRST_STEP = [0, 40, 65];

/**
 * @param {Draft} draft
 * @param {number} day
 * @returns {ProgressionState} Where the progressions stand on the morning of `day`.
 */
export function findProgressionState(draft, day) {
  const { startFitness } = draft.plan.settings;
  const firstStep = FITNESS_BY_FIRST_STEP.filter((fitness) => startFitness >= fitness).length - 1;
  const breaks = listLongBreaks(draft).filter(({ lastDay }) => lastDay < day);
  const state = { nextStep: { threshold: firstStep, vo2: firstStep }, lastKind: 'vo2' };

  for (const { kind, workout, date } of listRides(draft, draft.startDay, day - 1)) {
    if (workout.step === null) continue;
    const isBeforeBreak = breaks.some(({ firstDay }) => toDay(date) < firstDay);
    const lostStepCount = isBeforeBreak ? STEPS_LOST_IN_LONG_BREAK : 0;
    state.nextStep[kind] = Math.max(0, workout.step + 1 - lostStepCount);
    state.lastKind = kind;
  }
  return state;
}

/**
 * Advances `state` by one hard session. The two kinds alternate.
 *
 * @param {Draft} draft
 * @param {ProgressionState} state
 * @param {Phase} phase
 * @returns {Workout}
 */
export function takeNextWorkout(draft, state, phase) {
  const kind = state.lastKind === 'vo2' ? 'threshold' : 'vo2';
  const lastStep = LAST_STEP_BY_PHASE[phase];
  const step =
    state.nextStep[kind] > lastStep ? lastStep - BLOCK_STEP_COUNT + 1 : state.nextStep[kind];
  state.nextStep[kind] = step + 1;
  state.lastKind = kind;
  return getProgressionWorkout(draft.plan.settings.goalEvent, kind, step);
}
