import { matchesSessionFocus } from '@peakward/training';

/** @typedef {import('../../api').Schemas['RaceEvent']} RaceEvent */
/** @typedef {import('./raceText').RaceRoom['days'][number]} RaceDay */

/**
 * @typedef {object} EventFilters A filter that is null is off.
 * @property {true | null} isFitting
 * @property {'race' | 'group' | null} type
 * @property {number | null} maxDurationS
 * @property {string | null} category Events without a category are open to all, so they stay.
 */

/** @type {EventFilters} */
export const NO_FILTERS = { isFitting: null, type: null, maxDurationS: null, category: null };

/**
 * @param {RaceEvent} event
 * @param {RaceDay} day The day of `event`.
 * @returns {string | null} The kind of the day's session, if `event` trains it and can be added.
 */
export function findFittingKind(event, { session, refusal }) {
  return session && !refusal && matchesSessionFocus(event, session) ? session.kind : null;
}

/**
 * @param {RaceEvent[]} events
 * @param {EventFilters} filters
 * @param {RaceDay} day The day of `events`.
 * @returns {RaceEvent[]}
 */
export function filterEvents(events, { isFitting, type, maxDurationS, category }, day) {
  return events
    .filter((event) => !isFitting || findFittingKind(event, day))
    .filter((event) => !type || event.type === type)
    .filter((event) => !maxDurationS || event.durationS <= maxDurationS)
    .filter((event) => !category || event.category === null || event.category === category);
}
