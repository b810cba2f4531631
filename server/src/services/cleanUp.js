import { deleteExpiredStates } from '../repositories/authorizationStates.js';
import { deleteExpiredSessions } from '../repositories/authSessions.js';
import { purgeDeletedSessions } from '../repositories/deletedSessions.js';
import { deleteImportsBefore } from '../repositories/imports.js';
import { deleteExpiredChallenges } from '../repositories/passkeys.js';
import { deleteExpiredHits } from '../repositories/rateLimits.js';
import { deleteExpiredCodes } from '../repositories/signInCodes.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import { deleteOldGroupRides } from './groupRides.js';

const IMPORT_RETENTION_MS = 7 * DAY_MS;

/**
 * Deletes expired codes, challenges, sessions, rate-limit counters, authorizations and import reports.
 *
 * @param {import('../types.js').Dependencies} dependencies
 * @returns {Promise<void>}
 */
export async function deleteExpiredRows({ pool, clock }) {
  const now = clock.now();
  await deleteExpiredCodes(pool, now);
  await deleteExpiredSessions(pool, now);
  await purgeDeletedSessions(pool, now);
  await deleteExpiredHits(pool, now);
  await deleteExpiredStates(pool, now);
  await deleteExpiredChallenges(pool, now);
  await deleteImportsBefore(pool, addMilliseconds(now, -IMPORT_RETENTION_MS));
  await deleteOldGroupRides({ pool, clock });
}
