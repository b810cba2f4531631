/**
 * @typedef {{ latitude: number, longitude: number }} Coordinate
 * @typedef {Coordinate & { name: string, distanceM: number }} Waypoint
 * @typedef {{ distanceM: number, title: string, text: string }} Fact
 * @typedef {{ url: string, covers: string }} Source
 */

/**
 * @typedef {object} Question
 * @property {number} distanceM
 * @property {string} text
 * @property {string[]} answers Three short answers.
 * @property {number} correctIndex
 * @property {string} explanation
 */

/**
 * @typedef {object} Picture
 * @property {number} distanceM
 * @property {string} caption May name the place, so Secret Stage must not show it as a clue.
 * @property {string} description For screen readers. It never names the place.
 * @property {import('react').ComponentType} drawing SVG elements on a 600 x 400 canvas.
 */

/**
 * Every `distanceM` inside a route is measured along the road from the start, and every list that
 * has one is sorted by it.
 *
 * @typedef {object} GameRoute
 * @property {string} id Stored in game runs, so it never changes.
 * @property {string} name
 * @property {string} country
 * @property {string} region
 * @property {string} summary
 * @property {string} line An encoded polyline through the waypoints. It is shorter than the road.
 * @property {number} distanceM
 * @property {number} startElevationM
 * @property {number} climbM The sum of the rises in `gradePctByKm`.
 * @property {number[]} gradePctByKm The last entry covers the remaining part of a kilometre.
 * @property {Coordinate} location The answer in Secret Stage.
 * @property {Waypoint[]} waypoints From the start to the finish.
 * @property {string[]} clues Six, from hard to easy.
 * @property {Fact[]} facts Six.
 * @property {Question[]} questions Five.
 * @property {Picture[]} pictures At least two.
 * @property {Source[]} sources
 */

export {};
