/**
 * What a game knows about one second of a ride.
 *
 * @typedef {object} RideSecond
 * @property {number | null} powerW Null during a dropout.
 * @property {boolean} isEstimated `powerW` is the target, because the ride has no power source.
 * @property {'onTarget' | 'offTarget' | 'unmeasured'} accuracy
 * @property {boolean} isEasy The rider has the breath to read.
 * @property {number} massKg Of the rider and the bike.
 */

/**
 * @typedef {object} SecretStage
 * @property {'secret'} mode
 * @property {string} routeId
 * @property {number} elapsedS
 * @property {number} plannedS The time over which the clues are spread.
 * @property {number} clueProgress Its whole part is the number of unlocked clues.
 * @property {number} shownCount Unlocked clues that have appeared.
 * @property {number} nextShowS The earliest `elapsedS` at which another clue may appear.
 * @property {boolean} isOnTarget
 */

/**
 * @typedef {object} LandmarkCard
 * @property {'fact' | 'question'} type
 * @property {number} index In the route's `facts` or `questions`.
 * @property {number} untilS The `elapsedS` at which it closes.
 */

/**
 * @typedef {object} Explore
 * @property {'explore'} mode
 * @property {string} routeId
 * @property {number} elapsedS
 * @property {number} distanceM
 * @property {number} speedKmh
 * @property {boolean} isEstimated
 * @property {number | null} finishS The `elapsedS` at the end of the route.
 * @property {(number | null)[]} answerIndexes One for each question.
 * @property {number} shownCount Landmarks whose card has appeared.
 * @property {LandmarkCard | null} card
 */

/**
 * A game's progress. It is stored in the ride's journal, so a new field must be optional.
 *
 * @typedef {SecretStage | Explore} Game
 */

/** @typedef {import('../api').Schemas['GameRun']} GameRun */

export {};
