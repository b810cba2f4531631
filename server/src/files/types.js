/**
 * A `RideRecord` of the engine with its position. `timeS` is Unix time.
 *
 * @typedef {object} TrackPoint
 * @property {number} timeS
 * @property {number | null} [latitude]
 * @property {number | null} [longitude]
 * @property {number | null} [distanceM] Since the start of the activity.
 * @property {number | null} [altitudeM]
 * @property {number | null} [powerW]
 * @property {number | null} [heartRateBpm]
 * @property {number | null} [cadenceRpm]
 */

/**
 * What one format's reader finds in a file. A total that the file lacks is null or absent, and is
 * then derived from the points.
 *
 * @typedef {object} Recording
 * @property {'cycle' | 'run' | 'other'} sport
 * @property {TrackPoint[][]} segments The way from one to the next is neither distance nor time.
 * @property {{ startS: number, endS: number }[]} [pauses] Timer stops within a segment.
 * @property {string | null} [name]
 * @property {number | null} [startS]
 * @property {number | null} [timerS]
 * @property {number | null} [elapsedS]
 * @property {number | null} [distanceM]
 * @property {number | null} [ascentM]
 */

/**
 * At most one of `powerW` and `heartRate` is set. Without either, `targetPctFtp` is the target.
 *
 * @typedef {object} WorkoutStep
 * @property {number} durationS
 * @property {'warmup' | 'work' | 'rest' | 'steady' | 'cooldown'} role
 * @property {number} targetPctFtp
 * @property {number | null} powerW
 * @property {{ minBpm: number, maxBpm: number } | null} heartRate
 * @property {number | null} cadenceRpm
 * @property {number | null} [paceSPerKm] Only in a run. Null is a step without a target.
 */

/**
 * A session as a device receives it.
 *
 * @typedef {object} DeviceWorkout
 * @property {string} name
 * @property {string} description
 * @property {string} date `YYYY-MM-DD`.
 * @property {WorkoutStep[]} steps
 * @property {'run'} [sport] Absent for a ride.
 */

export {};
