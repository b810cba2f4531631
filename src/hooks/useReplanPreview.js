import { replanSessions } from '@peakward/training';
import { useSelector } from 'react-redux';
import { selectPlan, selectPlanContext } from '../store';

/**
 * What a trigger would do, without applying it. Free riders get the answer too, so that they know
 * what the trial gives them.
 *
 * @param {import('@peakward/training').Trigger} trigger
 * @returns {ReturnType<typeof replanSessions>}
 */
export function useReplanPreview(trigger) {
  const plan = useSelector(selectPlan);
  const context = useSelector(selectPlanContext);
  return replanSessions(plan, trigger, { ...context, isAdaptationLocked: false });
}
