import XMLBuilder from 'fast-xml-builder';

/** @import { DeviceWorkout } from './types.js' */

const builder = new XMLBuilder({ format: true, ignoreAttributes: false, suppressEmptyNode: true });

/**
 * ZWO has only targets relative to FTP, so a heart-rate range becomes a message on screen.
 *
 * @param {DeviceWorkout} workout
 * @returns {Buffer}
 */
export function writeZwoWorkout({ name, description, steps }) {
  const xml = builder.build({
    workout_file: {
      author: 'Peakward',
      name: removeControlCharacters(name),
      description: removeControlCharacters(description),
      sportType: 'bike',
      workout: { SteadyState: steps.map(buildStepElement) },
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

// XML 1.0 cannot hold them, even escaped.
function removeControlCharacters(text) {
  return text.replace(/\p{Cc}/gu, '');
}
