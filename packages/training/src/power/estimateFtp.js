import { addDays } from '../dates.js';
import { LIMITS } from '../limits.js';
import { isInRange } from '../values.js';

/** @import { LocalDate } from '../types.js' */

/** Allen and Coggan, Training and Racing with a Power Meter: 95% of the best 20 minutes. */
const FTP_SHARE_OF_BEST_EFFORT = 0.95;
const WINDOW_DAY_COUNT = 90;

/**
 * Ordinary training has no maximal efforts, so a lower estimate means something only after a test
 * or a long break.
 *
 * @param {{ activityId: string, date: LocalDate, powerW: number | null }[]} efforts The best 20
 *   minutes of each ride.
 * @param {{ today: LocalDate, ftpW: number | null, lastTestDate?: LocalDate | null,
 *   hadLongBreak?: boolean }} rider
 * @returns {{ ftpW: number, bestPowerW: number, date: LocalDate, activityId: string } | null} The
 *   FTP to propose, or null when the rider is not to be prompted.
 */
export function estimateFtp(efforts, { today, ftpW, lastTestDate = null, hadLongBreak = false }) {
  const firstDate = addDays(today, 1 - WINDOW_DAY_COUNT);
  const isInWindow = (date) => date >= firstDate && date <= today;
  const [best] = efforts
    .filter(({ date, powerW }) => isInWindow(date) && isInRange(convertToFtp(powerW), LIMITS.ftpW))
    .sort((left, right) => right.powerW - left.powerW);
  if (!best) return null;

  const estimateW = convertToFtp(best.powerW);
  const isIncrease = !ftpW || estimateW > ftpW;
  const isDecreaseCredible = hadLongBreak || (lastTestDate !== null && isInWindow(lastTestDate));
  if (!isIncrease && !(estimateW < ftpW && isDecreaseCredible)) return null;
  return { ftpW: estimateW, bestPowerW: best.powerW, date: best.date, activityId: best.activityId };
}

function convertToFtp(powerW) {
  return Math.round(powerW * FTP_SHARE_OF_BEST_EFFORT);
}
