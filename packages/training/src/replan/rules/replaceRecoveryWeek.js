import { toDate, toDay, WEEK_DAY_COUNT } from '../../dates.js';
import { listTimeOff, RECOVERY_BREAK_DAY_COUNT } from '../../draft/breaks.js';
import { rebuildSessions } from '../../plan/rebuildSessions.js';

/** @import { Break } from '../../draft/breaks.js' */
/** @import { Draft } from '../../draft/draft.js' */

const REST_EFFECT_DAY_COUNT = 14;

/**
 * @param {Break} timeOff
 * @param {number} weekStartDay
 * @returns {boolean} Whether `timeOff` stands in for a recovery week that starts on that day.
 */
export function isWeekReplacedBy({ dayCount, firstDay, lastDay }, weekStartDay) {
  return (
    dayCount >= RECOVERY_BREAK_DAY_COUNT &&
    weekStartDay > firstDay &&
    weekStartDay + WEEK_DAY_COUNT - 1 > lastDay &&
    weekStartDay <= lastDay + REST_EFFECT_DAY_COUNT
  );
}

/**
 * Time off of 5 days or more counts as the recovery week, so one soon after becomes a load week.
 *
 * @param {Draft} draft
 */
export function replaceRecoveryWeek(draft) {
  for (const timeOff of listTimeOff(draft)) {
    for (const week of draft.plan.weeks.filter(({ isRecoveryWeek }) => isRecoveryWeek)) {
      const weekStartDay = toDay(week.startDate);
      const lastDay = weekStartDay + WEEK_DAY_COUNT - 1;
      if (lastDay < draft.today || !isWeekReplacedBy(timeOff, weekStartDay)) continue;

      draft.plan.weeks = draft.plan.weeks.map((other) =>
        other === week ? { ...week, isRecoveryWeek: false } : other,
      );
      const { startDate, dayCount, cause } = timeOff;
      const endDate = toDate(timeOff.lastDay);
      const facts = { startDate, endDate, dayCount, weekStartDate: week.startDate };
      rebuildSessions(draft, {
        firstDay: Math.max(weekStartDay, timeOff.lastDay + 1, draft.today),
        lastDay,
        edit: { code: 'recoveryWeekReplaced', facts, cause },
      });
    }
  }
}
