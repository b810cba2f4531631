import { getWeekStartDate, summarizeOutlook } from '@peakward/training';
import { isOpenSession } from '../plan/sessionStatus';
import { reportQueued } from './feedbackSlice';
import { selectPlan } from './riderSlice';
import { selectPlanContext } from './selectors';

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
 * Queues the sheet that shows how the plan in the store differs from the one in `previousState`.
 *
 * @param {object} previousState The store's state before the change.
 * @param {Pick<import('./feedbackSlice').ChangeReport, 'cause' | 'changes' | 'undo'>} report
 */
export const reportPlanChanges = (previousState, report) => (dispatch, getState) => {
  const previousPlan = selectPlan(previousState);
  const plan = selectPlan(getState());
  const isNewWarning = ({ code }) =>
    previousPlan.warnings.every((warning) => warning.code !== code);
  dispatch(
    reportQueued({
      ...report,
      outlookBefore: summarizeLastSeenOutlook(previousPlan, selectPlanContext(previousState)),
      outlookAfter: summarizeOutlook(plan, selectPlanContext(getState())),
      newWarnings: plan.warnings.filter(isNewWarning),
    }),
  );
};
