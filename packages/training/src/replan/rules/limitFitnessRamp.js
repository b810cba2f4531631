import { calculatePlannedGain } from '../../draft/projection.js';
import { trimRides } from '../../draft/trimRides.js';
import { isAdjustableRide } from '../../sessions.js';
import { isDressRehearsal } from '../../taper/finalLongRide.js';
import { roundNumber } from '../../units.js';

/** @import { Draft } from '../../draft/draft.js' */
/** @import { Week } from './enforceCeilings.js' */

/**
 * Planned fitness gains at most 5 a week, or 3 in running. The dress rehearsal's week is exempt.
 *
 * @param {Draft} draft
 * @param {Week} week
 */
export function limitFitnessRamp(draft, { startDay, startFitness, rides }) {
  const maxFitnessGain = draft.rules.ramp.maxWeeklyFitnessGain;
  const calculateGain = () => calculatePlannedGain(draft, startDay, startFitness);
  const gain = calculateGain();
  if (gain <= maxFitnessGain || rides.some((ride) => isDressRehearsal(draft, ride))) return;

  const facts = { fitnessGain: roundNumber(gain, 1), maxFitnessGain };
  trimRides(draft, rides.filter(isAdjustableRide), {
    reason: { code: 'rampLimit', facts },
    isMet: () => calculateGain() <= maxFitnessGain,
  });
}
