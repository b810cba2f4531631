import { clampNumber, roundNumber } from '../units.js';
import { getStepM } from './profile.js';

/** @import { Climb, Profile } from './types.js' */

const MIN_LENGTH_M = 500;
const MIN_GRADE_PCT = 3;

// A flat or a dip belongs to the climb around it if it is small beside that climb.
const MAX_DIP_LENGTH = { share: 0.3, minM: 200, maxM: 2000 };
const MAX_DIP_LOSS = { share: 0.15, minM: 3, maxM: 70 };

const CATEGORIES = [
  { category: 'HC', minScore: 80_000 },
  { category: '1', minScore: 64_000 },
  { category: '2', minScore: 32_000 },
  { category: '3', minScore: 16_000 },
  { category: '4', minScore: 8_000 },
];

/**
 * @param {{ lengthM: number, avgGradePct: number }} climb
 * @returns {number} Metres times grade in percent.
 */
export function calculateClimbScore({ lengthM, avgGradePct }) {
  return lengthM * avgGradePct;
}

/**
 * @param {Profile} profile Already smoothed.
 * @returns {Climb[]} Each at least 500 m long at 3%, in course order.
 */
export function findClimbs(profile) {
  const ramps = [];
  for (let ramp of listRamps(profile)) {
    // A merged ramp is larger, so it may now also bridge the dip before it.
    while (ramps.length > 0 && canMerge(ramps[ramps.length - 1], ramp)) {
      ramp = mergeRamps(ramps.pop(), ramp);
    }
    ramps.push(ramp);
  }
  return ramps.map(toClimb).filter(({ lengthM }) => lengthM >= MIN_LENGTH_M);
}

const getLengthM = ({ startM, endM }) => endM - startM;
const getGainM = ({ startAltitudeM, endAltitudeM }) => endAltitudeM - startAltitudeM;
const getGradePct = (ramp) => roundNumber((getGainM(ramp) / getLengthM(ramp)) * 100, 1);

// Returns each step of the profile that is at least MIN_GRADE_PCT steep, with adjacent ones joined.
function listRamps(profile) {
  const { altitudesM } = profile;
  const stepM = getStepM(profile);
  const ramps = [];
  for (let index = 1; index < altitudesM.length; index += 1) {
    const step = {
      startM: (index - 1) * stepM,
      endM: index * stepM,
      startAltitudeM: altitudesM[index - 1],
      endAltitudeM: altitudesM[index],
    };
    step.maxGradePct = getGradePct(step);
    if (step.maxGradePct < MIN_GRADE_PCT) continue;
    const isAdjacent = ramps[ramps.length - 1]?.endM === step.startM;
    ramps.push(isAdjacent ? mergeRamps(ramps.pop(), step) : step);
  }
  return ramps;
}

function mergeRamps(lower, upper) {
  return {
    startM: lower.startM,
    endM: upper.endM,
    startAltitudeM: lower.startAltitudeM,
    endAltitudeM: upper.endAltitudeM,
    maxGradePct: Math.max(lower.maxGradePct, upper.maxGradePct),
  };
}

function canMerge(lower, upper) {
  const scaleLimitM = ({ share, minM, maxM }, totalM) => clampNumber(share * totalM, minM, maxM);
  const dipLengthM = upper.startM - lower.endM;
  const dipLossM = lower.endAltitudeM - upper.startAltitudeM;
  const mergedRamp = mergeRamps(lower, upper);
  return (
    dipLengthM <= scaleLimitM(MAX_DIP_LENGTH, getLengthM(lower) + getLengthM(upper)) &&
    dipLossM <= scaleLimitM(MAX_DIP_LOSS, getGainM(lower) + getGainM(upper)) &&
    // A climb starts at its lowest point and ends at its highest.
    dipLossM < Math.min(getGainM(lower), getGainM(upper)) &&
    getGradePct(mergedRamp) >= MIN_GRADE_PCT
  );
}

function toClimb(ramp) {
  const startM = Math.round(ramp.startM);
  const size = { lengthM: Math.round(ramp.endM) - startM, avgGradePct: getGradePct(ramp) };
  const score = calculateClimbScore(size);
  return {
    startM,
    ...size,
    gainM: Math.round(getGainM(ramp)),
    maxGradePct: ramp.maxGradePct,
    category: CATEGORIES.find(({ minScore }) => score >= minScore)?.category ?? null,
  };
}
