import { toDate } from '../dates.js';
import { findWarnings } from '../plan/findWarnings.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { Plan } from '../types.js' */

/**
 * @param {Draft} draft
 * @returns {Plan} The draft's sessions and warnings, still with the version that it started from.
 */
export function finishDraft(draft) {
  const days = [...draft.sessionsByDay.keys()].sort((left, right) => left - right);
  return {
    ...draft.plan,
    sessions: days.flatMap((day) => draft.sessionsByDay.get(day)),
    warnings: findWarnings(draft),
    adjustmentsBySessionId: dropPastAdjustments(draft),
  };
}

// A session whose day has passed can no longer be given back.
function dropPastAdjustments(draft) {
  const today = toDate(draft.today);
  const entries = Object.entries(draft.plan.adjustmentsBySessionId).filter(([id, adjustments]) => {
    const session = draft.sessionById.get(id) ?? adjustments[adjustments.length - 1].before;
    return session !== null && session.date >= today;
  });
  return Object.fromEntries(entries);
}
