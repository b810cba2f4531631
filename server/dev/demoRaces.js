import { addDays } from '@peakward/training';
import { importRaceResults } from '../src/services/raceResults.js';
import { importActivities } from '../src/services/recordedActivities.js';
import { simulateRace } from './rides/simulateRace.js';

/** @import { Dependencies } from '../src/types.js' */

/** Days count from the plan's first Monday. Wednesdays are free of other rides. */
const RACES = [
  { day: -82, script: 'faded' },
  { day: -54, script: 'strong' },
  { day: -12, script: 'dropped' },
];

/**
 * Imports races from before the plan. Call it after the plan has started, so that they do not
 * enter its starting fitness.
 *
 * @param {Dependencies} dependencies
 * @param {{ userId: string, planStartDate: string, ftpW: number }} rider
 * @returns {Promise<void>}
 */
export async function importDemoRaces(dependencies, { userId, planStartDate, ftpW }) {
  for (const { day, script } of RACES) {
    const start = `${addDays(planStartDate, day)}T12:10:00Z`;
    const { activity, result } = simulateRace({ script, start, ftpW });
    const id = `demo-race-${script}`;
    await importActivities(dependencies, userId, [{ ...activity, id, source: 'racingPlatform' }]);
    await importRaceResults(dependencies, { userId, toActivityId: () => id }, [
      { ...result, activityExternalId: id },
    ]);
  }
}
