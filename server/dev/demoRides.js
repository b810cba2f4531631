import { addDays, countDaysBetween, getWeekday, isHardSession } from '@peakward/training';
import { createRandom } from './rides/random.js';
import {
  buildBestEffortRide,
  buildEasyRide,
  buildHillRide,
  buildLongRide,
  buildTrainerRide,
} from './rides/rideTemplates.js';
import { simulateRide } from './rides/simulateRide.js';

/** @import { IncomingActivity } from '../src/services/recordedActivities.js' */

/** The rider's habits before the plan, by weekday. */
const BUILDER_BY_WEEKDAY = {
  2: buildTrainerRide,
  4: buildHillRide,
  6: buildLongRide,
  0: buildEasyRide,
};
const SKIPPED_RIDE_SHARE = 0.08;
const WEEKEND_DAYS = [0, 6];

const RIDE_BY_SESSION_KIND = {
  recovery: { name: 'Recovery spin', isOutdoor: false },
  endurance: { name: 'Steady lanes', isOutdoor: true },
  long: { name: 'Long ride', isOutdoor: true },
  tempo: { name: 'Tempo on the trainer', isOutdoor: false },
  threshold: { name: 'Threshold on the trainer', isOutdoor: false },
  vo2: { name: 'VO2 max on the trainer', isOutdoor: false },
};

/**
 * @param {string} date
 * @param {string} timeZone
 * @returns {string} The suffix of an ISO 8601 instant on `date`.
 */
export function getUtcOffset(date, timeZone) {
  const format = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  return format.format(new Date(`${date}T12:00:00Z`)).split('GMT')[1] || 'Z';
}

function recordRide(template, { date, timeZone, ftpW }) {
  const hour = WEEKEND_DAYS.includes(getWeekday(date)) ? '09' : '17';
  const minute = Math.floor(createRandom(`start/${date}`)(10, 60));
  const start = `${date}T${hour}:${minute}:00${getUtcOffset(date, timeZone)}`;
  return { ...simulateRide({ ...template, start, ftpW }), id: `demo-${date}`, source: 'file' };
}

/**
 * @param {{ firstDate: string, endDate: string, timeZone: string, ftpW: number }} period `endDate` is
 *   the day after the last.
 * @returns {IncomingActivity[]} About four rides a week, without a plan.
 */
export function recordUnplannedRides({ firstDate, endDate, timeZone, ftpW }) {
  const dayCount = countDaysBetween(firstDate, endDate);
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index)).flatMap(
    (date) => {
      const random = createRandom(`template/${date}`);
      const buildTemplate = BUILDER_BY_WEEKDAY[getWeekday(date)];
      if (!buildTemplate || random(0, 1) < SKIPPED_RIDE_SHARE) return [];
      return [recordRide(buildTemplate(random), { date, timeZone, ftpW })];
    },
  );
}

/**
 * @param {object} plan
 * @param {{ today: string, timeZone: string, ftpW: number }} rider
 * @returns {IncomingActivity[]} A ride for each session before today. The latest hard one is a
 *   20-minute best, which yields an FTP estimate.
 */
export function recordPlannedRides(plan, { today, timeZone, ftpW }) {
  const sessions = plan.sessions.filter(({ date, durationS }) => date < today && durationS > 0);
  const bestEffortSession = sessions.findLast(isHardSession);
  return sessions.map((session) => {
    const template =
      session === bestEffortSession
        ? buildBestEffortRide(session.durationS)
        : { ...RIDE_BY_SESSION_KIND[session.kind], steps: session.intervals };
    return {
      ...recordRide(template, { date: session.date, timeZone, ftpW }),
      sessionId: session.id,
    };
  });
}
