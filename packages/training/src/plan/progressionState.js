import { toDay } from '../dates.js';
import { listLongBreaks } from '../draft/breaks.js';
import { listRides } from '../draft/draft.js';
import { listUnreportedBreaks } from '../draft/unreportedBreaks.js';
import { getProgressionWorkout, STEP_COUNT } from '../workouts/progressions.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { Phase, Workout } from '../types.js' */

/** @typedef {{ threshold: number, vo2: number }} ProgressionState The next step of each kind. */

const LAST_STEP_BY_PHASE = { base: 4, build: 8, peak: STEP_COUNT - 1, taper: STEP_COUNT - 1 };

/** A phase that runs out of steps repeats its last block of this many. */
const BLOCK_STEP_COUNT = 3;

const STEPS_LOST_IN_LONG_BREAK = 3;

/**
 * @param {Draft} draft
 * @param {number} day
 * @returns {ProgressionState} Where the progressions stand on the morning of `day`.
 */
export function findProgressionState(draft, day) {
  const { startFitness } = draft.plan.settings;
  const { fitnessByFirstStep } = draft.rules.ramp;
  const firstStep = fitnessByFirstStep.filter((fitness) => startFitness >= fitness).length - 1;
  const breaks = [...listLongBreaks(draft), ...listUnreportedBreaks(draft)].filter(
    ({ lastDay }) => lastDay < day,
  );
  const state = { threshold: firstStep, vo2: firstStep };

  for (const { kind, workout, date } of listRides(draft, draft.startDay, day - 1)) {
    if (workout.step === null) continue;
    const isBeforeBreak = breaks.some(({ firstDay }) => toDay(date) < firstDay);
    const lostStepCount = isBeforeBreak ? STEPS_LOST_IN_LONG_BREAK : 0;
    state[kind] = Math.max(0, workout.step + 1 - lostStepCount);
  }
  return state;
}

/**
 * Advances `state` by one hard session.
 *
 * @param {Draft} draft
 * @param {ProgressionState} state
 * @param {'threshold' | 'vo2'} kind
 * @param {Phase} phase
 * @returns {Workout}
 */
export function takeNextWorkout(draft, state, kind, phase) {
  const lastStep = LAST_STEP_BY_PHASE[phase];
  const step = state[kind] > lastStep ? lastStep - BLOCK_STEP_COUNT + 1 : state[kind];
  state[kind] = step + 1;
  return getProgressionWorkout(draft.plan.settings.goalEvent, kind, step);
}
