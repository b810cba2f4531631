import { toDate, toDay } from '../../dates.js';
import { listLongBreaks } from '../../draft/breaks.js';
import { getEndDay, getSessions } from '../../draft/draft.js';
import { projectState } from '../../draft/projection.js';
import { listUnreportedBreaks } from '../../draft/unreportedBreaks.js';
import { RACE_WEEK_DAY_COUNT } from '../../plan/calendar.js';
import { rebuildSessions } from '../../plan/rebuildSessions.js';
import { roundNumber } from '../../units.js';
import { isWeekReplacedBy } from './replaceRecoveryWeek.js';

/** @import { Draft } from '../../draft/draft.js' */

/** A new subscriber's misses may be months old, and the rider long back in training. */
const MAX_BREAK_AGE_DAY_COUNT = 14;

/**
 * After more than 10 days of illness or time off, the plan starts again from the fitness that is
 * left. One break is handled a pass, so that the next sees this one's result.
 *
 * @param {Draft} draft
 */
export function rebuildAfterLongBreak(draft) {
  const longBreak = listLongBreaks(draft).find(
    ({ cause }) => !draft.plan.handledBreakCauses.includes(cause),
  );
  if (!longBreak) return;
  rebuildFromPresentFitness(draft, longBreak);
  draft.plan.handledBreakCauses = [...draft.plan.handledBreakCauses, longBreak.cause];
  draft.editCount += 1;
}

/**
 * A break that the rider did not report has no known end, so each further miss rebuilds again.
 * Like time off, it stands in for a recovery week. Race week and the weeks after the goal are
 * light enough as they are.
 *
 * @param {Draft} draft
 * @param {string[]} missIds The sessions whose miss this replan handles.
 */
export function rebuildAfterUnreportedBreak(draft, missIds) {
  if (missIds.length === 0 || draft.today >= draft.goalDay - RACE_WEEK_DAY_COUNT) return;
  const latestBreak = listUnreportedBreaks(draft).pop();
  if (!latestBreak || draft.today - latestBreak.lastDay > MAX_BREAK_AGE_DAY_COUNT) return;
  const hasGrown = getSessions(draft, latestBreak.lastDay).some(({ id }) => missIds.includes(id));
  if (!hasGrown) return;
  draft.activeCauses.add(latestBreak.cause);
  draft.plan.weeks = draft.plan.weeks.map((week) =>
    isWeekReplacedBy(latestBreak, toDay(week.startDate))
      ? { ...week, isRecoveryWeek: false }
      : week,
  );
  rebuildFromPresentFitness(draft, latestBreak);
}

function rebuildFromPresentFitness(draft, { type, dayCount, lastDay, cause }) {
  const firstDay = Math.max(lastDay + 1, draft.today);
  const endDay = getEndDay(draft);
  if (firstDay > endDay) return;
  const fitness = roundNumber(projectState(draft, firstDay).fitness);
  const facts = { cause: type, dayCount, endDate: toDate(lastDay), fitness };
  const edit = { code: 'rebuiltAfterBreak', facts, cause };
  rebuildSessions(draft, { firstDay, lastDay: endDay, edit });
}
