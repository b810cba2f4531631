import { attachCourse, detachCourse } from '@peakward/training';
import { useSelector } from 'react-redux';
import { useReplan } from '../../hooks/useReplan';
import { selectIsGoalAhead, selectPlan, selectUser } from '../../store';

/**
 * A course's relation to the upcoming goal. Both actions replan, and show the changes with Undo.
 *
 * @param {string} courseId
 * @returns {{ isAttached: boolean, attach: (course: object) => void, detach: () => void }}
 */
export function useGoalCourse(courseId) {
  const replan = useReplan();
  const { ftpW, weightKg } = useSelector(selectUser);
  const isGoalAhead = useSelector(selectIsGoalAhead);
  // The profile may be newer than the plan.
  const settings = { ...useSelector(selectPlan).settings, ftpW, weightKg };
  return {
    isAttached: isGoalAhead && settings.goalEvent.courseId === courseId,
    attachToGoal: (course) =>
      replan({ type: 'changeSettings', settings: attachCourse(settings, course) }),
    detachFromGoal: () => replan({ type: 'changeSettings', settings: detachCourse(settings) }),
  };
}
