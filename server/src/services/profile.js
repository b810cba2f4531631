import { saveProfile } from '../repositories/users.js';
import { runCommand } from './commands.js';
import { queueDeliveryUpdates } from './deliveryQueue.js';
import { recordFtp } from './ftp.js';
import { recalculateCorrectedLoads, recalculateEstimatedLoads } from './loadRecalculation.js';
import { findWorkingPlan, reconcilePlan } from './replan.js';

const LOAD_INPUT_FIELDS = ['restingHr', 'maxHr', 'thresholdHr', 'thresholdPaceSPerKm'];

async function recalculateLoads(transaction, { correction, hasNewLoadInput }) {
  if (!correction && !hasNewLoadInput) return;
  const workingPlan = await findWorkingPlan(transaction);
  const plan = workingPlan?.basePlan ?? null;
  let changedCount = 0;
  if (correction) changedCount += await recalculateCorrectedLoads(transaction, plan, correction);
  if (hasNewLoadInput) changedCount += await recalculateEstimatedLoads(transaction, plan);
  if (changedCount > 0) await reconcilePlan(transaction, workingPlan, 'updateProfile');
}

/**
 * Saves the profile, records a new FTP in its history, and recalculates the loads that lacked a
 * value or used a mistyped FTP.
 *
 * @param {import('../types.js').Dependencies} dependencies
 * @param {import('../types.js').Command & { profile: object }} command Omitted fields keep their value.
 * @returns {Promise<import('../types.js').RiderState>}
 */
export function updateProfile(dependencies, command) {
  const { timeZone } = command.profile;
  return runCommand(dependencies, { ...command, timeZone }, async (transaction) => {
    const { client, jobQueue, user: previousUser } = transaction;
    const user = { ...previousUser, ...command.profile };
    await saveProfile(client, user);

    const hasNewValue = (field) => user[field] !== null && user[field] !== previousUser[field];
    const ftpChange = hasNewValue('ftpW') ? await recordFtp(transaction, user.ftpW) : null;
    await recalculateLoads(
      { ...transaction, user },
      {
        correction: ftpChange?.correction,
        hasNewLoadInput: ftpChange?.isFirst || LOAD_INPUT_FIELDS.some(hasNewValue),
      },
    );
    await queueDeliveryUpdates(client, jobQueue, user.id);
  });
}
