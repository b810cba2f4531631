/** @import { Reason } from '../types.js' */
/** @import { AnalyzedClimb, Course, FinishEstimate } from './types.js' */

const MIN_ROLLING_ASCENT_M_PER_KM = 6;
const MAX_SUMMIT_FINISH_RUN_IN_M = 1500;
const MAX_ATTRITION_ASCENT_PCT = 20;
const MIN_ATTRITION_CLIMB_COUNT = 5;
/** With more of the course left after the last climb, a gap from it rarely lasts. */
const MAX_LATE_RUN_IN_SHARE = 0.4;

/**
 * @param {Course} course
 * @param {{ climbs: AnalyzedClimb[], decisive?: AnalyzedClimb, finish: FinishEstimate | null }} analysis
 * @returns {Reason} `code` is `noElevation`, `flat`, `rolling`, `summitFinish`, `shortClimbs`,
 *   `attrition`, `climbsFollow`, `lastClimb` or `longRunIn`. `facts.targetW` is null without a finish estimate.
 */
export function predictDecision({ distanceM, ascentM }, { climbs, decisive, finish }) {
  const dayFacts = { distanceM, ascentM, targetW: finish?.powerW ?? null };
  if (ascentM === null) return { code: 'noElevation', facts: dayFacts };
  if (!decisive) {
    const isRolling = ascentM / (distanceM / 1000) >= MIN_ROLLING_ASCENT_M_PER_KM;
    return { code: isRolling ? 'rolling' : 'flat', facts: dayFacts };
  }

  const { number, ascentPct, toFinishM, pacing } = decisive;
  const facts = { climbNumber: number, ascentPct, toFinishM, targetW: pacing?.targetW ?? null };
  if (toFinishM <= MAX_SUMMIT_FINISH_RUN_IN_M) return { code: 'summitFinish', facts };
  if (climbs.every((climb) => climb.category === null)) return { code: 'shortClimbs', facts };

  if (ascentPct <= MAX_ATTRITION_ASCENT_PCT && climbs.length >= MIN_ATTRITION_CLIMB_COUNT) {
    return { code: 'attrition', facts: { ...facts, climbCount: climbs.length } };
  }

  const lastClimb = climbs[climbs.length - 1];
  if (lastClimb !== decisive) {
    const lastClimbToFinishM = lastClimb.toFinishM + lastClimb.lengthM;
    return { code: 'climbsFollow', facts: { ...facts, lastClimbToFinishM } };
  }
  return { code: toFinishM > distanceM * MAX_LATE_RUN_IN_SHARE ? 'longRunIn' : 'lastClimb', facts };
}
