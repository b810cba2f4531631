import { findCourse } from '../repositories/courses.js';
import { listPlanActivities } from './riderState.js';

/**
 * @param {import('../types.js').Database} database
 * @param {{ user: import('../types.js').UserRecord, plan: object, today: string }} rider
 * @returns {Promise<import('@peakward/training/src/coach/types.js').CoachInput>}
 */
export async function loadCoachInput(database, { user, plan, today }) {
  const { id: userId, ftpW, weightKg, hasPowerMeter, thresholdHr, thresholdPaceSPerKm } = user;
  const { courseId } = plan.settings.goalEvent;
  const [activities, course] = await Promise.all([
    listPlanActivities(database, userId, plan),
    courseId ? findCourse(database, { userId, courseId }) : null,
  ]);
  return {
    plan,
    context: { today, activities },
    profile: { ftpW, weightKg, hasPowerMeter, thresholdHr, thresholdPaceSPerKm },
    course,
  };
}
