/** @import { LocalDate, Plan, Session } from '../types.js' */

/**
 * @param {Plan} plan
 * @returns {LocalDate} The day on which it was created, which no rollover changes.
 */
export function getOriginalStartDate({ carryOver, startDate }) {
  return carryOver?.originalStartDate ?? startDate;
}

/**
 * @param {Plan} plan
 * @returns {number} Fitness on the morning of `plan.startDate`.
 */
export function getStartFitness({ carryOver, settings }) {
  return carryOver?.startFitness ?? settings.startFitness;
}

/**
 * @param {Plan} plan
 * @param {Session} session Of any version of `plan`.
 * @returns {boolean} Whether a rollover of `plan` has retired its date.
 */
export function isInRetiredPeriod({ carryOver, startDate }, { date }) {
  return carryOver !== undefined && date < startDate;
}
