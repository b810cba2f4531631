import { ApiError } from '../errors.js';
import { buildWorkout } from '../files/buildWorkout.js';
import { findCurrentPlan } from '../repositories/currentPlans.js';

/**
 * @param {object} session Of a stored plan.
 * @returns {boolean}
 */
export function isPendingSession({ status, durationS }) {
  return status === 'planned' && durationS > 0;
}

/**
 * @param {import('../types.js').Database} database
 * @param {{ userId: string, planId: string, sessionId: string }} key
 * @returns {Promise<{ plan: object, session: object }>} A session of the current plan that has steps.
 */
export async function getRideableSession(database, { userId, planId, sessionId }) {
  const current = await findCurrentPlan(database, userId);
  if (current?.planId !== planId) throw new ApiError('planReplaced');
  const session = current.plan.sessions.find(({ id }) => id === sessionId);
  if (!session) throw new ApiError('notFound');
  if (session.durationS === 0) throw new ApiError('sessionNotRideable');
  return { plan: current.plan, session };
}

/**
 * @param {import('../types.js').UserRecord} user
 * @param {object} plan
 * @param {object} session
 * @returns {object} The session's steps with this rider's targets.
 */
export function buildSessionWorkout(user, plan, session) {
  return buildWorkout(session, { ...user, goalName: plan.settings.goalEvent.name });
}
