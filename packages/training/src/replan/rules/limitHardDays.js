import { toDate, toWeekStartDay, WEEK_DAY_COUNT } from '../../dates.js';
import { getEndDay } from '../../draft/draft.js';
import { createCause, putSession, SPACING_CAUSE } from '../../draft/edits.js';
import { isAdjustableRide } from '../../sessions.js';
import { convertToEasyRide } from '../../workouts/buildSession.js';
import { carryStep } from '../progression.js';
import { getEffortCause, getPriority, getWeekHardDayLimit, listHardDays } from '../spacing.js';

/** @import { Draft } from '../../draft/draft.js' */

/**
 * A week with too many hard days eases the least important planned ones, the latest first.
 *
 * @param {Draft} draft
 */
export function limitHardDays(draft) {
  const endDay = getEndDay(draft);
  for (let day = toWeekStartDay(draft.today); day <= endDay; day += WEEK_DAY_COUNT) {
    const hardDayLimit = getWeekHardDayLimit(draft, day);
    const efforts = listHardDays(draft, day);
    if (efforts.length <= hardDayLimit) continue;

    const excessEfforts = efforts
      .filter(({ session }) => session && isAdjustableRide(session))
      .sort((left, right) => getPriority(left) - getPriority(right) || right.day - left.day)
      .slice(0, efforts.length - hardDayLimit);
    const keptEfforts = efforts.filter((effort) => !excessEfforts.includes(effort));
    const hardDates = keptEfforts.map((effort) => toDate(effort.day));
    const cause = keptEfforts.map(getEffortCause).filter(Boolean).pop() ?? SPACING_CAUSE;
    for (const { session } of excessEfforts) {
      const { id, kind, date } = session;
      const facts = { kind, date, hardDayLimit, hardDates };
      putSession(draft, convertToEasyRide(session), {
        code: 'easedForHardDayLimit',
        facts,
        cause,
        isDerived: true,
      });
      carryStep(draft, session, createCause('drop', id));
    }
  }
}
