import { toDate } from '../../dates.js';
import { listLongBreaks } from '../../draft/breaks.js';
import { getEndDay } from '../../draft/draft.js';
import { projectState } from '../../draft/projection.js';
import { rebuildSessions } from '../../plan/rebuildSessions.js';
import { roundNumber } from '../../units.js';

/** @import { Draft } from '../../draft/draft.js' */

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
  const { type, dayCount, lastDay, cause } = longBreak;
  const firstDay = Math.max(lastDay + 1, draft.today);
  const endDay = getEndDay(draft);
  if (firstDay <= endDay) {
    const fitness = roundNumber(projectState(draft, firstDay).fitness);
    const facts = { cause: type, dayCount, endDate: toDate(lastDay), fitness };
    const edit = { code: 'rebuiltAfterBreak', facts, cause };
    rebuildSessions(draft, { firstDay, lastDay: endDay, edit });
  }
  draft.plan.handledBreakCauses = [...draft.plan.handledBreakCauses, cause];
  draft.editCount += 1;
}
