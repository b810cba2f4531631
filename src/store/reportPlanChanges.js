import { getWeekStartDate, summarizeOutlook } from '@peakward/training';
import { isOpenSession } from '../plan/sessionStatus';
import { reportQueued } from './feedbackSlice';
import { selectPlan } from './riderSlice';
import { selectPlanContext } from './selectors';

/** @import { ChangeReport } from './feedbackSlice' */

// After days away, "before" is the outlook that the rider last saw, in which the sessions that
// have since been missed still counted.
function summarizeLastSeenOutlook(plan, context) {
  const firstOpenDate = plan.sessions.find(isOpenSession)?.date ?? context.today;
  if (firstOpenDate >= context.today) return summarizeOutlook(plan, context);

  const weekStartDate = getWeekStartDate(context.today);
  const summarizeOn = (today) => summarizeOutlook(plan, { ...context, today });
  const { weekDurationS } = summarizeOn(
    firstOpenDate > weekStartDate ? firstOpenDate : weekStartDate,
  );
  return { ...summarizeOn(firstOpenDate), weekDurationS };
}

/**
 * @param {object} previousState The store's state before the change.
 * @param {object} state
 * @param {Pick<ChangeReport, 'cause' | 'changes' | 'undo'>} report
 * @returns {ChangeReport} `report` with the outlook of each state and the new warnings.
 */
export function buildChangeReport(previousState, state, report) {
  const previousPlan = selectPlan(previousState);
  const plan = selectPlan(state);
  const isNewWarning = ({ code }) =>
    previousPlan.warnings.every((warning) => warning.code !== code);
  return {
    ...report,
    outlookBefore: summarizeLastSeenOutlook(previousPlan, selectPlanContext(previousState)),
    outlookAfter: summarizeOutlook(plan, selectPlanContext(state)),
    newWarnings: plan.warnings.filter(isNewWarning),
  };
}

/**
 * Queues the sheet that shows how the plan in the store differs from the one in `previousState`.
 *
 * @param {object} previousState The store's state before the change.
 * @param {Pick<ChangeReport, 'cause' | 'changes' | 'undo'>} report
 */
export const reportPlanChanges = (previousState, report) => (dispatch, getState) => {
  dispatch(reportQueued(buildChangeReport(previousState, getState(), report)));
};
