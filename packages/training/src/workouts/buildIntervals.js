import { getWorkoutRules } from '../sports/sportRules.js';
import { floorToMinutes, MINUTE_S } from '../units.js';
import { sumField } from '../values.js';
import { FULL_COOLDOWN_S, FULL_WARMUP_S, getMainSetS, getRestS } from './fitWorkout.js';
import { WORKOUT_TEMPLATES } from './library.js';

/** @import { Interval, Workout } from '../types.js' */

const PRIMER_PCT_FTP = 100;
const MIN_FILLER_S = 5 * MINUTE_S;

/** A sharpener's time at threshold is rationed, and a beginner's warm-up is a walk. */
const WORKOUT_IDS_WITHOUT_PRIMER = ['sharpener', 'runSharpener', 'runWalk'];

const BUILDERS_BY_LAYOUT = {
  steady: buildSteadyRide,
  embedded: buildEmbeddedEfforts,
  intervals: buildIntervalSet,
  event: (workout, durationS) => [createInterval('steady', durationS, workout.targetPctFtp)],
};

/**
 * @param {Workout} workout Already fitted to `durationS`.
 * @param {number} durationS
 * @returns {Interval[]} Their durations add up to `durationS`.
 */
export function buildIntervals(workout, durationS) {
  return BUILDERS_BY_LAYOUT[WORKOUT_TEMPLATES[workout.id].layout](workout, durationS);
}

function createInterval(role, durationS, targetPctFtp, { cadence = null, gradePct = null } = {}) {
  return { durationS, targetPctFtp, cadence, gradePct, role };
}

function getEasyPct(workout, part) {
  return WORKOUT_TEMPLATES[workout.id].easyPct ?? getWorkoutRules(workout).easyPct[part];
}

function getSteadyPctFtp(workout) {
  return WORKOUT_TEMPLATES[workout.id].steadyPctFtp ?? getEasyPct(workout, 'steady');
}

function getEasyMargins(durationS) {
  if (durationS < 30 * MINUTE_S) return { warmupS: 4 * MINUTE_S, cooldownS: 2 * MINUTE_S };
  return { warmupS: (durationS < 60 * MINUTE_S ? 5 : 10) * MINUTE_S, cooldownS: 5 * MINUTE_S };
}

function buildSteadyRide(workout, durationS) {
  const { targetPctFtp } = workout;
  const { warmupS, cooldownS } = getEasyMargins(durationS);
  const isSpin = targetPctFtp <= getEasyPct(workout, 'warmup');
  return [
    createInterval('warmup', warmupS, getEasyPct(workout, isSpin ? 'spinMargin' : 'warmup')),
    createInterval('steady', durationS - warmupS - cooldownS, targetPctFtp),
    createInterval('cooldown', cooldownS, getEasyPct(workout, isSpin ? 'spinMargin' : 'cooldown')),
  ];
}

function buildEmbeddedEfforts(workout, durationS) {
  const { repetitionCount, repetitionS } = workout;
  const steadyPctFtp = getSteadyPctFtp(workout);
  const { warmupS, cooldownS } = getEasyMargins(durationS);
  const steadyS = durationS - warmupS - cooldownS - repetitionCount * repetitionS;
  const gapS = Math.min(
    floorToMinutes(steadyS / (repetitionCount + 1)),
    WORKOUT_TEMPLATES[workout.id].gapS ?? Infinity,
  );

  const intervals = [
    createInterval('warmup', warmupS, getEasyPct(workout, 'warmup')),
    createInterval('steady', steadyS - repetitionCount * gapS, steadyPctFtp),
  ];
  for (let index = 0; index < repetitionCount; index += 1) {
    intervals.push(...buildEffort(workout));
    if (gapS > 0) intervals.push(createInterval('steady', gapS, steadyPctFtp));
  }
  intervals.push(createInterval('cooldown', cooldownS, getEasyPct(workout, 'cooldown')));
  return intervals;
}

function buildIntervalSet(workout, durationS) {
  const spareS = durationS - getMainSetS(workout);
  const warmupS = Math.min(FULL_WARMUP_S, floorToMinutes(spareS * 0.7));
  const afterS = spareS - warmupS;
  const fillerS = afterS - FULL_COOLDOWN_S >= MIN_FILLER_S ? afterS - FULL_COOLDOWN_S : 0;

  const intervals = buildWarmup(workout, warmupS);
  for (let index = 0; index < workout.repetitionCount; index += 1) {
    if (index > 0) {
      intervals.push(createInterval('rest', getRestS(workout), getEasyPct(workout, 'rest')));
    }
    intervals.push(...buildEffort(workout));
  }
  if (fillerS > 0) intervals.push(createInterval('steady', fillerS, getSteadyPctFtp(workout)));
  intervals.push(createInterval('cooldown', afterS - fillerS, getEasyPct(workout, 'cooldown')));
  return intervals;
}

// A full warm-up has a one-minute primer, so that the first effort is no shock.
function buildWarmup(workout, warmupS) {
  const startPct = getEasyPct(workout, 'warmup');
  const endPct = getEasyPct(workout, 'warmupEnd');
  const primer =
    warmupS === FULL_WARMUP_S && !WORKOUT_IDS_WITHOUT_PRIMER.includes(workout.id)
      ? [
          createInterval('warmup', MINUTE_S, PRIMER_PCT_FTP),
          createInterval('warmup', 2 * MINUTE_S, startPct),
        ]
      : [];
  const rampS = warmupS - sumField(primer, 'durationS');
  if (startPct === endPct) return [createInterval('warmup', rampS, startPct), ...primer];
  const firstS = floorToMinutes(rampS / 2);
  return [
    createInterval('warmup', firstS, startPct),
    createInterval('warmup', rampS - firstS, endPct),
    ...primer,
  ];
}

function buildEffort({ id, repetitionS, targetPctFtp }) {
  const template = WORKOUT_TEMPLATES[id];
  const { pattern } = template;
  if (!pattern) return [createInterval('work', repetitionS, targetPctFtp, template)];

  const intervals = [];
  for (let leftS = repetitionS; leftS > 0;) {
    const { durationS, offsetPctFtp } = pattern[intervals.length % pattern.length];
    const partS = Math.min(durationS, leftS);
    intervals.push(createInterval('work', partS, targetPctFtp + offsetPctFtp, template));
    leftS -= partS;
  }
  return intervals;
}
