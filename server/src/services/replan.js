import { isDeepStrictEqual } from 'node:util';
import { diffPlans, replanSessions, summarizeOutlook } from '@peakward/training';
import { ApiError } from '../errors.js';
import { findCurrentPlan, saveCurrentPlan } from '../repositories/currentPlans.js';
import { getPlanAsOf, insertVersion, updateVersionPlan } from '../repositories/planVersions.js';
import { saveUndoPoint } from '../repositories/undoPoints.js';
import { queueDeliveryUpdates } from './deliveryQueue.js';
import { isEntitledOnDate } from './entitlement.js';
import { retireOldWeeks } from './planRollover.js';
import { listPlanActivities } from './riderState.js';

/** @import { CurrentPlan, RiderTransaction } from '../types.js' */

/**
 * The current plan, and the `basePlan` that the next replan starts from.
 *
 * @typedef {CurrentPlan & { basePlan: object }} WorkingPlan
 */

/**
 * A phone that was offline sends commands dated before the latest daily checks. Those checks marked
 * as missed what the rider in fact rode or moved, so the base is the plan as it stood before them.
 *
 * @param {RiderTransaction} transaction
 * @returns {Promise<WorkingPlan | null>} Null for a rider without a plan.
 */
export async function findWorkingPlan({ client, user, today }) {
  const current = await findCurrentPlan(client, user.id);
  if (!current) return null;
  if (current.reconciledOn <= today) return { ...current, basePlan: current.plan };

  const key = { userId: user.id, planId: current.planId };
  const bounds = { date: today, minVersion: current.lastCommandVersion };
  return { ...current, basePlan: await getPlanAsOf(client, key, bounds) };
}

/**
 * @param {RiderTransaction} transaction
 * @param {object | null} plan
 * @returns {Promise<object>} The engine's `PlanContext`.
 */
export async function loadPlanContext({ client, user, now, today }, plan) {
  const activities = await listPlanActivities(client, user.id, plan);
  return { today, activities, isAdaptationLocked: !isEntitledOnDate({ user, now, today }) };
}

// History is append-only, so a result computed from an older base follows the current version.
function rebaseResult(result, currentPlan) {
  const changes = diffPlans(currentPlan, result.plan);
  const version = changes.length > 0 ? currentPlan.version + 1 : currentPlan.version;
  return { plan: { ...result.plan, version }, changes };
}

/**
 * Runs the engine and stores its plan: as a new version if there are changes, else in place.
 *
 * @param {RiderTransaction} transaction
 * @param {WorkingPlan} workingPlan
 * @param {{ trigger: object, cause: object }} request `cause` is what the plan's history shows.
 * @returns {Promise<object[]>} The changes. Rejects with an `ApiError` when the engine refuses the trigger.
 */
export async function replanAndSave(transaction, workingPlan, { trigger, cause }) {
  const { client, jobQueue, user, now, today, commandId } = transaction;
  const { planId, plan: currentPlan, basePlan } = workingPlan;

  const context = await loadPlanContext(transaction, basePlan);
  const result = replanSessions(basePlan, trigger, context);
  if (result.error) throw new ApiError(result.error.code, result.error.facts);
  const { plan, changes } =
    basePlan.version === currentPlan.version ? result : rebaseResult(result, currentPlan);
  const storedPlan = await retireOldWeeks(transaction, workingPlan, { plan, context });

  const key = { userId: user.id, planId };
  if (changes.length === 0) {
    await updateVersionPlan(client, key, storedPlan);
  } else {
    await insertVersion(client, key, {
      plan: storedPlan,
      createdAt: now,
      appliedOn: today,
      cause,
      changes,
      outlookBefore: summarizeOutlook(currentPlan, context),
      outlookAfter: summarizeOutlook(plan, context),
    });
  }
  if (commandId && !isDeepStrictEqual(result.plan, basePlan)) {
    await saveUndoPoint(client, user.id, { commandId, previousPlan: basePlan });
  }
  await saveCurrentPlan(client, user.id, {
    planId,
    version: plan.version,
    lastCommandVersion: commandId ? plan.version : workingPlan.lastCommandVersion,
    reconciledOn: today,
  });
  await queueDeliveryUpdates(client, jobQueue, user.id);
  return changes;
}

/**
 * Brings the plan in line with the stored activities.
 *
 * @param {RiderTransaction} transaction
 * @param {WorkingPlan | null} workingPlan Null for a rider without a plan.
 * @param {string} causeType What the plan's history shows.
 * @returns {Promise<object[]>} The changes.
 */
export async function reconcilePlan(transaction, workingPlan, causeType) {
  if (!workingPlan) return [];
  const trigger = { type: 'reconcileActivities' };
  return replanAndSave(transaction, workingPlan, { trigger, cause: { type: causeType } });
}
