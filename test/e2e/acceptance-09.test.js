import { LIMITS } from '../../packages/training/src/limits.js';
import { buildCourseFile, FONDO, openCourseList } from './courseFlows.js';
import { expect, test } from './fixtures.js';

test('a corrupt GPX gives an error message, and no course is created', async ({ phone }) => {
  await phone.launchAs('subscriber');
  await openCourseList(phone);
  const coursesBefore = await phone.fetchFromServer('/v1/courses');
  const gpx = buildCourseFile(FONDO).buffer.toString();

  for (const [content, expectedMessage] of [
    [gpx.replace('</ele>', '<<'), 'isn’t valid XML, so it can’t be read'],
    [gpx.slice(0, gpx.length / 2), 'cut off before its end'],
    ['<gpx><rte><rtept lat="45" lon="6"/></rte></gpx>', 'fewer than 2 route points'],
    [gpx.padEnd(LIMITS.courseFileBytes.max + 1), 'larger than 10 MB'],
  ]) {
    await phone.pickFiles('Choose a GPX file', [
      { name: 'race.gpx', buffer: Buffer.from(content) },
    ]);
    await expect(phone.page.getByRole('alert')).toContainText(expectedMessage);
  }

  expect(await phone.fetchFromServer('/v1/courses')).toEqual(coursesBefore);
  await expect(phone.page.getByRole('button', { name: / km · / })).toHaveCount(1);
});
