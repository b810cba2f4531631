/** A phone's altitude wanders by several metres on flat ground, so a smaller rise is no climb. */
const MIN_CHANGE_M = 10;
/** Under trees and between buildings it wanders by up to this multiple of the position's accuracy. */
const ACCURACY_FACTOR = 3;

/**
 * Sums the climbs of a profile. A climb counts in full once it has risen by more than the
 * altitude's error, and ends when the profile has fallen by as much.
 *
 * @returns {{
 *   addAltitude: (altitudeM: number, accuracyM?: number) => void,
 *   skipNextChange: () => void,
 *   getAscentM: () => number | null
 * }} `skipNextChange` leaves out the height gained during a pause. The ascent is null without altitudes.
 */
export function createAscentCounter() {
  let ascentM = null;
  let previousM = null;
  let isClimbing = false;
  // From the top of the climb or, between climbs, from the lowest point since.
  let offsetM = 0;

  return {
    addAltitude(altitudeM, accuracyM = 0) {
      ascentM ??= 0;
      offsetM += altitudeM - (previousM ?? altitudeM);
      previousM = altitudeM;
      const isContinued = isClimbing ? offsetM > 0 : offsetM < 0;
      const minChangeM = Math.max(MIN_CHANGE_M, accuracyM * ACCURACY_FACTOR);
      if (!isContinued && Math.abs(offsetM) < minChangeM) return;
      isClimbing = offsetM > 0;
      if (isClimbing) ascentM += offsetM;
      offsetM = 0;
    },
    skipNextChange() {
      previousM = null;
    },
    getAscentM: () => ascentM && Math.round(ascentM),
  };
}
