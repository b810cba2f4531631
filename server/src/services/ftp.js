import {
  addDays,
  countDaysBetween,
  estimateFtp,
  POWER_CURVE_DURATIONS_S,
} from '@peakward/training';
import { runInSnapshot } from '../database/transaction.js';
import { listActivitiesBetween } from '../repositories/activities.js';
import { findCurrentPlan } from '../repositories/currentPlans.js';
import { listFtpEntries } from '../repositories/ftpEntries.js';
import { listPowerCurves } from '../repositories/recordings.js';
import { getUser } from '../repositories/users.js';
import { getLocalDate } from '../time.js';

/** @import { FtpEntry } from '../repositories/ftpEntries.js' */
/** @import { Dependencies } from '../types.js' */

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

/**
 * @param {Dependencies} dependencies
 * @param {string} userId
 * @returns {Promise<{ entries: FtpEntry[], estimate: object | null }>}
 */
export function getFtpHistory({ pool, clock }, userId) {
  return runInSnapshot(pool, async (client) => {
    const { ftpW, timeZone } = await getUser(client, userId);
    const today = getLocalDate(clock.now(), timeZone);
    const firstDate = getRecentStartDate(today);
    const entries = await listFtpEntries(client, userId);
    const current = await findCurrentPlan(client, userId);
    const activities = await listActivitiesBetween(client, userId, { firstDate, lastDate: today });
    const curves = await listPowerCurves(client, userId, firstDate);

    const efforts = curves.map(({ powersW, ...ride }) => ({
      ...ride,
      powerW: powersW[TWENTY_MINUTE_INDEX],
    }));
    // An FTP that was set after a test or a break already accounts for it.
    const ftpDate = entries.at(-1)?.date ?? firstDate;
    const estimate = estimateFtp(efforts, {
      today,
      ftpW,
      lastTestDate: findLastTestDate(current?.plan, ftpDate),
      hadLongBreak: hasLongBreak(activities, ftpDate),
    });
    return { entries, estimate };
  });
}
