/** @import { Activity, Plan, Session } from '../types.js' */

/**
 * Finds the session whose planned load stands in when an activity has no measured load. A file or
 * a platform names no session, so its date decides.
 *
 * @param {Plan} plan
 * @param {Pick<Activity, 'id' | 'sport' | 'date' | 'sessionId' | 'perceivedEffort'>} activity
 * @returns {Session | null}
 */
export function findSessionOfActivity(plan, { id, sport, date, sessionId, perceivedEffort }) {
  if (sessionId) return plan.sessions.find((session) => session.id === sessionId) ?? null;
  // A rider who describes the effort of a ride that names no session logs an extra ride.
  if (perceivedEffort || sport !== plan.settings.sport) return null;

  const isAvailable = (session) => (plan.activityIdBySessionId[session.id] ?? id) === id;
  const [longest = null] = plan.sessions
    .filter((session) => session.date === date && session.durationS > 0)
    .filter((session) => session.status !== 'replaced' && isAvailable(session))
    .sort((left, right) => right.durationS - left.durationS);
  return longest;
}
