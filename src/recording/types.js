/** @import { ActivityInput, Interval } from '../../packages/training/src/types.js' */

/**
 * Text files in the app's private directory. Writing creates the parent directories.
 *
 * @typedef {object} FileStorage
 * @property {(path: string) => Promise<string | null>} readFile Null for a missing file.
 * @property {(path: string, text: string) => Promise<void>} writeFile
 * @property {(path: string, text: string) => Promise<void>} appendFile
 * @property {(path: string) => Promise<void>} deleteFile A missing file is no error.
 * @property {(directoryPath: string) => Promise<string[]>} listFileNames
 */

/**
 * What is fixed when a ride is created.
 *
 * @typedef {object} RideSetup
 * @property {string} id
 * @property {string | null} sessionId
 * @property {Interval[]} intervals Empty for a free ride.
 * @property {boolean} isFtpTest On a run, it tests the threshold pace.
 * @property {boolean} isManual
 * @property {number | null} ftpW
 * @property {number | null} weightKg
 * @property {OutdoorSetup} [outdoor] Absent indoors.
 * @property {{ id: string, name: string }} [groupRide] `name` becomes the activity's.
 */

/**
 * @typedef {object} OutdoorSetup
 * @property {'run' | 'cycle'} sport
 * @property {boolean} hasGps False for a timed run or ride.
 * @property {boolean} hasAutoPause
 * @property {'pace' | 'power' | 'heartRate' | null} targetMetric Null guides by effort.
 * @property {number | null} thresholdPaceSPerKm
 * @property {number | null} thresholdHr
 * @property {'metric' | 'imperial'} units Of the splits.
 */

/**
 * Replaying a ride's events rebuilds its state. A `sample` is one second of power, cadence and
 * heart rate, and a `resume` holds the time at which the next sample starts. A `point` holds the
 * last sample's latitude, longitude and altitude, the metres since the previous point, and the
 * position's accuracy in metres.
 *
 * @typedef {['sample', number | null, number | null, number | null]
 *   | ['point', number, number, number | null, number, number?]
 *   | ['resume', number]
 *   | ['skip']
 *   | ['extend', number]
 *   | ['settings', Partial<RideSettings>]} RideEvent
 */

/**
 * @typedef {object} RideSettings
 * @property {'erg' | 'gradient'} mode
 * @property {number} intensityPct
 * @property {number} freePowerW The ERG target where no step gives one.
 * @property {number} gradeOffsetPct Added to the step's slope.
 * @property {import('../games/types.js').Game} [game]
 * @property {number | null} [roadGradePct] The slope of a game's road, which replaces the step's.
 */

/**
 * @typedef {'ready' | 'riding' | 'paused' | 'autoPaused' | 'ended'} RideStatus
 * @typedef {'countdown' | 'stepStart' | 'workoutComplete'} RideCue
 */

/**
 * Each field is a primitive, or an array that keeps its identity until its content changes. The
 * step fields are null on a free ride and after the last step. An outdoor ride adds the fields of
 * `OutdoorProgress`.
 *
 * @typedef {object} RideSnapshot
 * @property {RideStatus} status
 * @property {number} durationS Timer time.
 * @property {number | null} powerW The mean of 3 s.
 * @property {number | null} cadenceRpm
 * @property {number | null} heartRateBpm
 * @property {number | null} speedKmh
 * @property {number | null} distanceM
 * @property {'erg' | 'gradient'} mode In effect, which is `gradient` during the FTP test's step.
 * @property {number | null} targetPowerW
 * @property {number | null} targetCadenceRpm
 * @property {number} gradePct
 * @property {number} intensityPct
 * @property {Interval[]} intervals With skips and extensions, so their time axis is timer time.
 * @property {number} plannedS Their total.
 * @property {number | null} stepIndex
 * @property {number | null} stepRemainingS
 * @property {number | null} nextStepIndex
 * @property {number | null} nextTargetPowerW
 * @property {(number | null)[]} powerLineW The ridden line; null where power was missing.
 * @property {number} powerLinePointS The time that each of its points covers.
 * @property {number | null} referenceFtpW What the targets are a share of.
 * @property {boolean} isFtpAssumed
 * @property {boolean} isTestStep
 * @property {boolean} isWorkoutComplete
 * @property {boolean} isErgReleased Cadence fell too low.
 * @property {boolean} isJournalFailing The last write to disk failed.
 * @property {boolean} canSave The ride is long enough to be an activity.
 */

/**
 * @typedef {object} RiddenStep
 * @property {number} index In the session's intervals.
 * @property {Interval['role']} role
 * @property {number} targetPctFtp As planned.
 * @property {number} plannedS
 * @property {number} durationS
 * @property {number | null} targetPowerW The mean, including changes of intensity.
 * @property {number | null} avgPowerW Over the seconds that have power.
 * @property {boolean} isTestStep
 */

/**
 * @typedef {object} FinishedRide
 * @property {ActivityInput} input Without the figures that are derived from `samples`.
 * @property {import('../../packages/training/src/ride/types.js').RideSamples | null} samples Null
 *   if no sensor gave a reading.
 * @property {number} unmeasuredS Seconds saved as 0 W because a dropout could not be bridged.
 * @property {RiddenStep[]} steps
 * @property {import('./outdoor/results.js').OutdoorResults} [outdoor] Absent indoors.
 * @property {import('../games/types.js').Game} [game]
 */

export {};
