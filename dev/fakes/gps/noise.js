/**
 * @typedef {object} NoiseModel Deviations are per axis.
 * @property {number} accuracyM What the receiver reports.
 * @property {number} [whiteM] The deviation of the error that is new in each fix.
 * @property {number} [driftM] The deviation of the error that wanders.
 * @property {number} [driftS] Its correlation time.
 * @property {number} [jumpShare] The chance each second of a reflection, which moves the position
 *   by 40 to 300 m for up to 5 s without a change of accuracy.
 * @property {number} [lossShare] The share of fixes that never arrive.
 * @property {boolean} [hasSpeed] Whether fixes carry a Doppler speed.
 */

const SPEED_DEVIATION_MPS = 0.15;
const VERTICAL_ERROR_FACTOR = 1.5;

// The generator of Park and Miller, so that a seed always gives the same noise.
function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let value = (seed * 2_654_435_761) % modulus || 1;
  return function getRandom() {
    value = (value * 48_271) % modulus;
    return value / modulus;
  };
}

/**
 * @param {number} seed
 * @returns {(model: NoiseModel) => {
 *   eastM: number, northM: number, upM: number, speedMps: number, isLost: boolean
 * }} Gives the error of the next second's fix.
 */
export function createNoise(seed) {
  const getRandom = createRandom(seed);
  const getGaussian = () =>
    Math.sqrt(-2 * Math.log(getRandom())) * Math.cos(2 * Math.PI * getRandom());
  let drifts = [getGaussian(), getGaussian(), getGaussian()];
  let jump = { remainingS: 0 };

  return function getError({ whiteM = 0, driftM = 0, driftS = 60, jumpShare = 0, lossShare = 0 }) {
    const decay = Math.exp(-1 / driftS);
    drifts = drifts.map((drift) => drift * decay + getGaussian() * Math.sqrt(1 - decay ** 2));
    const [eastM, northM, upM] = drifts.map((drift) => drift * driftM + getGaussian() * whiteM);

    jump.remainingS -= 1;
    if (getRandom() < jumpShare) {
      jump = {
        remainingS: Math.ceil(5 * getRandom()),
        lengthM: 40 + 260 * getRandom(),
        angle: 2 * Math.PI * getRandom(),
      };
    }
    const isJumping = jump.remainingS > 0;
    return {
      eastM: eastM + (isJumping ? jump.lengthM * Math.cos(jump.angle) : 0),
      northM: northM + (isJumping ? jump.lengthM * Math.sin(jump.angle) : 0),
      upM: upM * VERTICAL_ERROR_FACTOR,
      speedMps: getGaussian() * SPEED_DEVIATION_MPS,
      isLost: getRandom() < lossShare,
    };
  };
}
