import { ApiError } from '../errors.js';
import { getRideableSession } from './sessionWorkouts.js';

/**
 * Copies the steps of a planned ride. Its status and role, which may tell of an illness, stay
 * private. `source` lets the rider who chose it save their ride for that session.
 *
 * @param {import('../types.js').Database} database
 * @param {{ id: string, userId: string }} rider
 * @param {import('../schemas/groupRide.js').SessionChoice} choice
 * @returns {Promise<object | null>} Null for a free ride.
 */
export async function copyChosenSession(database, { id: riderId, userId }, choice) {
  if (!choice) return null;
  const { plan, session } = await getRideableSession(database, { userId, ...choice });
  const { kind, intervals, durationS, plannedTss, workout } = session;
  if (plan.settings.sport !== 'cycle' || kind === 'race') throw new ApiError('sessionNotRideable');
  const source = { riderId, sessionId: session.id };
  return { kind, intervals, durationS, plannedTss, workout, source };
}
