/**
 * @typedef {{ latitude: number, longitude: number }} Coordinate
 * @typedef {{ eastM: number, northM: number }} PlanePoint
 */

/**
 * @typedef {object} Fix
 * @property {number} latitude
 * @property {number} longitude
 * @property {number} timeMs When the receiver measured it.
 * @property {number} accuracyM
 * @property {number | null} altitudeM
 * @property {number | null} speedMps From the Doppler shift. Android reports 0 when it has none.
 */

/**
 * @typedef {object} LocationService
 * @property {(listeners: {
 *   onFix: (fix: Fix) => void, onAccess: (access: 'granted' | 'denied' | 'off') => void
 * }) => () => void} subscribe Asks for permission, and reports about one fix a second, also in the
 *   background. It reports access again when the user has changed it.
 */

/**
 * `unknown` lasts until the permission prompt is answered, and `searching` until the first position.
 *
 * @typedef {'unknown' | 'denied' | 'off' | 'searching' | 'good' | 'weak' | 'lost'} GpsSignal
 */

export {};
