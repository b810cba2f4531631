/** @import { Database } from '../types.js' */

/**
 * @typedef {{ userId: string, courseId: string }} CourseKey
 * @typedef {import('zod').infer<typeof import('../schemas/course.js').courseSchema>} StoredCourse
 * @typedef {import('zod').infer<typeof import('../schemas/course.js').courseListSchema>} CourseList
 */

const COMMON_COLUMNS = 'id, name, distance_m AS "distanceM", ascent_m AS "ascentM"';

/**
 * @param {Database} database
 * @param {CourseKey} key
 * @param {Omit<StoredCourse, 'id'> & { createdAt: Date, thumbnailAltitudesM: number[] | null }} course
 * @returns {Promise<void>} A course that exists already stays as it is.
 */
export async function insertCourse(database, { userId, courseId }, course) {
  await database.query(
    `INSERT INTO courses (user_id, id, created_at, name, distance_m, ascent_m, climbs, route,
       altitudes_m, thumbnail_altitudes_m)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) ON CONFLICT DO NOTHING`,
    [
      userId,
      courseId,
      course.createdAt,
      course.name,
      course.distanceM,
      course.ascentM,
      JSON.stringify(course.climbs),
      course.route,
      course.altitudesM,
      course.thumbnailAltitudesM,
    ],
  );
}

/**
 * @param {Database} database
 * @param {CourseKey} key
 * @returns {Promise<StoredCourse | null>} What `analyzeCourse` takes.
 */
export async function findCourse(database, { userId, courseId }) {
  const { rows } = await database.query(
    `SELECT ${COMMON_COLUMNS}, climbs, route, to_json(altitudes_m) AS "altitudesM"
     FROM courses WHERE user_id = $1 AND id = $2`,
    [userId, courseId],
  );
  return rows[0] ?? null;
}

/**
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<CourseList['courses']>} Newest first.
 */
export async function listCourseSummaries(database, userId) {
  const { rows } = await database.query(
    `SELECT ${COMMON_COLUMNS}, json_array_length(climbs) AS "climbCount",
       thumbnail_altitudes_m AS "thumbnailAltitudesM"
     FROM courses WHERE user_id = $1 ORDER BY created_at DESC, id`,
    [userId],
  );
  return rows;
}

/**
 * @param {Database} database
 * @param {CourseKey} key
 * @returns {Promise<number>} The rider's courses besides this one.
 */
export async function countOtherCourses(database, { userId, courseId }) {
  const { rows } = await database.query(
    'SELECT count(*)::integer AS count FROM courses WHERE user_id = $1 AND id <> $2',
    [userId, courseId],
  );
  return rows[0].count;
}

/**
 * @param {Database} database
 * @param {CourseKey} key
 * @param {string} name
 * @returns {Promise<void>}
 */
export async function updateCourseName(database, { userId, courseId }, name) {
  await database.query('UPDATE courses SET name = $3 WHERE user_id = $1 AND id = $2', [
    userId,
    courseId,
    name,
  ]);
}

/**
 * @param {Database} database
 * @param {CourseKey} key
 * @returns {Promise<void>}
 */
export async function deleteCourseRow(database, { userId, courseId }) {
  await database.query('DELETE FROM courses WHERE user_id = $1 AND id = $2', [userId, courseId]);
}
