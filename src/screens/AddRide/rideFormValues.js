import { toInstant, toLocalDate, toLocalTime } from '../../format';
import { formatStartTime } from '../../plan/raceTimes';

const DEFAULT_DURATION_S = 3600;
const DEFAULT_START_TIME = '12:00';

/**
 * @typedef {object} RideFormValues
 * @property {string} date
 * @property {string} startTime `HH:mm`.
 * @property {number} durationS
 * @property {'easy' | 'hard'} perceivedEffort
 * @property {number | null} normPowerW
 * @property {number | null} distanceM
 */

function getDefaultStartTime({ date, session, durationS, nowMs }) {
  if (session?.raceEntry && Date.parse(session.raceEntry.start) <= nowMs) {
    return formatStartTime(session);
  }
  if (date !== toLocalDate(nowMs)) return DEFAULT_START_TIME;
  const midnightMs = Date.parse(toInstant(date, '00:00'));
  return toLocalTime(Math.max(nowMs - durationS * 1000, midnightMs));
}

/**
 * @param {{ date: string, session?: import('@peakward/training').Session, nowMs: number }} origin
 * @returns {RideFormValues} A virtual race that has begun keeps its start. Any other ride today is
 *   assumed to have just ended.
 */
export function buildRideValues({ date, session, nowMs }) {
  const durationS = session?.durationS ?? DEFAULT_DURATION_S;
  const startTime = getDefaultStartTime({ date, session, durationS, nowMs });
  return { date, startTime, durationS, perceivedEffort: 'easy', normPowerW: null, distanceM: null };
}

/**
 * @param {RideFormValues} values
 * @param {{ id: string, sessionId?: string, name?: string,
 *   sport?: import('@peakward/training').Sport }} origin
 * @returns {import('@peakward/training').ActivityInput}
 */
export function toActivityInput(
  { date, startTime, perceivedEffort, ...measurements },
  { id, sessionId = null, name, sport = 'cycle' },
) {
  return {
    ...measurements,
    id,
    sessionId,
    name,
    source: 'manual',
    sport,
    start: toInstant(date, startTime),
    // A planned session's effort is known from the plan.
    perceivedEffort: sessionId ? null : perceivedEffort,
  };
}
