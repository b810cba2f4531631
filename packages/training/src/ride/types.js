/**
 * A ride at one sample per second of timer time, so pauses are cut out. All channels that exist
 * have the same length. A channel that the ride lacks is null.
 *
 * @typedef {object} RideSamples
 * @property {number[] | null} powerW
 * @property {(number | null)[] | null} heartRateBpm
 * @property {(number | null)[] | null} cadenceRpm
 * @property {(number | null)[] | null} altitudeM
 * @property {number[]} resumeIndexes The first sample after each pause. No effort spans one.
 */

export {};
