import {
  addDays,
  countDaysBetween,
  estimateFtp,
  POWER_CURVE_DURATIONS_S,
} from '@peakward/training';
import { runInSnapshot } from '../database/transaction.js';
import { listActivitiesBetween } from '../repositories/activities.js';
import { findCurrentPlan } from '../repositories/currentPlans.js';
import { listFtpEntries, saveFtpEntry } from '../repositories/ftpEntries.js';
import { listPowerCurves } from '../repositories/powerCurves.js';
import { getUser } from '../repositories/users.js';
import { getLocalDate } from '../time.js';

/** @import { FtpEntry } from '../repositories/ftpEntries.js' */
/** @import { Dependencies, RiderTransaction } from '../types.js' */

/**
 * An overwritten FTP, and the dates whose rides must follow the new value.
 *
 * @typedef {{ previousFtpW: number, dateRange: { firstDate?: string, lastDate?: string } }} FtpCorrection
 */

/** The span of the recent power curve, and of the efforts that an FTP estimate may rest on. */
const RECENT_DAY_COUNT = 90;
const LONG_BREAK_DAY_COUNT = 14;
const TWENTY_MINUTE_INDEX = POWER_CURVE_DURATIONS_S.indexOf(20 * 60);

/**
 * @param {string} today
 * @returns {string} The first day whose efforts count as recent.
 */
export function getRecentStartDate(today) {
  return addDays(today, 1 - RECENT_DAY_COUNT);
}

function findLastTestDate(plan, ftpDate) {
  const test = plan?.sessions.findLast(
    ({ role, status, date }) => role === 'ftpTest' && status === 'done' && date >= ftpDate,
  );
  return test?.date ?? null;
}

function hasLongBreak(activities, ftpDate) {
  const dates = activities.filter(({ sport }) => sport === 'cycle').map(({ date }) => date);
  return dates
    .slice(1)
    .some(
      (date, index) =>
        date > ftpDate && countDaysBetween(dates[index], date) > LONG_BREAK_DAY_COUNT,
    );
}

async function findEstimate(database, { user, entries, today }) {
  const firstDate = getRecentStartDate(today);
  const [current, activities, curves] = await Promise.all([
    findCurrentPlan(database, user.id),
    listActivitiesBetween(database, user.id, { firstDate, lastDate: today }),
    listPowerCurves(database, user.id, firstDate),
  ]);

  const efforts = curves.map(({ powersW, ...ride }) => ({
    ...ride,
    powerW: powersW[TWENTY_MINUTE_INDEX],
  }));
  // An FTP that was set after a test or a break already accounts for it.
  const ftpDate = entries.at(-1)?.date ?? firstDate;
  return estimateFtp(efforts, {
    today,
    ftpW: user.ftpW,
    lastTestDate: findLastTestDate(current?.plan, ftpDate),
    hadLongBreak: hasLongBreak(activities, ftpDate),
  });
}

/**
 * @param {Dependencies} dependencies
 * @param {string} userId
 * @returns {Promise<{ entries: FtpEntry[], estimate: object | null }>}
 */
export function getFtpHistory({ pool, clock }, userId) {
  return runInSnapshot(pool, async (client) => {
    const [user, entries] = await Promise.all([
      getUser(client, userId),
      listFtpEntries(client, userId),
    ]);
    const today = getLocalDate(clock.now(), user.timeZone);
    return { entries, estimate: await findEstimate(client, { user, entries, today }) };
  });
}

/**
 * Adds `ftpW` to the history. A second value on the date of the latest entry overwrites that entry.
 *
 * @param {RiderTransaction} transaction Its `user` still has the previous FTP.
 * @param {number} ftpW
 * @returns {Promise<{ isFirst: boolean, correction: FtpCorrection | null }>}
 */
export async function recordFtp({ client, user, today }, ftpW) {
  const entries = await listFtpEntries(client, user.id);
  const latestEntry = entries.at(-1);
  if (!latestEntry || latestEntry.date < today) {
    await saveFtpEntry(client, user.id, { date: today, ftpW });
    return { isFirst: !latestEntry, correction: null };
  }

  const estimate = await findEstimate(client, { user, entries, today });
  // After a change of time zone, the latest entry may be dated tomorrow.
  await saveFtpEntry(client, user.id, { date: latestEntry.date, ftpW });
  const dateRange = {
    // The first entry also covers all earlier dates.
    firstDate: entries.length > 1 ? latestEntry.date : undefined,
    // A confirmed estimate is a gain from today's riding, not a typing error.
    lastDate: estimate?.ftpW === ftpW ? addDays(today, -1) : undefined,
  };
  return { isFirst: false, correction: { previousFtpW: latestEntry.ftpW, dateRange } };
}
