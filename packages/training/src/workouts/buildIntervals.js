import { floorToMinutes, MINUTE_S } from '../units.js';
import { sumField } from '../values.js';
import { FULL_COOLDOWN_S, FULL_WARMUP_S, getMainSetS, getRestS } from './fitWorkout.js';
import { ENDURANCE_PCT_FTP, RECOVERY_PCT_FTP, WORKOUT_TEMPLATES } from './library.js';

/** @import { Interval, Workout } from '../types.js' */

const WARMUP_PCT_FTP = 55;
const WARMUP_END_PCT_FTP = 72;
const PRIMER_PCT_FTP = 100;
const SPIN_MARGIN_PCT_FTP = 45;
const MIN_FILLER_S = 5 * MINUTE_S;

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

function getSteadyPctFtp({ id }) {
  return WORKOUT_TEMPLATES[id].steadyPctFtp ?? ENDURANCE_PCT_FTP;
}

function getEasyMargins(durationS) {
  if (durationS < 30 * MINUTE_S) return { warmupS: 4 * MINUTE_S, cooldownS: 2 * MINUTE_S };
  return { warmupS: (durationS < 60 * MINUTE_S ? 5 : 10) * MINUTE_S, cooldownS: 5 * MINUTE_S };
}

function buildSteadyRide({ targetPctFtp }, durationS) {
  const { warmupS, cooldownS } = getEasyMargins(durationS);
  const isSpin = targetPctFtp <= WARMUP_PCT_FTP;
  return [
    createInterval('warmup', warmupS, isSpin ? SPIN_MARGIN_PCT_FTP : WARMUP_PCT_FTP),
    createInterval('steady', durationS - warmupS - cooldownS, targetPctFtp),
    createInterval('cooldown', cooldownS, isSpin ? SPIN_MARGIN_PCT_FTP : RECOVERY_PCT_FTP),
  ];
}

function buildEmbeddedEfforts(workout, durationS) {
  const { repetitionCount, repetitionS } = workout;
  const steadyPctFtp = getSteadyPctFtp(workout);
  const { warmupS, cooldownS } = getEasyMargins(durationS);
  const steadyS = durationS - warmupS - cooldownS - repetitionCount * repetitionS;
  const gapS = floorToMinutes(steadyS / (repetitionCount + 1));

  const intervals = [
    createInterval('warmup', warmupS, WARMUP_PCT_FTP),
    createInterval('steady', steadyS - repetitionCount * gapS, steadyPctFtp),
  ];
  for (let index = 0; index < repetitionCount; index += 1) {
    intervals.push(...buildEffort(workout));
    if (gapS > 0) intervals.push(createInterval('steady', gapS, steadyPctFtp));
  }
  intervals.push(createInterval('cooldown', cooldownS, RECOVERY_PCT_FTP));
  return intervals;
}

function buildIntervalSet(workout, durationS) {
  const spareS = durationS - getMainSetS(workout);
  const warmupS = Math.min(FULL_WARMUP_S, floorToMinutes(spareS * 0.7));
  const afterS = spareS - warmupS;
  const fillerS = afterS - FULL_COOLDOWN_S >= MIN_FILLER_S ? afterS - FULL_COOLDOWN_S : 0;

  const intervals = buildWarmup(workout, warmupS);
  for (let index = 0; index < workout.repetitionCount; index += 1) {
    if (index > 0) intervals.push(createInterval('rest', getRestS(workout), RECOVERY_PCT_FTP));
    intervals.push(...buildEffort(workout));
  }
  if (fillerS > 0) intervals.push(createInterval('steady', fillerS, getSteadyPctFtp(workout)));
  intervals.push(createInterval('cooldown', afterS - fillerS, RECOVERY_PCT_FTP));
  return intervals;
}

// A full warm-up has a one-minute primer, so that the first effort is no shock. A sharpener does
// without, because its time at threshold is rationed.
function buildWarmup(workout, warmupS) {
  const primer =
    warmupS === FULL_WARMUP_S && workout.id !== 'sharpener'
      ? [
          createInterval('warmup', MINUTE_S, PRIMER_PCT_FTP),
          createInterval('warmup', 2 * MINUTE_S, WARMUP_PCT_FTP),
        ]
      : [];
  const rampS = warmupS - sumField(primer, 'durationS');
  const firstS = floorToMinutes(rampS / 2);
  return [
    createInterval('warmup', firstS, WARMUP_PCT_FTP),
    createInterval('warmup', rampS - firstS, WARMUP_END_PCT_FTP),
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
