/**
 * @typedef {{ startMs: number, endMs: number }} TimeRange
 * @typedef {'recovery' | 'workouts'} HealthScope The rider grants each on its own.
 */

/**
 * The phone's health store. It has no method that writes. A read gives nothing for data to which the
 * rider has not granted access, and never shows a permission dialog.
 *
 * @typedef {object} HealthStore
 * @property {'appleHealth' | 'healthConnect'} id
 * @property {number} historyDayCount How far back a read may reach.
 * @property {(scope: HealthScope) => Promise<boolean>} requestAccess False if the phone has no health
 *   store. True says nothing about the rider's answer, which iOS does not reveal.
 * @property {(range: TimeRange) => Promise<import('@peakward/training').HealthSamples>} readRecoverySamples
 * @property {(range: TimeRange) => Promise<import('../api').Schemas['HealthWorkout'][]>} readWorkouts
 */

export {};
