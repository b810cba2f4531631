/** @import { Fix, PlanePoint } from './types.js' */

/** A reported accuracy is the radius of 68% of fixes, which is 1.5 standard deviations an axis. */
const ACCURACY_PER_DEVIATION = 1.5;
/** Receivers overstate their accuracy under trees and between buildings. */
const MIN_DEVIATION_M = 3;

/**
 * A Kalman filter with a constant-velocity model. Both axes share one covariance, because a fix has
 * the same accuracy in every direction.
 *
 * @typedef {PlanePoint & {
 *   timeMs: number, eastMps: number, northMps: number, fixCount: number,
 *   positionVariance: number, covariance: number, velocityVariance: number
 * }} Estimate
 */

/** @typedef {PlanePoint & Pick<Fix, 'timeMs' | 'accuracyM'>} Measurement */

const getVariance = ({ accuracyM }) =>
  Math.max(accuracyM / ACCURACY_PER_DEVIATION, MIN_DEVIATION_M) ** 2;

/**
 * @param {Measurement} measurement
 * @param {number} typicalSpeedMps The standard deviation of the unknown velocity.
 * @returns {Estimate}
 */
export function createEstimate(measurement, typicalSpeedMps) {
  const { eastM, northM, timeMs } = measurement;
  return {
    eastM,
    northM,
    timeMs,
    eastMps: 0,
    northMps: 0,
    fixCount: 1,
    positionVariance: getVariance(measurement),
    covariance: 0,
    velocityVariance: typicalSpeedMps ** 2,
  };
}

/**
 * @param {Estimate} estimate
 * @param {number} timeMs
 * @param {number} accelerationVariance The process noise, in m²/s³.
 * @returns {Estimate}
 */
export function predictEstimate(estimate, timeMs, accelerationVariance) {
  const { positionVariance, covariance, velocityVariance } = estimate;
  const elapsedS = (timeMs - estimate.timeMs) / 1000;
  return {
    ...estimate,
    timeMs,
    eastM: estimate.eastM + estimate.eastMps * elapsedS,
    northM: estimate.northM + estimate.northMps * elapsedS,
    positionVariance:
      positionVariance +
      2 * covariance * elapsedS +
      velocityVariance * elapsedS ** 2 +
      (accelerationVariance * elapsedS ** 3) / 3,
    covariance:
      covariance + velocityVariance * elapsedS + (accelerationVariance * elapsedS ** 2) / 2,
    velocityVariance: velocityVariance + accelerationVariance * elapsedS,
  };
}

/**
 * @param {Estimate} predicted For the time of `measurement`.
 * @param {Measurement} measurement
 * @returns {PlanePoint & { variance: number }} The offset of `measurement` from `predicted`.
 */
export function getInnovation(predicted, measurement) {
  return {
    eastM: measurement.eastM - predicted.eastM,
    northM: measurement.northM - predicted.northM,
    variance: predicted.positionVariance + getVariance(measurement),
  };
}

/**
 * @param {Estimate} predicted
 * @param {ReturnType<typeof getInnovation>} innovation
 * @returns {Estimate}
 */
export function correctEstimate(predicted, innovation) {
  const { positionVariance, covariance, velocityVariance } = predicted;
  const positionGain = positionVariance / innovation.variance;
  const velocityGain = covariance / innovation.variance;
  return {
    timeMs: predicted.timeMs,
    eastM: predicted.eastM + positionGain * innovation.eastM,
    northM: predicted.northM + positionGain * innovation.northM,
    eastMps: predicted.eastMps + velocityGain * innovation.eastM,
    northMps: predicted.northMps + velocityGain * innovation.northM,
    fixCount: predicted.fixCount + 1,
    positionVariance: positionVariance * (1 - positionGain),
    covariance: covariance * (1 - positionGain),
    velocityVariance: velocityVariance - velocityGain * covariance,
  };
}
