import { analyzeCourse } from '@peakward/training';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { courseApi } from '../../api/courseApi';
import { selectIsAdaptationLocked, selectPlan, selectUser } from '../../store';

const MAX_COURSE_AGE_S = 60;

/**
 * Loads a course and analyses it for the rider's present values.
 *
 * @param {string} courseId
 * @param {'road' | 'gravel' | null} [surface] In place of the goal's.
 * @returns {{
 *   query: object,
 *   course?: import('../../api').Schemas['Course'],
 *   analysis?: import('@peakward/training/src/course/types').CourseAnalysis,
 * }} Without `course` while it is loading, locked or deleted.
 */
export function useCourse(courseId, surface = null) {
  const isLocked = useSelector(selectIsAdaptationLocked);
  const { ftpW, weightKg, thresholdPaceSPerKm } = useSelector(selectUser);
  const { goalEvent } = useSelector(selectPlan).settings;
  const query = courseApi.endpoints.getCourse.useQuery(
    { courseId },
    { skip: isLocked, refetchOnMountOrArgChange: MAX_COURSE_AGE_S },
  );
  const course = isLocked || query.error?.code === 'notFound' ? undefined : query.currentData;
  const goalType = surface ?? goalEvent.type;
  const analysis = useMemo(
    () => course && analyzeCourse(course, { ftpW, weightKg, thresholdPaceSPerKm, goalType }),
    [course, ftpW, weightKg, thresholdPaceSPerKm, goalType],
  );
  return { query, course, analysis };
}
