import { addDays, keepPlausibleValues } from '@peakward/training';
import { isDataRegionInEu } from '../dataRegion.js';
import { ApiError } from '../errors.js';
import { CredentialsRejectedError } from '../providers/errors.js';
import { findConnection } from '../repositories/connections.js';
import { findRecoveryConsent } from '../repositories/recoveryConsents.js';
import { findLatestRecoveryDate } from '../repositories/recoveryDays.js';
import { getUser } from '../repositories/users.js';
import { recoveryValuesSchema } from '../schemas/recovery.js';
import { getLocalDate } from '../time.js';
import { isEntitled } from './entitlement.js';
import { getRetainedDateRange, saveRecoveryDays } from './recoveryStore.js';

/** @import { Provider, ProviderAccount } from '../providers/types.js' */
/** @import { ConnectionKey, Dependencies } from '../types.js' */

/** A watch may deliver or correct a night some days late. */
const OVERLAP_DAY_COUNT = 7;

async function importRecoveryDays(dependencies, key, { provider, account }) {
  const { pool, clock, config } = dependencies;
  const { userId, providerId: source } = key;
  const consent = await findRecoveryConsent(pool, userId);
  if (!consent || !isDataRegionInEu(config)) return;
  const user = await getUser(pool, userId);
  if (!isEntitled(user, clock.now())) return;

  const range = getRetainedDateRange(getLocalDate(clock.now(), user.timeZone));
  const latestDate = await findLatestRecoveryDate(pool, { userId, source });
  const firstDate = latestDate ? addDays(latestDate, -OVERLAP_DAY_COUNT) : range.firstDate;
  const listedDays = await provider.listRecoveryDays(account, { ...range, firstDate });
  // The rider may have unlinked the provider while it was answering.
  if (!(await findConnection(pool, key))) return;
  const days = recoveryValuesSchema.array().parse(keepPlausibleValues(listedDays));
  await saveRecoveryDays(dependencies, { userId, consentId: consent.id, source, days });
}

/**
 * Imports a provider's recovery days, if the rider has consented and is entitled. A failure does not
 * fail the sync of rides, and the next sync asks for the same dates again.
 *
 * @param {Dependencies} dependencies
 * @param {ConnectionKey} key
 * @param {{ provider: Provider, account: ProviderAccount }} access
 * @returns {Promise<void>} Rejects only with `CredentialsRejectedError`.
 */
export async function syncRecoveryDays(dependencies, key, access) {
  try {
    await importRecoveryDays(dependencies, key, access);
  } catch (error) {
    if (error instanceof CredentialsRejectedError) throw error;
    if (error instanceof ApiError && error.code === 'recoveryOff') return;
    // The message and the stack may quote the provider's answer, so they are not logged.
    dependencies.logger.warn({ ...key, errorName: error.name }, 'Recovery sync failed');
  }
}
