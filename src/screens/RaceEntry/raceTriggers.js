import { toInstant, toLocalDate, toLocalTime } from '../../format';

/** @import { Trigger } from '@peakward/training' */

/**
 * @typedef {object} RaceFormValues
 * @property {string} name
 * @property {string} date
 * @property {string} startTime `HH:mm`.
 * @property {number} durationS
 * @property {'flat' | 'punchy' | 'climb' | 'timeTrial' | 'group'} kind
 */

const DEFAULT_DURATION_S = 45 * 60;
const DEFAULT_START_TIME = '19:00';
const HOUR_MS = 3_600_000;

/**
 * @param {string} date
 * @param {number} nowMs
 * @returns {RaceFormValues} An evening race or, once that time has passed, one on the next full hour.
 */
export function buildRaceValues(date, nowMs) {
  const startMs = Math.max(
    Date.parse(toInstant(date, DEFAULT_START_TIME)),
    (Math.floor(nowMs / HOUR_MS) + 1) * HOUR_MS,
  );
  return {
    name: '',
    date: toLocalDate(startMs),
    startTime: toLocalTime(startMs),
    durationS: DEFAULT_DURATION_S,
    kind: 'punchy',
  };
}

/**
 * @param {string} id
 * @param {RaceFormValues} values
 * @returns {Trigger}
 */
export function buildManualTrigger(id, { name, date, startTime, durationS, kind }) {
  const entry = {
    // Pasted text may hold tabs or line breaks, which the API refuses.
    name: name.replace(/\s+/g, ' ').trim(),
    start: toInstant(date, startTime),
    type: kind === 'group' ? 'group' : 'race',
    profile: kind === 'group' ? 'flat' : kind,
    category: null,
    externalEventId: null,
  };
  return { type: 'addRace', race: { id, date, durationS, entry } };
}

/**
 * @param {string} id
 * @param {import('../../api').Schemas['RaceEvent']} event
 * @returns {Trigger}
 */
export function buildEventTrigger(id, event) {
  const { name, start, type, profile, category, durationS, externalId } = event;
  const entry = { name, start, type, profile, category, externalEventId: externalId };
  return { type: 'addRace', race: { id, date: toLocalDate(start), durationS, entry } };
}
