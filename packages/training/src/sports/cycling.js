import { LIMITS } from '../limits.js';
import { estimateFinishS, estimateSustainableShare } from '../load/finishTime.js';
import { HOUR_S, MINUTE_S } from '../units.js';
import { createWorkout } from '../workouts/library.js';

const RECOVERY_PCT_FTP = 50;
const ENDURANCE_PCT_FTP = 68;

const estimateRideFinishS = (settings) => estimateFinishS(settings.goalEvent, settings);

/** @type {import('./sportRules.js').SportRules} */
export const CYCLING_RULES = {
  goalTypes: ['road', 'gravel', 'custom'],
  goalDistanceM: LIMITS.goalDistanceM,
  thresholdField: 'ftpW',
  estimateFinishS: estimateRideFinishS,
  estimateGoalPct: (settings) =>
    Math.round(estimateSustainableShare(estimateRideFinishS(settings)) * 100),
  hasVirtualRaces: true,

  tssPerHour: 50,
  zoneLowerBoundsPct: [0, 55, 75, 90, 105, 120, 150],
  activity: { hardIntensityFactor: 0.85, minLongS: 150 * MINUTE_S },

  ramp: {
    maxWeeklyFitnessGain: 5,
    // About 3.5 a week.
    maxDailyTssAboveFitness: 21,
    minWeekS: 2 * HOUR_S,
    minWeeklyGrowthS: 30 * MINUTE_S,
    fitnessByFirstStep: [0, 40, 65],
  },
  week: {
    minMeanSessionS: HOUR_S,
    minLongestForHardS: 0,
    minDaysForTwoHardDays: 3,
    longShareByDayCount: [null, 1, 0.62, 0.48, 0.42, 0.38, 0.34],
    hard: { usualS: HOUR_S, maxS: 2.25 * HOUR_S, maxLongShare: Infinity },
    easy: { usualS: 40 * MINUTE_S, minCapS: 1.5 * HOUR_S, maxS: Infinity, maxLongShare: 0.8 },
    // It is usually the other weekend day, which has more time.
    afterLong: { weight: 1.4, isRecovery: false },
    // From 6 hours a week, 70% of the time stays at or below 75% FTP. The margin is for warm-ups.
    maxWorkShare: { polarized: 0.26, timeCrunched: 0.4 },
    maxRecoveryS: 75 * MINUTE_S,
    minLongShareKept: 1,
  },
  // Easy riding has less load an hour, so the hours sit at the top of their range.
  recoveryWeek: {
    durationShare: 0.7,
    maxLongShare: Infinity,
    pctOptions: [62, 65, 68, 70, 72, 74, 75],
    smallWeekPctOptions: [76, 77, 78],
  },
  longRide: {
    minS: HOUR_S,
    maxS: 6 * HOUR_S,
    growth: { factor: 1, extraS: 30 * MINUTE_S },
    historyDayCount: 28,
    stepS: 5 * MINUTE_S,
    effortMinutes: { base: 10, build: 15, peak: 20, taper: 10, maintenance: 10 },
    effortIntervalS: HOUR_S,
  },
  taper: {
    hasDressRehearsal: true,
    countWeeks: () => 0,
    finalLongRideLeadDays: 6,
    rideCap: { durationS: 90 * MINUTE_S, weekShare: 0.15, longestShare: Infinity },
    maxOpenersS: 45 * MINUTE_S,
    maxLastDaysS: Infinity,
    easyPct: { light: 62, full: 72 },
    minLongestRide: { eventShare: 0.6, sufficientS: Infinity },
  },

  maxEasyDayS: { spinS: 45 * MINUTE_S, easyS: 1.5 * HOUR_S, addedSpinS: HOUR_S },
  test: { minS: 45 * MINUTE_S, maxS: HOUR_S, needsHardDay: false },
  easingFloorsPct: { stepPct: 4, threshold: 86, vo2: 106 },
  minMargin: { share: 0.3, minS: 8 * MINUTE_S, maxS: 15 * MINUTE_S },
  easyPct: {
    warmup: 55,
    warmupEnd: 72,
    rest: RECOVERY_PCT_FTP,
    steady: ENDURANCE_PCT_FTP,
    cooldown: RECOVERY_PCT_FTP,
    spinMargin: 45,
  },
  workouts: {
    recovery: createWorkout('recoverySpin', RECOVERY_PCT_FTP),
    easy: createWorkout('endurance', ENDURANCE_PCT_FTP),
    long: createWorkout('longSteady', ENDURANCE_PCT_FTP),
    drills: createWorkout('cadenceDrills', 72, 5, 2 * MINUTE_S),
    tempo: createWorkout('tempo', 82),
    // FTP is 95% of the best 20 minutes, so those minutes are ridden at about 105% of it.
    test: createWorkout('ftpTest', 105, 1, 20 * MINUTE_S),
    sharpener: createWorkout('sharpener', 103, 4, 3 * MINUTE_S),
    compactSharpener: createWorkout('sharpener', 103, 4, 2 * MINUTE_S),
    openers: createWorkout('openers', 110, 3, MINUTE_S),
    goalEvent: createWorkout('goalEvent', 100),
  },
  introduction: null,
};
