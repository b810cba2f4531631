import { addActivity, buildActivity } from '@peakward/training';
import { ApiError } from '../errors.js';
import {
  deleteActivityByAlias,
  listMergeCandidates,
  saveActivityAlias,
  upsertActivity,
} from '../repositories/activities.js';
import { getLocalDate, MINUTE_MS } from '../time.js';
import { runCommand } from './commands.js';
import { findWorkingPlan, RECONCILE_TRIGGER, replan } from './replan.js';

/** @import { Command, Dependencies, RiderState } from '../types.js' */

// A phone whose clock runs a little fast must not lose a ride that it has just recorded.
const CLOCK_SKEW_TOLERANCE_MS = 15 * MINUTE_MS;

async function storeActivity({ client, user }, incoming) {
  const { activity } = addActivity(await listMergeCandidates(client, user.id, incoming), incoming);
  await upsertActivity(client, user.id, activity);
  await saveActivityAlias(client, user.id, { aliasId: incoming.id, activityId: activity.id });
}

async function reconcilePlan(transaction, workingPlan, causeType) {
  if (!workingPlan) return;
  await replan(transaction, workingPlan, {
    trigger: RECONCILE_TRIGGER,
    cause: { type: causeType },
  });
}

/**
 * Stores a ride, or merges it into its duplicate, and reconciles the plan with it.
 *
 * @param {Dependencies} dependencies
 * @param {Command & { activity: object }} command `activity` is the engine's `ActivityInput`.
 * @returns {Promise<RiderState>}
 */
export function saveActivity(dependencies, command) {
  const input = command.activity;
  return runCommand(dependencies, command, async (transaction) => {
    const { user, now } = transaction;
    const start = new Date(input.start);
    if (start - now > CLOCK_SKEW_TOLERANCE_MS) throw new ApiError('activityInFuture');

    const workingPlan = await findWorkingPlan(transaction);
    const session = workingPlan?.basePlan.sessions.find(({ id }) => id === input.sessionId) ?? null;
    const date = getLocalDate(start, user.timeZone);
    await storeActivity(transaction, buildActivity(input, { date, ftpW: user.ftpW, session }));
    await reconcilePlan(transaction, workingPlan, 'saveActivity');
  });
}

/**
 * @param {Dependencies} dependencies
 * @param {Command & { activityId: string }} command `activityId` may be merged away or unknown.
 * @returns {Promise<RiderState>}
 */
export function deleteActivity(dependencies, command) {
  return runCommand(dependencies, command, async (transaction) => {
    const { client, user } = transaction;
    await deleteActivityByAlias(client, user.id, command.activityId);
    await reconcilePlan(transaction, await findWorkingPlan(transaction), 'deleteActivity');
  });
}
