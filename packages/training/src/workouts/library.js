import { WALK_PCT } from '../load/runningPace.js';

/** @import { SessionKind, Sport, Workout } from '../types.js' */

/**
 * @typedef {object} WorkoutTemplate
 * @property {SessionKind} kind
 * @property {Sport} [sport] 'cycle' when absent.
 * @property {'steady' | 'intervals' | 'embedded' | 'event'} layout `intervals` rests between its
 *   efforts; `embedded` spreads them through steady riding.
 * @property {number} [restShare] Rest after an effort, as a share of the effort's duration.
 * @property {number} [maxRestS]
 * @property {number} [steadyPctFtp] Riding outside the main set, where it is not the sport's usual.
 * @property {number} [easyPct] Of every step outside the efforts.
 * @property {number} [marginS] The least warm-up and cool-down, where it is not the sport's.
 * @property {number} [gapS] The most time between embedded efforts, which gathers them at the end.
 * @property {number} [cadence] Of the efforts.
 * @property {number} [gradePct] Of the efforts.
 * @property {{ durationS: number, offsetPctFtp: number }[]} [pattern] Repeats within an effort.
 */

const SUSTAINED = { kind: 'threshold', layout: 'intervals', restShare: 0.35, maxRestS: 300 };
const VO2 = { kind: 'vo2', layout: 'intervals', restShare: 1, maxRestS: 240 };

const STEADY_RUN = { sport: 'run', layout: 'steady' };
const STRIDES = { sport: 'run', layout: 'embedded', gapS: 90 };
const LONG_RUN_WITH_EFFORTS = { sport: 'run', kind: 'long', layout: 'embedded', gapS: 300 };
const RUN_INTERVALS = { sport: 'run', layout: 'intervals', maxRestS: 180 };
const THRESHOLD_RUN = { ...RUN_INTERVALS, kind: 'threshold', restShare: 0.25 };

/** @type {Record<string, WorkoutTemplate>} */
export const WORKOUT_TEMPLATES = {
  recoverySpin: { kind: 'recovery', layout: 'steady' },
  endurance: { kind: 'endurance', layout: 'steady' },
  cadenceDrills: { kind: 'endurance', layout: 'embedded', cadence: 105 },
  tempo: { kind: 'tempo', layout: 'embedded', steadyPctFtp: 65 },

  longSteady: { kind: 'long', layout: 'steady' },
  longTempo: { kind: 'long', layout: 'embedded' },
  longClimbs: { kind: 'long', layout: 'embedded', cadence: 75, gradePct: 5 },
  longLowCadence: { kind: 'long', layout: 'embedded', cadence: 65 },
  dressRehearsal: { kind: 'long', layout: 'embedded' },

  sweetSpot: { ...SUSTAINED, cadence: 90 },
  threshold: { ...SUSTAINED, cadence: 90 },
  sustainedClimb: { ...SUSTAINED, cadence: 75, gradePct: 6 },
  lowCadence: { ...SUSTAINED, cadence: 60, gradePct: 4 },
  overUnders: {
    ...SUSTAINED,
    cadence: 90,
    pattern: [
      { durationS: 120, offsetPctFtp: -4 },
      { durationS: 60, offsetPctFtp: 8 },
    ],
  },
  ftpTest: { ...SUSTAINED },
  sharpener: { ...SUSTAINED, restShare: 0.67, steadyPctFtp: 60, cadence: 95 },

  vo2Intervals: { ...VO2, cadence: 100 },
  hillRepeats: { ...VO2, cadence: 80, gradePct: 8 },
  anaerobicRepeats: { ...VO2, restShare: 2, cadence: 105 },

  openers: { kind: 'warmup', layout: 'embedded', steadyPctFtp: 58, cadence: 100 },
  raceWarmup: { kind: 'warmup', layout: 'embedded', steadyPctFtp: 62, cadence: 100 },
  virtualRace: { kind: 'race', layout: 'event' },
  goalEvent: { kind: 'race', layout: 'event' },

  runWalk: { ...RUN_INTERVALS, kind: 'endurance', restShare: 0.3, easyPct: WALK_PCT, marginS: 480 },
  recoveryRun: { ...STEADY_RUN, kind: 'recovery' },
  easyRun: { ...STEADY_RUN, kind: 'endurance' },
  strides: { ...STRIDES, kind: 'endurance' },

  longRun: { ...STEADY_RUN, kind: 'long' },
  longStrongFinish: LONG_RUN_WITH_EFFORTS,
  longRacePace: LONG_RUN_WITH_EFFORTS,

  cruiseIntervals: THRESHOLD_RUN,
  tempoRun: THRESHOLD_RUN,
  paceTest: THRESHOLD_RUN,
  runSharpener: { ...THRESHOLD_RUN, restShare: 0.67 },

  fartlek: { ...RUN_INTERVALS, kind: 'vo2', restShare: 1 },
  runIntervals: { ...RUN_INTERVALS, kind: 'vo2', restShare: 0.75 },
  repetitions: { ...RUN_INTERVALS, kind: 'vo2', restShare: 2 },

  shakeout: { ...STRIDES, kind: 'warmup', steadyPctFtp: 75 },
  goalRun: { sport: 'run', kind: 'race', layout: 'event' },
};

export const WORKOUT_IDS = Object.keys(WORKOUT_TEMPLATES);

/**
 * @param {string} id
 * @param {number} targetPctFtp
 * @param {number} [repetitionCount]
 * @param {number} [repetitionS]
 * @returns {Workout}
 */
export function createWorkout(id, targetPctFtp, repetitionCount = 0, repetitionS = 0) {
  return { id, step: null, repetitionCount, repetitionS, targetPctFtp };
}
