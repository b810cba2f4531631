import { expect } from '@playwright/test';
import { buildCourseGpx } from '../../server/dev/demoCourse.js';

/** @typedef {import('./Phone.js').Phone} Phone */

/** Three climbs, of which the second is decisive. */
export const FONDO = {
  name: 'Hill Country Fondo',
  distanceM: 160_000,
  hills: [
    { topM: 38_000, halfWidthM: 8000, heightM: 480 },
    { topM: 91_000, halfWidthM: 7500, heightM: 900 },
    { topM: 140_000, halfWidthM: 3200, heightM: 400 },
  ],
};

/**
 * @param {Parameters<typeof buildCourseGpx>[0]} course
 * @returns {{ name: string, buffer: Buffer }} For `Phone.pickFiles`.
 */
export function buildCourseFile(course) {
  return { name: 'course.gpx', buffer: buildCourseGpx(course) };
}

/** @param {Phone} phone On Today or the taper. */
export async function openGoalCourse(phone) {
  await phone.tap(/^Course .*climbs and pacing/i);
}

/** @param {Phone} phone The demo subscriber's, on Today. */
export async function openCourseList(phone) {
  await openGoalCourse(phone);
  await phone.tap('All courses');
}

/**
 * @param {Phone} phone On the list of courses.
 * @param {Parameters<typeof buildCourseGpx>[0]} course
 */
export async function uploadCourse(phone, course) {
  await phone.pickFiles('Choose a GPX file', [buildCourseFile(course)]);
  await expect(phone.page.getByRole('heading', { name: course.name })).toBeVisible();
}

/**
 * @param {Phone} phone
 * @param {number} share Of the profile's width, where the finger ends.
 */
export async function scrubProfile({ page }, share) {
  const box = await page
    .getByRole('img', { name: /^Elevation profile/ })
    .last()
    .boundingBox();
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + 10, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * share, y, { steps: 5 });
  await page.mouse.up();
}
