import { calculateTargetPace, getHeartRateTarget, getWorkoutSport } from '@peakward/training';

/** @import { Session } from '@peakward/training/src/types.js' */
/** @import { DeviceWorkout } from './types.js' */

/** Short enough for the list of a bike computer or a watch. The keys are the engine's WORKOUT_IDS. */
const TITLE_BY_WORKOUT_ID = {
  recoverySpin: 'Recovery',
  endurance: 'Endurance',
  cadenceDrills: 'Cadence',
  tempo: 'Tempo',
  longSteady: 'Long ride',
  longTempo: 'Long ride',
  longClimbs: 'Long ride',
  longLowCadence: 'Long ride',
  dressRehearsal: 'Rehearsal',
  sweetSpot: 'Sweet spot',
  threshold: 'Threshold',
  sustainedClimb: 'Climbing',
  lowCadence: 'Big gear',
  overUnders: 'Over-unders',
  ftpTest: 'FTP test',
  sharpener: 'Sharpener',
  vo2Intervals: 'VO2 max',
  hillRepeats: 'Hills',
  anaerobicRepeats: 'Attacks',
  openers: 'Openers',
  raceWarmup: 'Warm-up',
  virtualRace: 'Race',
  goalEvent: 'Race day',
  runWalk: 'Run-walk',
  recoveryRun: 'Recovery',
  easyRun: 'Easy run',
  strides: 'Strides',
  longRun: 'Long run',
  longStrongFinish: 'Long run',
  longRacePace: 'Long run',
  cruiseIntervals: 'Threshold',
  tempoRun: 'Tempo run',
  paceTest: 'Pace test',
  runSharpener: 'Sharpener',
  fartlek: 'Fartlek',
  runIntervals: 'Intervals',
  repetitions: 'Speed',
  shakeout: 'Shakeout',
  goalRun: 'Race day',
};

const MONTH_FORMAT = new Intl.DateTimeFormat('en-US', { month: 'short', timeZone: 'UTC' });

/**
 * The one structure that exported files and "send to device" share.
 *
 * @param {Session} session One with intervals.
 * @param {{ ftpW?: number | null, thresholdHr?: number | null, hasPowerMeter?: boolean,
 *   thresholdPaceSPerKm?: number | null, goalName?: string | null }} rider
 * @returns {DeviceWorkout}
 */
export function buildWorkout(session, rider) {
  const title = formatTitle(session.workout);
  const isRun = getWorkoutSport(session.workout) === 'run';
  const buildStep = isRun ? buildRunStep : buildRideStep;
  return {
    name: `${title} ${formatDate(session.date)}`,
    description: `${title}, from your Peakward plan${rider.goalName ? ` for ${rider.goalName}` : ''}.`,
    date: session.date,
    steps: session.intervals.map((interval) => buildStep(interval, rider)),
    // A new field on a ride would change its hash, and so send every sent ride again.
    ...(isRun && { sport: 'run' }),
  };
}

function buildRideStep(
  { durationS, role, targetPctFtp, cadence },
  { ftpW, thresholdHr, hasPowerMeter = true },
) {
  const heartRate = hasPowerMeter ? null : getHeartRateTarget(targetPctFtp, { thresholdHr });
  const powerW = ftpW && !heartRate ? Math.round((ftpW * targetPctFtp) / 100) : null;
  return { durationS, role, targetPctFtp, powerW, heartRate, cadenceRpm: cadence };
}

function buildRunStep({ durationS, role, targetPctFtp }, { thresholdPaceSPerKm }) {
  // A watch that demanded a pace between efforts would hurry the runner through the recovery.
  const paceSPerKm =
    role === 'rest' ? null : calculateTargetPace(targetPctFtp, thresholdPaceSPerKm);
  return {
    durationS,
    role,
    targetPctFtp,
    powerW: null,
    heartRate: null,
    cadenceRpm: null,
    paceSPerKm,
  };
}

function formatTitle({ id, repetitionCount, repetitionS }) {
  const title = TITLE_BY_WORKOUT_ID[id];
  if (repetitionCount < 2) return title;
  const length = repetitionS % 60 === 0 ? repetitionS / 60 : `${repetitionS}s`;
  return `${title} ${repetitionCount}x${length}`;
}

function formatDate(localDate) {
  const date = new Date(localDate);
  return `${date.getUTCDate()} ${MONTH_FORMAT.format(date)}`;
}
