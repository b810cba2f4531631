import { createGpsReceiver } from '../gps/receiver.js';

/** @import { GpsState } from '../gps/receiver.js' */

/** Detecting the end of a stop takes this much movement at most. More is travel during the pause. */
const MAX_RESTART_M = 60;

const NO_GPS = {
  subscribe: () => () => {},
  getState: () => ({ signal: 'off', reading: null, isCurrent: false }),
};

const roundTo = (value, digitCount) => Number(value.toFixed(digitCount));

/**
 * What the recorder reads outdoors: the sensors that suit the sport, and GPS.
 *
 * @param {import('../rideState.js').RideState} state
 * @param {Pick<import('../ride.js').RideDependencies, 'devices' | 'clock' | 'location'>} dependencies
 * @returns {{
 *   subscribe: (onUpdate: () => void) => () => void,
 *   getGpsState: () => GpsState,
 *   getReadings: () => Record<'powerW' | 'cadenceRpm' | 'heartRateBpm', number | null>,
 *   consumePointEvent: () => import('../types.js').RideEvent | null,
 *   discardPausedDistance: (pause: { wasAutoPaused: boolean }) => void,
 *   hasStopped: () => boolean,
 *   isMoving: () => boolean
 * }}
 */
export function createOutdoorSensors(state, { devices, clock, location }) {
  const { sport, hasGps, hasAutoPause } = state.setup.outdoor;
  const gps = hasGps ? createGpsReceiver(sport, { location, clock }) : NO_GPS;
  let takenReading = null;
  // Null until the first reading after a resume without a signal, whose gap includes the pause.
  let takenM = null;
  // A user who resumes while standing still expects the timer to run.
  let hasMovedSinceResume = false;

  function isMoving() {
    const { reading, isCurrent } = gps.getState();
    return isCurrent && !reading.isStopped;
  }

  return {
    subscribe: gps.subscribe,
    getGpsState: gps.getState,
    isMoving,
    getReadings() {
      // A paired trainer may still be in range, and its power is not this ride's.
      const { meterPowerW, cadenceRpm, heartRateBpm } = devices.getReadings();
      return sport === 'cycle'
        ? { powerW: meterPowerW, cadenceRpm, heartRateBpm }
        : { powerW: null, cadenceRpm: null, heartRateBpm };
    },
    consumePointEvent() {
      const { reading } = gps.getState();
      if (reading === takenReading) return null;
      const { position, altitudeM, accuracyM, distanceM } = reading;
      takenM ??= distanceM;
      const gainedM = roundTo(Math.max(distanceM - takenM, 0), 1);
      takenReading = reading;
      takenM += gainedM;
      hasMovedSinceResume ||= !reading.isStopped;
      return [
        'point',
        roundTo(position.latitude, 6),
        roundTo(position.longitude, 6),
        altitudeM === null ? null : roundTo(altitudeM, 1),
        gainedM,
        Math.round(accuracyM),
      ];
    },
    discardPausedDistance({ wasAutoPaused }) {
      const { reading, isCurrent } = gps.getState();
      const isRestart = wasAutoPaused && reading.distanceM - takenM <= MAX_RESTART_M;
      if (!isRestart) takenM = isCurrent ? reading.distanceM : null;
      takenReading = reading;
      hasMovedSinceResume = false;
    },
    hasStopped() {
      const { reading, isCurrent } = gps.getState();
      // Standing still is a way to take a recovery, whose time must run out.
      const isRecovering = state.intervals[state.stepIndex]?.role === 'rest';
      return hasAutoPause && hasMovedSinceResume && !isRecovering && isCurrent && reading.isStopped;
    },
  };
}
