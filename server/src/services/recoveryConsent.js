import { isDataRegionInEu } from '../dataRegion.js';
import {
  deleteRecoveryConsent,
  findRecoveryConsent,
  insertRecoveryConsent,
} from '../repositories/recoveryConsents.js';
import { countRecoveryDays } from '../repositories/recoveryDays.js';
import { runCommand } from './commands.js';
import { queueRiderSyncs } from './connectionSync.js';
import { assertRecoveryAvailable } from './recoveryStore.js';

/** @import { Command, Dependencies, RiderState } from '../types.js' */

/**
 * @param {Dependencies} dependencies
 * @param {string} userId
 * @returns {Promise<{ isAvailable: boolean, isEnabled: boolean, storedDayCount: number }>}
 */
export async function getRecoverySwitch({ pool, config }, userId) {
  return {
    isAvailable: isDataRegionInEu(config),
    isEnabled: (await findRecoveryConsent(pool, userId)) !== null,
    storedDayCount: await countRecoveryDays(pool, userId),
  };
}

/**
 * Records the consent, whose id is `commandId`, and asks the linked platforms for their days.
 *
 * @param {Dependencies} dependencies
 * @param {Command} command
 * @returns {Promise<RiderState>}
 */
export function enableRecovery(dependencies, command) {
  return runCommand(dependencies, command, async ({ client, user, now, commandId }) => {
    assertRecoveryAvailable(dependencies.config);
    await insertRecoveryConsent(client, user.id, { id: commandId, givenAt: now });
    await queueRiderSyncs(client, dependencies, user.id);
  });
}

/**
 * Withdraws the consent and deletes all of the rider's recovery data.
 *
 * @param {Dependencies} dependencies
 * @param {Command} command
 * @returns {Promise<RiderState>}
 */
export function disableRecovery(dependencies, command) {
  return runCommand(dependencies, command, ({ client, user }) =>
    deleteRecoveryConsent(client, user.id),
  );
}
