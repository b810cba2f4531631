import { applyGoalEstimate } from '@peakward/training';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { courseApi } from '../api/courseApi';
import { selectIsAdaptationLocked, selectPlan, selectUser } from '../store';
import { isOpenSession } from './sessionStatus';

/**
 * @param {import('@peakward/training').Session | undefined} session
 * @returns {import('@peakward/training').Session | undefined} The open goal event with the present
 *   estimate, as the course and the briefing give it. Any other `session` is returned unchanged.
 */
export function useSessionWithEstimate(session) {
  const profile = useSelector(selectUser);
  const isLocked = useSelector(selectIsAdaptationLocked);
  const { goalEvent } = useSelector(selectPlan).settings;
  const isOpenGoal = session?.role === 'goalEvent' && isOpenSession(session);
  const { courseId } = goalEvent;
  const { currentData: course } = courseApi.endpoints.getCourse.useQuery(
    { courseId },
    { skip: !isOpenGoal || !courseId || isLocked },
  );

  return useMemo(
    () => (isOpenGoal ? applyGoalEstimate(session, { goalEvent, profile, course }) : session),
    [session, isOpenGoal, goalEvent, profile, course],
  );
}
