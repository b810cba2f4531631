import { LIMITS } from '@peakward/training';
import { ApiError } from '../errors.js';
import { reduceProfile } from '../files/buildCourse.js';
import { FileError } from '../files/fileError.js';
import { cleanName } from '../files/summarizeRecording.js';
import {
  countOtherCourses,
  deleteCourseRow,
  findCourse,
  insertCourse,
  listCourseSummaries,
  updateCourseName,
} from '../repositories/courses.js';
import { findCurrentPlan } from '../repositories/currentPlans.js';
import { runForRider } from './riderTransaction.js';

/** @import { CourseKey, CourseList, StoredCourse } from '../repositories/courses.js' */
/** @import { Dependencies } from '../types.js' */

const THUMBNAIL_STEP_COUNT = 60;
const DEFAULT_NAME = 'Course';

/**
 * @param {Dependencies} dependencies
 * @param {string} userId
 * @returns {Promise<CourseList>}
 */
export async function listCourses({ pool }, userId) {
  return { courses: await listCourseSummaries(pool, userId) };
}

/**
 * @param {Dependencies} dependencies
 * @param {CourseKey} key
 * @returns {Promise<StoredCourse>}
 */
export async function getCourse({ pool }, key) {
  const course = await findCourse(pool, key);
  if (!course) throw new ApiError('notFound');
  return course;
}

/**
 * Reads a GPX file and stores its course. A repeated `courseId` gets the existing course.
 *
 * @param {Dependencies} dependencies
 * @param {CourseKey & { fileName: string, upload: Buffer }} request
 * @returns {Promise<StoredCourse>}
 */
export async function createCourse(dependencies, { fileName, upload, ...key }) {
  const courseFile = await dependencies.fileReader.readCourse(upload).catch((error) => {
    if (!(error instanceof FileError)) throw error;
    throw new ApiError('invalidCourseFile', { reason: error.code });
  });
  const name = courseFile.name ?? cleanName(fileName.replace(/\.gpx$/i, '')) ?? DEFAULT_NAME;
  await storeCourse(dependencies, key, { ...courseFile, name });
  return getCourse(dependencies, key);
}

/**
 * @param {Dependencies} dependencies
 * @param {CourseKey} key
 * @param {Omit<StoredCourse, 'id'>} course
 * @returns {Promise<void>} Rejects with `tooManyCourses` at the limit.
 */
export function storeCourse(dependencies, key, course) {
  const thumbnailAltitudesM = course.altitudesM && reduceProfile(course, THUMBNAIL_STEP_COUNT);
  return runForRider(dependencies, key.userId, async ({ client, now }) => {
    const maxCount = LIMITS.courseCount.max;
    if ((await countOtherCourses(client, key)) >= maxCount) {
      throw new ApiError('tooManyCourses', { maxCount });
    }
    await insertCourse(client, key, { ...course, thumbnailAltitudesM, createdAt: now });
  });
}

/**
 * @param {Dependencies} dependencies
 * @param {CourseKey & { name: string }} request
 * @returns {Promise<StoredCourse>}
 */
export async function renameCourse(dependencies, { name, ...key }) {
  await updateCourseName(dependencies.pool, key, name);
  return getCourse(dependencies, key);
}

/**
 * Deleting a course that does not exist succeeds, so the request can be repeated.
 *
 * @param {Dependencies} dependencies
 * @param {CourseKey} key
 * @returns {Promise<void>} Rejects with `courseInUse` while the plan is built on the course.
 */
export function deleteCourse(dependencies, key) {
  return runForRider(dependencies, key.userId, async ({ client, today }) => {
    const goalEvent = (await findCurrentPlan(client, key.userId))?.plan.settings.goalEvent;
    if (goalEvent?.courseId === key.courseId && goalEvent.date >= today) {
      throw new ApiError('courseInUse');
    }
    await deleteCourseRow(client, key);
  });
}
