/**
 * @typedef {object} Profile
 * @property {number} distanceM
 * @property {number[]} altitudesM At equal distances from the start to the finish; at least two.
 */

/**
 * @typedef {object} Climb
 * @property {number} startM
 * @property {number} lengthM
 * @property {number} gainM
 * @property {number} avgGradePct
 * @property {number} maxGradePct
 * @property {'4' | '3' | '2' | '1' | 'HC' | null} category Null below category 4.
 */

/**
 * What a course file says. Nothing in it depends on the rider.
 *
 * @typedef {object} Course
 * @property {number} distanceM
 * @property {number | null} ascentM Null without elevation.
 * @property {number[] | null} altitudesM As in `Profile`. Null without elevation.
 * @property {Climb[]} climbs In course order.
 */

/**
 * @typedef {object} CourseRider
 * @property {number | null} [ftpW]
 * @property {number | null} [weightKg]
 * @property {number | null} [thresholdPaceSPerKm]
 * @property {'road' | 'gravel' | 'custom' | 'run'} goalType Decides the surface and the sport.
 */

/**
 * @typedef {object} ClimbPacing
 * @property {number} arrivalS From the start to the foot of the climb.
 * @property {number} durationS
 * @property {number} targetW
 */

/**
 * @typedef {Climb & {
 *   number: number,
 *   ascentPct: number,
 *   toFinishM: number,
 *   decisiveReason: 'onlyClimb' | 'hardest' | 'late' | 'nearlyHardest' | null,
 *   pacing: ClimbPacing | null,
 * }} AnalyzedClimb `number` counts from 1, `ascentPct` is its share of the course's ascent, and
 *   `toFinishM` is measured from its top.
 */

/**
 * @typedef {object} FinishEstimate
 * @property {number} estimateS Moving time, in whole minutes.
 * @property {number} minS
 * @property {number} maxS
 * @property {number} powerW What the rider can hold for `estimateS`, and so the target on the flat.
 */

/**
 * @typedef {Omit<FinishEstimate, 'powerW'> & { flatS: number }} RunFinishEstimate `flatS` is the
 *   time for the same distance on the flat.
 */

/**
 * @typedef {object} CourseAnalysis
 * @property {'road' | 'gravel' | null} surface Null for a run.
 * @property {('ftpW' | 'weightKg')[]} missingFields What a cyclist must enter to get times and watts.
 * @property {FinishEstimate | null} finish Null for a run, and with `missingFields`.
 * @property {RunFinishEstimate | null} runFinish Null for a ride, without a threshold pace, and
 *   beyond `MAX_ESTIMATED_RUN_M`.
 * @property {AnalyzedClimb[]} climbs
 * @property {import('../types.js').Reason} decision How the race will be decided.
 */

export {};
