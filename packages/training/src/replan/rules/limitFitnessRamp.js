import { calculatePlannedGain } from '../../draft/projection.js';
import { trimRides } from '../../draft/trimRides.js';
import { isAdjustableRide } from '../../sessions.js';
import { roundNumber } from '../../units.js';

/** @import { Draft } from '../../draft/draft.js' */
/** @import { Week } from './enforceCeilings.js' */

export const MAX_WEEKLY_FITNESS_GAIN = 5;

/**
 * Planned fitness gains at most 5 a week. The final long ride's week is exempt.
 *
 * @param {Draft} draft
 * @param {Week} week
 */
export function limitFitnessRamp(draft, { startDay, startFitness, rides }) {
  const calculateGain = () => calculatePlannedGain(draft, startDay, startFitness);
  const gain = calculateGain();
  if (gain <= MAX_WEEKLY_FITNESS_GAIN || rides.some(({ role }) => role === 'finalLongRide')) return;

  const facts = { fitnessGain: roundNumber(gain, 1), maxFitnessGain: MAX_WEEKLY_FITNESS_GAIN };
  trimRides(draft, rides.filter(isAdjustableRide), {
    reason: { code: 'rampLimit', facts },
    isMet: () => calculateGain() <= MAX_WEEKLY_FITNESS_GAIN,
  });
}
