/**
 * @typedef {'race' | 'group'} RaceType
 * @typedef {'flat' | 'punchy' | 'climb' | 'timeTrial'} RaceProfile
 * @typedef {'punchy' | 'sustained' | 'long' | 'steady'} RaceDemand
 */

/**
 * What the rider entered. The race session and its warm-up both carry it as `raceEntry`, beside
 * `raceEntryId`; the race session also has `replacedSessionId`.
 *
 * @typedef {object} RaceEntry
 * @property {string} name
 * @property {string} start An ISO 8601 instant.
 * @property {RaceType} type
 * @property {RaceProfile} profile
 * @property {string | null} category
 * @property {string | null} externalEventId Null for a race that was added by hand.
 */

/**
 * What a warm-up was built from.
 *
 * @typedef {object} WarmupBasis
 * @property {RaceDemand} demand
 * @property {'tired' | 'normal' | 'fresh'} readiness
 * @property {number} form Projected for the morning of the race, when it was added.
 */

/**
 * @typedef {object} CriticalPower
 * @property {number} criticalPowerW
 * @property {number} capacityJ W', the work that is available above critical power.
 * @property {boolean} isEstimated True when it rests on FTP and weight, not on best efforts.
 */

/**
 * @typedef {object} Surge
 * @property {number} startS Since the start of the race.
 * @property {number} durationS
 * @property {number} packWPerKg
 * @property {number} riderWPerKg
 * @property {boolean} isAnswered
 */

/**
 * The rider's result at a platform.
 *
 * @typedef {object} RaceResult
 * @property {number} startOffsetS From the start of the recording to the start of the race.
 * @property {number} durationS The rider's finish time.
 * @property {number} position Within the category, from 1.
 * @property {number} finisherCount Of the category, the rider included.
 * @property {number[] | null} packWPerKg One value a second from the start of the race.
 */

export {};
