import { LIMITS } from '@peakward/training';
import { findActivityByAlias } from '../repositories/activities.js';
import { hasTombstone } from '../repositories/activityTombstones.js';
import { activityInputSchema } from '../schemas/activity.js';
import { isInFuture, storeActivity } from './activityStore.js';
import { reconcileImport } from './push.js';
import { findWorkingPlan } from './replan.js';
import { runForRider } from './riderTransaction.js';

/** @import { Dependencies, RecordedActivity, RiderTransaction } from '../types.js' */

/** @typedef {RecordedActivity & { id: string, source: string }} IncomingActivity */

/**
 * @typedef {object} StoreResult
 * @property {'imported' | 'merged' | 'failed'} outcome
 * @property {string | null} errorCode
 * @property {object | null} activity
 */

/**
 * @param {string} errorCode
 * @returns {StoreResult}
 */
export function createFailure(errorCode) {
  return { outcome: 'failed', errorCode, activity: null };
}

// An implausible optional value, such as that of a faulty sensor, must not cost the rider the ride.
function parseActivityInput(recorded) {
  const name = recorded.name?.slice(0, LIMITS.nameLength.max).toWellFormed();
  const fields = { ...recorded, name };
  const { data, error } = activityInputSchema.safeParse(fields);
  if (data) return data;
  const invalidFields = Object.fromEntries(error.issues.map(({ path }) => [path[0], null]));
  return activityInputSchema.safeParse({ ...fields, ...invalidFields }).data;
}

/**
 * Checks and stores what a file or a provider reports. The caller reconciles the plan.
 *
 * @param {RiderTransaction} transaction
 * @param {object | null} plan
 * @param {IncomingActivity} recorded
 * @returns {Promise<StoreResult>}
 */
export async function storeRecordedActivity(transaction, plan, { samples, route, ...summary }) {
  const input = parseActivityInput(summary);
  if (!input) return createFailure('notAnActivity');
  if (isInFuture(input, transaction.now)) return createFailure('activityInFuture');

  const { activity, isMerged } = await storeActivity(transaction, plan, { input, samples, route });
  return { outcome: isMerged ? 'merged' : 'imported', errorCode: null, activity };
}

/**
 * Stores the activities whose ids are neither stored nor deleted, and reconciles the plan once, in
 * one transaction.
 *
 * @param {Dependencies} dependencies
 * @param {string} userId
 * @param {IncomingActivity[]} activities
 * @returns {Promise<void>}
 */
export function importActivities(dependencies, userId, activities) {
  return runForRider(dependencies, userId, async (transaction) => {
    const workingPlan = await findWorkingPlan(transaction);
    const plan = workingPlan?.basePlan ?? null;
    let hasStored = false;
    for (const activity of activities) {
      if (await findActivityByAlias(transaction.client, userId, activity.id)) continue;
      if (await hasTombstone(transaction.client, userId, activity.id)) continue;
      const { errorCode } = await storeRecordedActivity(transaction, plan, activity);
      if (errorCode) dependencies.logger.warn({ userId, errorCode }, 'Activity skipped');
      else hasStored = true;
    }
    if (hasStored) await reconcileImport(transaction, workingPlan);
  });
}
