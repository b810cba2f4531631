import { createHash } from 'node:crypto';

// Park and Miller's minimal standard generator.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** @typedef {(min: number, max: number) => number} Random */

/**
 * @param {string} seed
 * @returns {Random} Gives the same uniformly distributed numbers for the same `seed`.
 */
export function createRandom(seed) {
  let state = (createHash('sha256').update(seed).digest().readUInt32BE() % (MODULUS - 1)) + 1;
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + ((max - min) * state) / MODULUS;
  };
}
