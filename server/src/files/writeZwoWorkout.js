import XMLBuilder from 'fast-xml-builder';

/** @import { DeviceWorkout } from './types.js' */

// A run's targets are relative to one of the runner's race speeds, and that of 10 km is the nearest.
const TEN_K_PACE_REFERENCE = 2;
const THRESHOLD_SHARE_OF_TEN_K_SPEED = 0.99;

const builder = new XMLBuilder({ format: true, ignoreAttributes: false, suppressEmptyNode: true });

/**
 * ZWO has only targets relative to FTP, so a heart-rate range becomes a message on screen.
 *
 * @param {DeviceWorkout} workout
 * @returns {Buffer}
 */
export function writeZwoWorkout({ name, description, steps, sport }) {
  const xml = builder.build({
    workout_file: {
      author: 'Peakward',
      name: removeControlCharacters(name),
      description: removeControlCharacters(description),
      sportType: sport === 'run' ? 'run' : 'bike',
      workout: { SteadyState: steps.map(sport === 'run' ? buildRunStepElement : buildStepElement) },
    },
  });
  return Buffer.from(xml);
}

function buildStepElement({ durationS, targetPctFtp, cadenceRpm, heartRate }) {
  return {
    '@_Duration': durationS,
    '@_Power': targetPctFtp / 100,
    ...(cadenceRpm && { '@_Cadence': cadenceRpm }),
    ...(heartRate && {
      textevent: {
        '@_timeoffset': 0,
        '@_message': `Heart rate ${heartRate.minBpm} to ${heartRate.maxBpm}`,
      },
    }),
  };
}

function buildRunStepElement({ durationS, targetPctFtp }) {
  return {
    '@_Duration': durationS,
    '@_Power': Number(((targetPctFtp / 100) * THRESHOLD_SHARE_OF_TEN_K_SPEED).toFixed(2)),
    '@_pace': TEN_K_PACE_REFERENCE,
  };
}

// XML 1.0 cannot hold them, even escaped.
function removeControlCharacters(text) {
  return text.replace(/\p{Cc}/gu, '');
}
