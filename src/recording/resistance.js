import { createErgRegulator } from '../bluetooth/erg.js';
import { getCurrentTarget, getRiderMassKg } from './targets.js';

/**
 * Decides what the trainer should hold. Resistance is released by simulating a flat road.
 *
 * @param {import('./rideState.js').RideState} state
 * @param {import('../bluetooth/deviceManager.js').DeviceManager} devices
 * @returns {{
 *   updateTrainerTarget: (nowMs: number) => void,
 *   release: () => void,
 *   restartRamp: (nowMs: number) => void,
 *   isErgReleased: () => boolean
 * }}
 */
export function createResistance(state, devices) {
  const { regulatePower, restartRamp } = createErgRegulator();
  const riderMassKg = getRiderMassKg(state.setup);
  let isErgReleased = false;

  const sendGrade = (gradePct) =>
    devices.setTrainerTarget({ mode: 'gradient', gradePct, riderMassKg });

  return {
    updateTrainerTarget(nowMs) {
      const { mode, targetPowerW, gradePct } = getCurrentTarget(state);
      const powerW =
        mode === 'erg' ? regulatePower(targetPowerW, devices.getReadings(), nowMs) : null;
      isErgReleased = mode === 'erg' && powerW === null;
      if (powerW === null) sendGrade(gradePct);
      else devices.setTrainerTarget({ mode: 'erg', powerW });
    },
    release() {
      isErgReleased = false;
      sendGrade(0);
    },
    restartRamp,
    isErgReleased: () => isErgReleased,
  };
}
