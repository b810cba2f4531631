import { listFtpEntries, saveFtpEntry } from '../repositories/ftpEntries.js';
import { saveProfile } from '../repositories/users.js';
import { runCommand } from './commands.js';
import { queueDeliveryUpdates } from './deliveryQueue.js';
import { recalculateEstimatedLoads } from './estimatedLoads.js';
import { findWorkingPlan, reconcilePlan } from './replan.js';

const LOAD_INPUT_FIELDS = ['restingHr', 'maxHr', 'thresholdHr', 'thresholdPaceSPerKm'];

async function applyNewLoadInputs(transaction) {
  const workingPlan = await findWorkingPlan(transaction);
  const changedCount = await recalculateEstimatedLoads(transaction, workingPlan?.basePlan ?? null);
  if (changedCount > 0) await reconcilePlan(transaction, workingPlan, 'updateProfile');
}

/**
 * Saves the profile, records a new FTP in its history, and improves the loads that lacked a value.
 *
 * @param {import('../types.js').Dependencies} dependencies
 * @param {import('../types.js').Command & { profile: object }} command Omitted fields keep their value.
 * @returns {Promise<import('../types.js').RiderState>}
 */
export function updateProfile(dependencies, command) {
  return runCommand(dependencies, command, async (transaction) => {
    const { client, jobQueue, user: previousUser, today } = transaction;
    const user = { ...previousUser, ...command.profile };
    await saveProfile(client, user);

    const hasNewValue = (field) => user[field] !== null && user[field] !== previousUser[field];
    const isFirstFtp = hasNewValue('ftpW') && (await listFtpEntries(client, user.id)).length === 0;
    if (hasNewValue('ftpW')) await saveFtpEntry(client, user.id, { date: today, ftpW: user.ftpW });
    if (isFirstFtp || LOAD_INPUT_FIELDS.some(hasNewValue)) {
      await applyNewLoadInputs({ ...transaction, user });
    }
    await queueDeliveryUpdates(client, jobQueue, user.id);
  });
}
