import { calculatePlannedTss } from '../load/intensity.js';
import { MINUTE_S, roundNumber } from '../units.js';
import { sumField } from '../values.js';
import { createWorkout } from '../workouts/library.js';

/** @import { Session } from '../types.js' */
/** @import { RaceDemand } from './types.js' */

/** A warm-up ends this long before the start, which leaves time to drink and join the pen. */
export const WARMUP_GAP_S = 5 * MINUTE_S;

const MAX_TIRED_FORM = -15;
const MIN_FRESH_FORM = 10;
const EASY_PCT_FTP = 55;
const EFFORT_CADENCE_RPM = 100;
const RAMP_STEP_S = 2 * MINUTE_S;
const SETTLE_S = 3 * MINUTE_S;

/** The harder a race starts, the higher the ramp and the sharper the efforts. */
const TEMPLATE_BY_DEMAND = {
  punchy: {
    spinS: 6 * MINUTE_S,
    rampPctFtp: [68, 80, 92],
    effort: { count: 3, durationS: 30, pctFtp: 130, restS: 90 },
  },
  sustained: {
    spinS: 6 * MINUTE_S,
    rampPctFtp: [68, 80, 90],
    effort: { count: 2, durationS: 120, pctFtp: 102, restS: 120 },
  },
  long: {
    spinS: 5 * MINUTE_S,
    rampPctFtp: [68, 80],
    effort: { count: 2, durationS: 60, pctFtp: 110, restS: 60 },
  },
  steady: {
    spinS: 4 * MINUTE_S,
    rampPctFtp: [65],
    effort: { count: 2, durationS: 60, pctFtp: 85, restS: 60 },
  },
};

/** Tired legs need longer to loosen and have less to spend. Rested legs feel flat at first. */
const ADJUSTMENT_BY_READINESS = {
  tired: { extraSpinS: 4 * MINUTE_S, extraEffortCount: -1 },
  normal: { extraSpinS: 0, extraEffortCount: 0 },
  fresh: { extraSpinS: 0, extraEffortCount: 1 },
};

function classifyForm(form) {
  if (form <= MAX_TIRED_FORM) return 'tired';
  return form >= MIN_FRESH_FORM ? 'fresh' : 'normal';
}

function createInterval(role, durationS, targetPctFtp) {
  const cadence = role === 'work' ? EFFORT_CADENCE_RPM : null;
  return { durationS, targetPctFtp, cadence, gradePct: null, role };
}

/**
 * Targets are shares of FTP, so the watts follow the rider's FTP on the day.
 *
 * @param {RaceDemand} demand
 * @param {number} projectedForm On the morning of the race.
 * @returns {Pick<Session, 'kind' | 'intervals' | 'durationS' | 'plannedTss' | 'workout' | 'warmupBasis'>}
 */
export function buildRaceWarmup(demand, projectedForm) {
  const form = roundNumber(projectedForm);
  const readiness = classifyForm(form);
  const { spinS, rampPctFtp, effort } = TEMPLATE_BY_DEMAND[demand];
  const { extraSpinS, extraEffortCount } = ADJUSTMENT_BY_READINESS[readiness];
  const effortCount = effort.count + extraEffortCount;
  const intervals = [
    createInterval('warmup', spinS + extraSpinS, EASY_PCT_FTP),
    ...rampPctFtp.map((pctFtp) => createInterval('warmup', RAMP_STEP_S, pctFtp)),
    ...Array.from({ length: effortCount }).flatMap(() => [
      createInterval('rest', effort.restS, EASY_PCT_FTP),
      createInterval('work', effort.durationS, effort.pctFtp),
    ]),
    createInterval('cooldown', SETTLE_S, EASY_PCT_FTP),
  ];
  return {
    kind: 'warmup',
    intervals,
    durationS: sumField(intervals, 'durationS'),
    plannedTss: calculatePlannedTss(intervals),
    workout: createWorkout('raceWarmup', effort.pctFtp, effortCount, effort.durationS),
    warmupBasis: { demand, readiness, form },
  };
}
