import { saveRaceResult } from '../repositories/races.js';
import { providerRaceResultSchema } from '../schemas/race.js';

/** @import { ProviderRaceResult } from '../providers/types.js' */
/** @import { Dependencies } from '../types.js' */

/**
 * Attaches results to the rides that have been imported. An invalid result is logged and skipped.
 *
 * @param {Dependencies} dependencies
 * @param {{ userId: string, toActivityId: (externalId: string) => string }} source
 * @param {ProviderRaceResult[]} results
 * @returns {Promise<void>}
 */
export async function importRaceResults({ pool, logger }, { userId, toActivityId }, results) {
  for (const reported of results) {
    const { data, error } = providerRaceResultSchema.safeParse(reported);
    if (error) {
      logger.warn({ userId, issue: error.issues[0] }, 'Race result skipped');
      continue;
    }
    const { activityExternalId, ...result } = data;
    await saveRaceResult(pool, { userId, aliasId: toActivityId(activityExternalId) }, result);
  }
}
