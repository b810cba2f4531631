import { summarizeSamples } from '@peakward/training';
import { ApiError } from '../errors.js';
import { encodeSampledRoute } from '../files/sampledTrack.js';
import { deleteActivityByAlias } from '../repositories/activities.js';
import { insertTombstones } from '../repositories/activityTombstones.js';
import { isInFuture, storeActivity } from './activityStore.js';
import { runCommand } from './commands.js';
import { findWorkingPlan, reconcilePlan } from './replan.js';

/** @import { Command, Dependencies, RiderState } from '../types.js' */

function applySampleSummary(input, samples) {
  const { durationS, avgPowerW, normPowerW, hrAvg } = summarizeSamples(samples);
  return { ...input, durationS, avgPowerW, normPowerW, hrAvg };
}

/**
 * Stores a ride, or merges it into its duplicate, and reconciles the plan with it.
 *
 * @param {Dependencies} dependencies
 * @param {Command & { activity: object, samples?: object | null }} command `activity` is the
 *   engine's `ActivityInput`. With `samples`, its duration and averages come from them.
 * @returns {Promise<RiderState>}
 */
export function saveActivity(dependencies, command) {
  const { activity, samples } = command;
  return runCommand(dependencies, command, async (transaction) => {
    if (isInFuture(activity, transaction.now)) throw new ApiError('activityInFuture');

    const input = samples ? applySampleSummary(activity, samples) : activity;
    const workingPlan = await findWorkingPlan(transaction);
    const route = encodeSampledRoute(samples);
    await storeActivity(transaction, workingPlan?.basePlan ?? null, { input, samples, route });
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
    await insertTombstones(client, user.id, command.activityId);
    await deleteActivityByAlias(client, user.id, command.activityId);
    await reconcilePlan(transaction, await findWorkingPlan(transaction), 'deleteActivity');
  });
}
