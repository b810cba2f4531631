import {
  addDays,
  calculateFitnessHistory,
  calculateStrengthProfile,
  mergePowerCurves,
  summarizeHistory,
} from '@peakward/training';
import { runInSnapshot } from '../database/transaction.js';
import { listRideLoads } from '../repositories/activities.js';
import { findCurrentPlan } from '../repositories/currentPlans.js';
import { listPowerCurves, listRecordCurves } from '../repositories/powerCurves.js';
import { getUser } from '../repositories/users.js';
import { getLocalDate } from '../time.js';
import { getFtpHistory, getRecentStartDate } from './ftp.js';

/** @import { Dependencies } from '../types.js' */

const CHART_DAY_COUNT = 365;

/**
 * @param {Dependencies} dependencies
 * @param {string} userId
 * @returns {Promise<{ history: object | null, runHistory: object | null, ftpEstimateW: number | null }>}
 */
export async function getTrainingHistory(dependencies, userId) {
  const { pool, clock } = dependencies;
  const { timeZone } = await getUser(pool, userId);
  const today = getLocalDate(clock.now(), timeZone);
  const summarizeSport = async (sport) =>
    summarizeHistory(await listRideLoads(pool, userId, sport), today, sport);
  const { estimate } = await getFtpHistory(dependencies, userId);
  return {
    history: await summarizeSport('cycle'),
    runHistory: await summarizeSport('run'),
    ftpEstimateW: estimate?.ftpW ?? null,
  };
}

// From the plan's start on, the app computes the days itself, so that they follow offline changes.
function listPastDays(loads, plan, today) {
  const endDate = plan ? addDays(plan.startDate, -1) : today;
  const firstDate = addDays(today, 1 - CHART_DAY_COUNT);
  return calculateFitnessHistory(loads, { endDate, sport: plan?.settings.sport }).filter(
    ({ date }) => date >= firstDate,
  );
}

function summarizeHistoryBefore(loads, { startDate, settings }) {
  return summarizeHistory(
    loads.filter(({ date }) => date < startDate),
    startDate,
    settings.sport,
  );
}

function findStrengthProfile({ ftpW, weightKg, strengthTable }, curve) {
  if (weightKg === null || strengthTable === null) return null;
  return calculateStrengthProfile({ curve, ftpW, weightKg, table: strengthTable });
}

/**
 * @param {Dependencies} dependencies
 * @param {string} userId
 * @returns {Promise<import('zod').infer<typeof import('../schemas/progress.js').progressSchema>>}
 */
export function getProgress({ pool, clock }, userId) {
  return runInSnapshot(pool, async (client) => {
    const [user, current] = await Promise.all([
      getUser(client, userId),
      findCurrentPlan(client, userId),
    ]);
    const today = getLocalDate(clock.now(), user.timeZone);
    const [recentCurves, recordCurves, loads] = await Promise.all([
      listPowerCurves(client, userId, getRecentStartDate(today)),
      listRecordCurves(client, userId),
      listRideLoads(client, userId, current?.plan.settings.sport ?? 'cycle'),
    ]);
    const recentCurve = mergePowerCurves(recentCurves);
    return {
      historyStart: current && summarizeHistoryBefore(loads, current.plan),
      pastDays: listPastDays(loads, current?.plan, today),
      recentCurve,
      allTimeCurve: mergePowerCurves(recordCurves),
      strength: findStrengthProfile(user, recentCurve),
    };
  });
}
