import assert from 'node:assert/strict';
import { listSteps } from './season.js';
import { listViolations } from './violations.js';

/** @typedef {import('./season.js').Step} Step */

/**
 * @param {number} value
 * @param {number} min
 * @param {number} max
 */
export function assertBetween(value, min, max) {
  assert.ok(value >= min && value <= max, `${value} is outside ${min} to ${max}`);
}

/**
 * Asserts that the trigger was refused with `expectedCode` and changed nothing.
 *
 * @param {Step} step
 * @param {string} expectedCode One of `ERROR_CODES`.
 */
export function assertRefused({ error, changes, plan, previous }, expectedCode) {
  assert.equal(error?.code, expectedCode);
  assert.equal(typeof error.facts, 'object');
  assert.deepEqual(changes, []);
  assert.deepEqual(plan, previous.plan);
}

/**
 * Asserts that every call of the engine up to `step` was accepted and kept the invariants.
 *
 * @param {Step} step
 */
export function assertValidSeason(step) {
  const steps = listSteps(step);
  assert.deepEqual(steps.map(({ error }) => error).filter(Boolean), []);
  assert.deepEqual(steps.flatMap(listViolations), []);
}
