import { toActivityId } from './connectionSync.js';
import { importActivities } from './recordedActivities.js';

const SOURCE = 'health';

/**
 * Stores the workouts that a phone read from its health store. One that is already stored, or that
 * the rider deleted, is skipped; one that another source also recorded is merged.
 *
 * @param {import('../types.js').Dependencies} dependencies
 * @param {{ userId: string, workouts: import('../providers/types.js').ProviderActivity[] }} request
 * @returns {Promise<void>}
 */
export function importHealthWorkouts(dependencies, { userId, workouts }) {
  const activities = workouts.map(({ externalId, ...workout }) => ({
    ...workout,
    id: toActivityId(SOURCE, externalId),
    source: SOURCE,
  }));
  return importActivities(dependencies, userId, activities);
}
