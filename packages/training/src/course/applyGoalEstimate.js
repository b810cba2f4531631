import { predictRaceS } from '../load/runningPace.js';
import { KILOMETER_M } from '../units.js';
import { applyWorkout } from '../workouts/buildSession.js';
import { analyzeCourse } from './analyzeCourse.js';
import { calculateFlatDistanceM } from './calculateFlatDistance.js';

/** @import { GoalEvent, Session } from '../types.js' */
/** @import { Course, CourseRider } from './types.js' */

/**
 * The plan keeps the estimate that it was built with. What the rider is shown follows the present
 * FTP, weight and pace, and the goal's course.
 *
 * @param {Session} session
 * @param {{ goalEvent: GoalEvent, profile: Omit<CourseRider, 'goalType'>, course?: Course | null }} input
 * @returns {Session} The goal event with the present time, target and load. `session` itself if it
 *   is another one, or if the estimate lacks an input.
 */
export function applyGoalEstimate(session, input) {
  if (session.role !== 'goalEvent') return session;
  const estimate = input.goalEvent.type === 'run' ? estimateRun(input) : estimateRide(input);
  if (!estimate) return session;
  const { durationS, targetPctFtp } = estimate;
  const estimatedSession = applyWorkout(session, { ...session.workout, targetPctFtp }, durationS);
  return { ...estimatedSession, status: session.status };
}

// A race is measured officially, so its file adds only the cost of the hills. The target is the
// mean pace.
function estimateRun({ goalEvent: { distanceM }, profile: { thresholdPaceSPerKm }, course }) {
  if (!thresholdPaceSPerKm) return null;
  const hillFactor = course ? calculateFlatDistanceM(course) / course.distanceM : 1;
  const durationS = Math.round(predictRaceS(distanceM * hillFactor, thresholdPaceSPerKm));
  const paceSPerKm = durationS / (distanceM / KILOMETER_M);
  return { durationS, targetPctFtp: Math.round((thresholdPaceSPerKm / paceSPerKm) * 100) };
}

function estimateRide({ goalEvent, profile: { ftpW, weightKg }, course }) {
  if (!course) return null;
  const { finish } = analyzeCourse(course, { ftpW, weightKg, goalType: goalEvent.type });
  if (!finish) return null;
  return { durationS: finish.estimateS, targetPctFtp: Math.round((finish.powerW / ftpW) * 100) };
}
