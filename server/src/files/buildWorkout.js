import { getHeartRateTarget } from '@peakward/training';

/** @import { Session } from '@peakward/training/src/types.js' */
/** @import { DeviceWorkout } from './types.js' */

/** Short enough for the list of a bike computer. The keys are the engine's WORKOUT_IDS. */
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
};

const MONTH_FORMAT = new Intl.DateTimeFormat('en-US', { month: 'short', timeZone: 'UTC' });

/**
 * The one structure that exported files and "send to device" share.
 *
 * @param {Session} session One with intervals.
 * @param {{ ftpW?: number | null, thresholdHr?: number | null, hasPowerMeter?: boolean,
 *   goalName?: string | null }} rider
 * @returns {DeviceWorkout}
 */
export function buildWorkout(session, { ftpW, thresholdHr, hasPowerMeter = true, goalName }) {
  const title = formatTitle(session.workout);
  const steps = session.intervals.map(({ durationS, role, targetPctFtp, cadence }) => {
    const heartRate = hasPowerMeter ? null : getHeartRateTarget(targetPctFtp, { thresholdHr });
    const powerW = ftpW && !heartRate ? Math.round((ftpW * targetPctFtp) / 100) : null;
    return { durationS, role, targetPctFtp, powerW, heartRate, cadenceRpm: cadence };
  });
  return {
    name: `${title} ${formatDate(session.date)}`,
    description: `${title}, from your Peakward plan${goalName ? ` for ${goalName}` : ''}.`,
    date: session.date,
    steps,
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
