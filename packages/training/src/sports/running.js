import { LIMITS } from '../limits.js';
import { predictRaceS } from '../load/runningPace.js';
import { HOUR_S, KILOMETER_M, MINUTE_S } from '../units.js';
import { createWorkout } from '../workouts/library.js';
import { getRaceProfile } from '../workouts/runningPrograms.js';

const RECOVERY_PCT = 72;
const EASY_PCT = 80;
const JOG_PCT = 75;
const STRIDE = { pct: 115, durationS: 30 };

/** Sizes the plan of a runner without a threshold pace. It is never shown as a target. */
const TYPICAL_THRESHOLD_PACE_S_PER_KM = 345;

const getPlanningPace = (settings) =>
  settings.thresholdPaceSPerKm ?? TYPICAL_THRESHOLD_PACE_S_PER_KM;

const predictGoalS = (settings) =>
  predictRaceS(settings.goalEvent.distanceM, getPlanningPace(settings));

function estimateGoalPct(settings) {
  const paceSPerKm = predictGoalS(settings) / (settings.goalEvent.distanceM / KILOMETER_M);
  return Math.round((getPlanningPace(settings) / paceSPerKm) * 100);
}

/** [jogs, minutes each] in half an hour, week by week. */
// prettier-ignore
const RUN_WALK_STEPS = [[8, 1], [6, 2], [5, 3], [3, 5], [2, 8], [2, 9], [1, 22]];

/** @type {import('./sportRules.js').SportRules} */
export const RUNNING_RULES = {
  goalTypes: ['run'],
  goalDistanceM: LIMITS.runGoalDistanceM,
  thresholdField: 'thresholdPaceSPerKm',
  estimateFinishS: (settings) =>
    settings.goalEvent.estFinishS ?? Math.round(predictGoalS(settings) / MINUTE_S) * MINUTE_S,
  estimateGoalPct,
  hasVirtualRaces: false,

  // An easy run is at 80% of threshold speed, where an easy ride is at 68% of FTP.
  tssPerHour: 65,
  zoneLowerBoundsPct: [0, 80, 87, 95, 105, 119],
  activity: { hardIntensityFactor: 0.92, minLongS: 90 * MINUTE_S },

  ramp: {
    maxWeeklyFitnessGain: 3,
    // About 2.2 a week.
    maxDailyTssAboveFitness: 14,
    minWeekS: 1.5 * HOUR_S,
    minWeeklyGrowthS: 10 * MINUTE_S,
    fitnessByFirstStep: [0, 30, 50],
  },
  week: {
    minMeanSessionS: 40 * MINUTE_S,
    minLongestForHardS: 40 * MINUTE_S,
    minDaysForTwoHardDays: 4,
    longShareByDayCount: [null, 1, 0.58, 0.42, 0.35, 0.3, 0.27],
    // No run outlasts the long run, whose growth is what the injury risk depends on.
    hard: { usualS: 40 * MINUTE_S, maxS: 70 * MINUTE_S, maxLongShare: 0.9 },
    easy: { usualS: 30 * MINUTE_S, minCapS: 30 * MINUTE_S, maxS: 80 * MINUTE_S, maxLongShare: 0.8 },
    afterLong: { weight: 0.55, isRecovery: true },
    maxWorkShare: { polarized: 0.2, timeCrunched: 0.2 },
    maxRecoveryS: 50 * MINUTE_S,
    minLongShareKept: 0.75,
  },
  // Easy running has nearly the load of a mixed week, so the hours stay below their limit.
  recoveryWeek: { durationShare: 0.65, maxLongShare: 0.85, pctOptions: [EASY_PCT] },
  longRide: {
    minS: 40 * MINUTE_S,
    maxS: 3 * HOUR_S,
    growth: { factor: 1.1, extraS: 0 },
    historyDayCount: 30,
    // A tenth of a short run is less than 5 minutes.
    stepS: MINUTE_S,
    effortMinutes: { base: 0, build: 10, peak: 15, taper: 10, maintenance: 0 },
    effortIntervalS: 55 * MINUTE_S,
  },
  taper: {
    hasDressRehearsal: false,
    countWeeks: (goalEvent) => getRaceProfile(goalEvent).taperWeeks.length,
    // This puts the long run of two weeks earlier 21 to 27 days before the goal.
    finalLongRideLeadDays: 7,
    rideCap: { durationS: 50 * MINUTE_S, weekShare: 0.11, longestShare: 0.8 },
    maxOpenersS: 30 * MINUTE_S,
    maxLastDaysS: 30 * MINUTE_S,
    easyPct: { light: EASY_PCT, full: EASY_PCT },
    minLongestRide: { eventShare: 0.7, sufficientS: 140 * MINUTE_S },
  },

  maxEasyDayS: { spinS: 30 * MINUTE_S, easyS: 45 * MINUTE_S, addedSpinS: 30 * MINUTE_S },
  test: { minS: 35 * MINUTE_S, maxS: 45 * MINUTE_S, needsHardDay: true },
  easingFloorsPct: { stepPct: 3, threshold: 93, vo2: 103 },
  minMargin: { share: 0.42, minS: 10 * MINUTE_S, maxS: 20 * MINUTE_S },
  easyPct: {
    warmup: JOG_PCT,
    warmupEnd: JOG_PCT,
    rest: 65,
    steady: EASY_PCT,
    cooldown: RECOVERY_PCT,
    spinMargin: 65,
  },
  workouts: {
    recovery: createWorkout('recoveryRun', RECOVERY_PCT),
    easy: createWorkout('easyRun', EASY_PCT),
    long: createWorkout('longRun', EASY_PCT),
    drills: createWorkout('strides', STRIDE.pct, 4, STRIDE.durationS),
    tempo: null,
    test: createWorkout('paceTest', 106, 1, 20 * MINUTE_S),
    sharpener: createWorkout('runSharpener', 102, 3, 3 * MINUTE_S),
    compactSharpener: createWorkout('runSharpener', 102, 4, 2 * MINUTE_S),
    openers: createWorkout('shakeout', STRIDE.pct, 4, STRIDE.durationS),
    goalEvent: createWorkout('goalRun', 100),
  },
  introduction: {
    maxLongestSessionS: 20 * MINUTE_S,
    workouts: RUN_WALK_STEPS.map(([count, minutes]) =>
      createWorkout('runWalk', JOG_PCT, count, minutes * MINUTE_S),
    ),
  },
};
