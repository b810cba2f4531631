import {
  createPlan,
  findSettingsErrors,
  isPaidTrigger,
  summarizeOutlook,
} from '@peakward/training';
import { ApiError } from '../errors.js';
import { findCurrentPlan, saveCurrentPlan } from '../repositories/currentPlans.js';
import { insertVersion } from '../repositories/planVersions.js';
import { findPlanBeforeCommand, saveUndoPoint } from '../repositories/undoPoints.js';
import { runCommand } from './commands.js';
import { queueDeliveryUpdates } from './deliveryQueue.js';
import { isEntitledOnDate } from './entitlement.js';
import { findWorkingPlan, loadPlanContext, replanAndSave } from './replan.js';

/** @import { Command, Dependencies, RiderState } from '../types.js' */

/**
 * Builds a plan and makes it the current one. The versions of the replaced plan stay stored.
 *
 * @param {Dependencies} dependencies
 * @param {Command & { settings: object }} command
 * @returns {Promise<RiderState>}
 */
export function startPlan(dependencies, command) {
  const { userId, commandId, settings } = command;
  return runCommand(dependencies, command, async (transaction) => {
    const { client, jobQueue, now, today } = transaction;
    const errors = findSettingsErrors(settings, today);
    if (errors.length > 0) throw new ApiError('invalidSettings', { errors });

    const replacedPlan = await findCurrentPlan(client, userId);
    const context = await loadPlanContext(transaction, replacedPlan?.plan ?? null);
    const plan = createPlan(settings, { ...context, previousPlan: replacedPlan?.plan });

    const key = { userId, planId: commandId };
    await insertVersion(client, key, {
      plan,
      createdAt: now,
      appliedOn: today,
      cause: { type: 'createPlan' },
      changes: [],
      outlookBefore: null,
      outlookAfter: summarizeOutlook(plan, context),
    });
    await saveUndoPoint(client, userId, { commandId, previousPlan: null });
    await saveCurrentPlan(client, userId, {
      planId: commandId,
      version: plan.version,
      lastCommandVersion: plan.version,
      reconciledOn: today,
    });
    await queueDeliveryUpdates(client, jobQueue, userId);
  });
}

async function toEngineTrigger(client, { userId, trigger }) {
  if (trigger.type !== 'restoreVersion') return trigger;
  const previousPlan = await findPlanBeforeCommand(client, userId, trigger.undoneCommandId);
  if (!previousPlan) throw new ApiError('undoOutdated');
  return { type: trigger.type, previousPlan };
}

/**
 * @param {Dependencies} dependencies
 * @param {Command & { planId: string, trigger: object }} command
 * @returns {Promise<RiderState>}
 */
export function applyTrigger(dependencies, command) {
  return runCommand(dependencies, command, async (transaction) => {
    const workingPlan = await findWorkingPlan(transaction);
    if (workingPlan?.planId !== command.planId) throw new ApiError('planReplaced');
    if (isPaidTrigger(command.trigger, workingPlan.plan) && !isEntitledOnDate(transaction)) {
      throw new ApiError('subscriptionRequired');
    }
    const trigger = await toEngineTrigger(transaction.client, command);
    await replanAndSave(transaction, workingPlan, { trigger, cause: command.trigger });
  });
}
