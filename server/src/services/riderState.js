import { getHistoryStartDate } from '@peakward/training';
import { runInSnapshot } from '../database/transaction.js';
import { listActivitiesSince } from '../repositories/activities.js';
import { findCurrentPlan } from '../repositories/currentPlans.js';
import { getUser } from '../repositories/users.js';
import { toPublicUser } from './publicUser.js';

/** @import { Database, Dependencies, RiderState } from '../types.js' */

/**
 * The activities that the phone holds and that the engine gets. Both must see the same list.
 *
 * @param {Database} database
 * @param {string} userId
 * @param {object | null} plan
 * @returns {Promise<object[]>}
 */
export async function listPlanActivities(database, userId, plan) {
  return plan ? listActivitiesSince(database, userId, getHistoryStartDate(plan)) : [];
}

/**
 * @param {Dependencies} dependencies
 * @param {string} userId
 * @returns {Promise<RiderState>}
 */
export function getRiderState({ pool, clock }, userId) {
  return runInSnapshot(pool, async (client) => {
    const user = await getUser(client, userId);
    const { planId = null, plan = null } = (await findCurrentPlan(client, userId)) ?? {};
    const activities = await listPlanActivities(client, userId, plan);
    return { user: toPublicUser(user, clock.now()), planId, plan, activities };
  });
}
