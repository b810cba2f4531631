import { MINUTE_S } from '../units.js';

/** @import { Session } from '../types.js' */
/** @import { RaceDemand, RaceProfile, RaceType } from './types.js' */

/** @typedef {{ durationS: number, type?: RaceType, profile?: RaceProfile }} RaceDescription */

export const RACE_TYPES = ['race', 'group'];
export const RACE_PROFILES = ['flat', 'punchy', 'climb', 'timeTrial'];

const MAX_SHORT_RACE_S = 45 * MINUTE_S;

const SESSION_KIND_BY_DEMAND = { punchy: 'vo2', sustained: 'threshold', steady: 'endurance' };

/**
 * @param {RaceDescription} race
 * @returns {RaceDemand}
 */
export function classifyRace({ durationS, type, profile }) {
  if (type === 'group') return 'steady';
  if (profile === 'climb' || profile === 'timeTrial') return 'sustained';
  return profile === 'punchy' || durationS <= MAX_SHORT_RACE_S ? 'punchy' : 'long';
}

/**
 * @param {RaceDescription} race
 * @param {Pick<Session, 'kind'>} session
 * @returns {boolean} Whether `race` trains what `session` trains. A long flat race matches no kind.
 */
export function matchesSessionFocus(race, { kind }) {
  return SESSION_KIND_BY_DEMAND[classifyRace(race)] === kind;
}
