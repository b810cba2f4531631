import { LIMITS } from '../limits.js';
import { RULES_BY_SPORT } from '../sports/sportRules.js';
import { clampNumber } from '../units.js';
import { isInRange } from '../values.js';
import { analyzeCourse } from './analyzeCourse.js';

/** @import { PlanSettings } from '../types.js' */
/** @import { Course } from './types.js' */

/** A running race is measured officially, so a file this close to its distance does not replace it. */
const MAX_RUN_DISTANCE_DEVIATION = 0.05;

/**
 * @param {PlanSettings} settings
 * @param {Course} course
 * @returns {boolean} A goal of the course's size is within the limits of the plan's sport.
 */
export function canAttachCourse(settings, course) {
  const distanceM = getGoalDistanceM(course, detachCourse(settings).goalEvent);
  return (
    isInRange(distanceM, RULES_BY_SPORT[settings.sport].goalDistanceM) &&
    isInRange(course.ascentM ?? 0, LIMITS.goalAscentM)
  );
}

/**
 * @param {PlanSettings} settings With the rider's present FTP and weight.
 * @param {Course & { id: string }} course
 * @returns {PlanSettings} With a goal of the course's size. What the rider had entered is kept in
 *   `enteredSize`, for `detachCourse`.
 */
export function attachCourse(settings, course) {
  const enteredGoal = detachCourse(settings).goalEvent;
  const goalEvent = {
    ...enteredGoal,
    courseId: course.id,
    enteredSize: selectSize(enteredGoal),
    distanceM: getGoalDistanceM(course, enteredGoal),
    ascentM: course.ascentM ?? enteredGoal.ascentM ?? null,
    estFinishS: estimateGoalFinishS(course, { ...settings, goalEvent: enteredGoal }),
  };
  return { ...settings, goalEvent };
}

/**
 * @param {PlanSettings} settings
 * @returns {PlanSettings} With the goal as the rider had entered it.
 */
export function detachCourse(settings) {
  const { courseId, enteredSize, ...goalEvent } = settings.goalEvent;
  return courseId ? { ...settings, goalEvent: { ...goalEvent, ...enteredSize } } : settings;
}

/**
 * @param {PlanSettings} edited From a form, which knows no course.
 * @param {PlanSettings} previous
 * @returns {PlanSettings} With the previous course, unless the rider entered another size.
 */
export function preserveCourse(edited, previous) {
  const { courseId, enteredSize, type } = previous.goalEvent;
  const [before, after] = [previous.goalEvent, edited.goalEvent].map(selectSize);
  const ascentM = after.ascentM ?? before.ascentM;
  if (!courseId || after.distanceM !== before.distanceM || ascentM !== before.ascentM) {
    return edited;
  }

  // The course's estimate holds only for its surface, and a runner's time is the runner's own.
  const hasCourseTime = type !== 'run' && edited.goalEvent.type === type;
  const estFinishS = after.estFinishS ?? (hasCourseTime ? before.estFinishS : null);
  const goalEvent = { ...edited.goalEvent, courseId, enteredSize, ascentM, estFinishS };
  return { ...edited, goalEvent };
}

/**
 * @param {PlanSettings} previous
 * @param {PlanSettings} next
 * @param {{ changedFields: string[], finishS: number }} change
 * @returns {object} Facts of `settingsChanged` that name the course where it changed the goal.
 */
export function getCourseChangeFacts(previous, next, { changedFields, finishS }) {
  const { goalEvent } = next;
  if (!goalEvent.courseId && !previous.goalEvent.courseId) return {};
  const courseField = goalEvent.courseId ? 'courseAttached' : 'courseDetached';
  return {
    changedFields: changedFields.map((field) => (field === 'goalEvent' ? courseField : field)),
    distanceM: goalEvent.distanceM ?? null,
    estFinishS: finishS,
  };
}

function selectSize({ distanceM = null, ascentM = null, estFinishS = null }) {
  return { distanceM, ascentM, estFinishS };
}

function isEnteredRun(course, { type, distanceM }) {
  return type === 'run' && Math.abs(course.distanceM / distanceM - 1) <= MAX_RUN_DISTANCE_DEVIATION;
}

function getGoalDistanceM(course, goalEvent) {
  return isEnteredRun(course, goalEvent) ? goalEvent.distanceM : course.distanceM;
}

// Null leaves the estimate to the plan, which makes it from the distance and the ascent.
function estimateGoalFinishS(course, { goalEvent, ftpW, weightKg }) {
  if (goalEvent.type === 'run') {
    return isEnteredRun(course, goalEvent) ? (goalEvent.estFinishS ?? null) : null;
  }
  if (!course.altitudesM) return null;
  const { finish } = analyzeCourse(course, { ftpW, weightKg, goalType: goalEvent.type });
  const { min, max } = LIMITS.goalDurationS;
  return finish && clampNumber(finish.estimateS, min, max);
}
