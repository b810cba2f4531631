import { createPlan, findSettingsErrors } from '@peakward/training';
import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { toSettings } from '../../forms/plan/planFormValues';
import { selectNewPlanContext } from '../../store';

/**
 * @returns {{ plan: import('@peakward/training').Plan | null, context: import('@peakward/training').PlanContext }}
 *   The plan that the form's values would create, or null while they are invalid.
 */
export function useDraftPlan() {
  const context = useSelector(selectNewPlanContext);
  // Deferring lets a tapped control repaint before a long season is rebuilt.
  const values = useDeferredValue(useWatch());
  const plan = useMemo(() => {
    const settings = toSettings(values);
    return findSettingsErrors(settings, context.today).length === 0
      ? createPlan(settings, context)
      : null;
  }, [values, context]);
  return { plan, context };
}
