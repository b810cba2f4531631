import { analyzeRace, mergePowerCurves } from '@peakward/training';
import { runInSnapshot } from '../database/transaction.js';
import { ApiError } from '../errors.js';
import { findActivityByAlias } from '../repositories/activities.js';
import { listPlansByActivityId } from '../repositories/planVersions.js';
import { listPowerCurves } from '../repositories/powerCurves.js';
import {
  findRaceResult,
  listRaceActivities,
  listRiddenPlans,
  saveRaceMark,
} from '../repositories/races.js';
import { getRecording } from '../repositories/recordings.js';
import { getUser } from '../repositories/users.js';
import { SECOND_MS } from '../time.js';
import { runCommand } from './commands.js';
import { getRecentStartDate } from './ftp.js';

/** @import { Command, Dependencies, RiderState } from '../types.js' */

// Maps the id of each ride that completed a planned race to that race's name, or null.
function mapPlannedRaceNames(plans) {
  return new Map(
    plans.flatMap(({ sessions, activityIdBySessionId }) =>
      sessions
        .filter(({ kind, raceEntryId }) => kind === 'race' && raceEntryId !== null)
        .filter(({ id }) => activityIdBySessionId[id])
        .map(({ id, raceEntry }) => [activityIdBySessionId[id], raceEntry?.name ?? null]),
    ),
  );
}

function summarizeRace({ activity, result }, nameByActivityId) {
  return {
    activityId: activity.id,
    name: nameByActivityId.get(activity.id) ?? activity.name ?? null,
    date: activity.date,
    durationS: result?.durationS ?? activity.durationS,
    placing: result && {
      category: result.category,
      position: result.position,
      finisherCount: result.finisherCount,
    },
  };
}

async function getRide(database, userId, activityId) {
  const activity = await findActivityByAlias(database, userId, activityId);
  if (activity?.sport !== 'cycle') throw new ApiError('notFound');
  return activity;
}

// Later rides are left out, so that getting fitter does not rewrite an old race.
async function listBestEfforts(database, userId, raceDate) {
  const curves = await listPowerCurves(database, userId, getRecentStartDate(raceDate));
  return mergePowerCurves(curves.filter(({ date }) => date <= raceDate));
}

function calculateStartOffsetS(activity, result) {
  return Math.round((new Date(result.start) - new Date(activity.start)) / SECOND_MS);
}

/**
 * @param {Dependencies} dependencies
 * @param {string} userId
 * @returns {Promise<{ races: object[] }>} The rides that have a result, completed a planned race or
 *   are marked as a race, newest first.
 */
export function listRaces({ pool }, userId) {
  return runInSnapshot(pool, async (client) => {
    const nameByActivityId = mapPlannedRaceNames(await listRiddenPlans(client, userId));
    const rows = await listRaceActivities(client, userId, [...nameByActivityId.keys()]);
    return { races: rows.map((row) => summarizeRace(row, nameByActivityId)) };
  });
}

/**
 * Any ride can be analyzed, so the app need not wait for its mark to sync.
 *
 * @param {Dependencies} dependencies
 * @param {{ userId: string, activityId: string }} request `activityId` may be that of a duplicate.
 * @returns {Promise<import('zod').infer<typeof import('../schemas/race.js').raceAnalysisSchema>>}
 */
export function getRaceAnalysis({ pool }, { userId, activityId }) {
  return runInSnapshot(pool, async (client) => {
    const activity = await getRide(client, userId, activityId);
    const key = { userId, activityId: activity.id };
    const user = await getUser(client, userId);
    const result = await findRaceResult(client, key);
    const plans = await listPlansByActivityId(client, userId, activity.id);
    const analysis = analyzeRace({
      samples: (await getRecording(client, key)).samples,
      result: result && { ...result, startOffsetS: calculateStartOffsetS(activity, result) },
      bestEfforts: await listBestEfforts(client, userId, activity.date),
      ftpW: activity.ftpW ?? user.ftpW,
      weightKg: result?.weightKg ?? user.weightKg,
    });
    return { race: summarizeRace({ activity, result }, mapPlannedRaceNames(plans)), ...analysis };
  });
}

/**
 * @param {Dependencies} dependencies
 * @param {Command & { activityId: string, isRace: boolean }} command
 * @returns {Promise<RiderState>}
 */
export function markRace(dependencies, command) {
  const { userId, activityId, isRace } = command;
  return runCommand(dependencies, command, async ({ client }) => {
    const { id } = await getRide(client, userId, activityId);
    await saveRaceMark(client, { userId, activityId: id }, isRace);
  });
}
