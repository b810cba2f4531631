import { addSpokenText, getOutdoorConditions } from '../outdoorState';
import { createSimulatedGps, NOISE_BY_RECEPTION } from './gps/receiver';

const KMH_PER_MPS = 3.6;

/**
 * The stand-ins for GPS and the voice. The dev panel sets their conditions.
 *
 * @param {{ now: () => number }} clock
 * @returns {{ services: object, advanceSecond: () => void, applyConditions: () => void }}
 */
export function createOutdoorServices(clock) {
  const gps = createSimulatedGps(clock);
  return {
    services: { location: gps.location, speech: { speak: addSpokenText, stop: async () => {} } },
    advanceSecond: gps.advanceSecond,
    applyConditions() {
      const { access, reception, speedKmh } = getOutdoorConditions();
      gps.setConditions({
        access,
        noise: NOISE_BY_RECEPTION[reception],
        speedMps: speedKmh / KMH_PER_MPS,
      });
    },
  };
}
