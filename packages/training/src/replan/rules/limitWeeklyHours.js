import { WEEK_DAY_COUNT } from '../../dates.js';
import { listRides } from '../../draft/draft.js';
import { trimRides } from '../../draft/trimRides.js';
import { isAdjustableRide } from '../../sessions.js';
import { isDressRehearsal } from '../../taper/finalLongRide.js';
import { HOUR_S } from '../../units.js';

/** @import { Draft } from '../../draft/draft.js' */
/** @import { Week } from './enforceCeilings.js' */

/**
 * The planned rides of a week fit the rider's hours. What the rider pinned is their own time, and
 * the dress rehearsal's week is exempt.
 *
 * @param {Draft} draft
 * @param {Week} week
 */
export function limitWeeklyHours(draft, { startDay, rides }) {
  const { hoursPerWeek } = draft.plan.settings;
  const isWithinHours = (weekRides) =>
    weekRides.reduce((sum, ride) => sum + (ride.isPinned ? 0 : ride.durationS), 0) <=
    hoursPerWeek * HOUR_S;
  if (isWithinHours(rides) || rides.some((ride) => isDressRehearsal(draft, ride))) return;

  trimRides(draft, rides.filter(isAdjustableRide), {
    reason: { code: 'weeklyHoursLimit', facts: { hoursPerWeek } },
    isMet: () => isWithinHours(listRides(draft, startDay, startDay + WEEK_DAY_COUNT - 1)),
  });
}
