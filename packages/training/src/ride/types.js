/**
 * A ride at one sample per second of timer time, so pauses are cut out. All channels that exist
 * have the same length. A channel that the ride lacks is null.
 *
 * @typedef {object} RideSamples
 * @property {number[] | null} powerW
 * @property {(number | null)[] | null} heartRateBpm
 * @property {(number | null)[] | null} cadenceRpm
 * @property {(number | null)[] | null} altitudeM
 * @property {(number | null)[]} [latitude] This and `longitude` come from the phone's GPS.
 * @property {(number | null)[]} [longitude]
 * @property {number[]} [distanceM] From the start to the end of each second.
 * @property {number[]} resumeIndexes The first sample after each pause. No effort spans one.
 * @property {number[]} [pauseDurationsS] One for each of `resumeIndexes`. Recordings of app
 *   version 0.2.1 or earlier lack it.
 */

/**
 * What a device stored at one instant. A value that it did not measure is null or absent.
 *
 * @typedef {object} RideRecord
 * @property {number} timeS Seconds since any fixed instant.
 * @property {number | null} [powerW]
 * @property {number | null} [heartRateBpm]
 * @property {number | null} [cadenceRpm]
 * @property {number | null} [altitudeM]
 * @property {number | null} [distanceM] Cumulative. It may restart after a pause.
 */

/**
 * @typedef {{ startS: number, endS: number }} Pause A stopped timer, on the clock of `timeS`.
 */

export {};
