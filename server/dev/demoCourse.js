import polyline from '@mapbox/polyline';
import { readCourseFile } from '../src/files/readCourseFile.js';
import { storeCourse } from '../src/services/courses.js';
import { drawLoop } from './rides/landscape.js';
import { createRandom } from './rides/random.js';

const DEMO_COURSE_ID = 'demo-course';
const VALLEY_ALTITUDE_M = 120;
const ROLLER = { lengthM: 9000, heightM: 9 };

/** Together with the rollers, these give the demo goal's 1,200 m over 120 km. */
const DEMO_HILLS = [
  { topM: 28_000, halfWidthM: 4400, heightM: 270 },
  { topM: 68_000, halfWidthM: 5200, heightM: 590 },
  { topM: 105_000, halfWidthM: 2200, heightM: 230 },
];

/**
 * Draws a loop over bell-shaped hills.
 *
 * @param {object} course
 * @param {string} course.name Inserted as XML.
 * @param {number} course.distanceM
 * @param {typeof DEMO_HILLS | null} course.hills Null leaves the elevation out.
 * @param {number} [course.pointsPerEdge] The loop has 240 edges.
 * @returns {Buffer} A GPX file.
 */
export function buildCourseGpx({ name, distanceM, hills, pointsPerEdge = 4 }) {
  const vertices = polyline.decode(drawLoop(createRandom(name), distanceM));
  const longitudeScale = Math.cos((vertices[0][0] * Math.PI) / 180);
  const measureEdge = ([fromLatitude, fromLongitude], [toLatitude, toLongitude]) =>
    Math.hypot(toLatitude - fromLatitude, (toLongitude - fromLongitude) * longitudeScale);
  const edges = vertices.slice(1).map((to, index) => [vertices[index], to]);
  const metersPerDegree = distanceM / edges.reduce((sum, edge) => sum + measureEdge(...edge), 0);

  const elements = [];
  let atM = 0;
  for (const [from, to] of edges) {
    for (let index = 1; index <= pointsPerEdge; index += 1) {
      const [latitude, longitude] = from.map((degrees, axis) =>
        (degrees + ((to[axis] - degrees) * index) / pointsPerEdge).toFixed(6),
      );
      atM += (measureEdge(from, to) * metersPerDegree) / pointsPerEdge;
      const elevation = hills ? `<ele>${calculateAltitudeM(hills, atM).toFixed(1)}</ele>` : '';
      elements.push(`<trkpt lat="${latitude}" lon="${longitude}">${elevation}</trkpt>`);
    }
  }
  return Buffer.from(
    `<gpx version="1.1"><trk><name>${name}</name><trkseg>${elements.join('\n')}</trkseg></trk></gpx>`,
  );
}

function calculateAltitudeM(hills, atM) {
  return hills.reduce(
    (sumM, { topM, halfWidthM, heightM }) =>
      sumM + heightM * Math.exp(-(((atM - topM) / halfWidthM) ** 2)),
    VALLEY_ALTITUDE_M + ROLLER.heightM * Math.sin((2 * Math.PI * atM) / ROLLER.lengthM),
  );
}

/**
 * Stores a course of the goal's size. The goal keeps its values, so the demo plan stays the same.
 *
 * @param {import('../src/types.js').Dependencies} dependencies
 * @param {string} userId
 * @param {object} goalEvent
 * @returns {Promise<object>} The goal with that course attached.
 */
export async function addDemoCourse(dependencies, userId, goalEvent) {
  const { name, distanceM, ascentM } = goalEvent;
  const course = readCourseFile(buildCourseGpx({ name, distanceM, hills: DEMO_HILLS }));
  await storeCourse(dependencies, { userId, courseId: DEMO_COURSE_ID }, course);
  const enteredSize = { distanceM, ascentM, estFinishS: null };
  return { ...goalEvent, courseId: DEMO_COURSE_ID, enteredSize };
}
