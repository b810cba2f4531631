import { randomUUID } from 'node:crypto';
import { attachCourse, detachCourse, LIMITS } from '@peakward/training';
import { describe, expect, test } from 'vitest';
import { buildCourseGpx } from '../dev/demoCourse.js';
import { readCourseFile } from '../src/files/readCourseFile.js';
import { storeCourse } from '../src/services/courses.js';
import { expectError } from './support/assertions.js';
import { SETTINGS } from './support/fixtures.js';
import { onboardRider } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const HILLS = [{ topM: 30_000, halfWidthM: 4000, heightM: 400 }];
const GPX = buildCourseGpx({ name: 'Hill Loop', distanceM: 60_000, hills: HILLS });

function uploadCourse(phone, content = GPX, query = {}) {
  return phone
    .request('post', '/v1/courses')
    .query({ courseId: randomUUID(), fileName: 'route.gpx', ...query })
    .type('application/octet-stream')
    .send(content);
}

const listCourses = async (phone) => (await phone.getBody('/v1/courses')).courses;

async function onboardWithCourse() {
  const rider = await onboardRider(server);
  const { body: course } = await uploadCourse(rider.phone).expect(201);
  return { ...rider, course, path: `/v1/courses/${course.id}` };
}

describe('an upload', () => {
  test('is stored as it was read', async () => {
    const { phone, course, path } = await onboardWithCourse();

    expect(await phone.getBody(path)).toEqual({ id: course.id, ...readCourseFile(GPX) });
  });

  test('is listed before older courses', async () => {
    const { phone } = await onboardWithCourse();
    server.clock.advance(1000);

    await uploadCourse(phone, buildCourseGpx({ name: 'Polder', distanceM: 40_000, hills: null }));

    expect(await listCourses(phone)).toMatchObject([
      { name: 'Polder', ascentM: null, climbCount: 0, thumbnailAltitudesM: null },
      { name: 'Hill Loop', climbCount: 1, thumbnailAltitudesM: { length: 61 } },
    ]);
  });

  test('takes the name of its file if it has none', async () => {
    const { phone } = await onboardRider(server);
    const unnamedGpx = buildCourseGpx({ name: '', distanceM: 40_000, hills: null });

    const { body } = await uploadCourse(phone, unnamedGpx, { fileName: 'Étape 2027.GPX' });

    expect(body.name).toBe('Étape 2027');
  });

  test('changes nothing when it is repeated', async () => {
    const { phone, course } = await onboardWithCourse();

    await uploadCourse(phone, GPX, { courseId: course.id }).expect(201);

    expect(await listCourses(phone)).toHaveLength(1);
  });

  test.each([
    ['damagedFile', '<gpx><trk></gpx>'],
    ['tooFewPoints', '<gpx><rte><rtept lat="45" lon="6"/></rte></gpx>'],
  ])('is refused as %s, and stores nothing', async (reason, text) => {
    const { phone } = await onboardRider(server);

    expectError(await uploadCourse(phone, Buffer.from(text)), 422, 'invalidCourseFile', { reason });
    expect(await listCourses(phone)).toEqual([]);
  });

  test('is refused above 10 MB', async () => {
    const { phone } = await onboardRider(server);
    const maxBytes = LIMITS.courseFileBytes.max;

    const response = await uploadCourse(phone, Buffer.alloc(maxBytes + 1));

    expectError(response, 413, 'fileTooLarge', { maxBytes });
  });

  test('is refused at the limit on courses', async () => {
    const { phone } = await onboardRider(server);
    const course = readCourseFile(GPX);
    for (let index = 0; index < LIMITS.courseCount.max; index += 1) {
      const key = { userId: phone.userId, courseId: randomUUID() };
      await storeCourse(server.dependencies, key, course);
    }

    expectError(await uploadCourse(phone), 409, 'tooManyCourses');
  });

  test('needs a subscription', async () => {
    const { phone } = await onboardRider(server, { isFree: true });

    expectError(await uploadCourse(phone), 402, 'subscriptionRequired');
  });
});

describe('a stored course', () => {
  test('can be renamed', async () => {
    const { phone, path } = await onboardWithCourse();
    const name = "L'Étape <b>'; --";

    await phone.request('patch', path).send({ name }).expect(200);

    expect(await listCourses(phone)).toMatchObject([{ name }]);
  });

  test('cannot get a blank name', async () => {
    const { phone, path } = await onboardWithCourse();

    expectError(await phone.request('patch', path).send({ name: ' ' }), 400, 'invalidRequest');
  });

  test('can be deleted', async () => {
    const { phone, path } = await onboardWithCourse();

    await phone.request('delete', path).expect(204);

    expectError(await phone.request('get', path), 404, 'notFound');
  });
});

describe("the goal's course", () => {
  async function onboardAttached() {
    const rider = await onboardWithCourse();
    const settings = attachCourse({ ...SETTINGS, weightKg: 75 }, rider.course);
    await rider.phone.sendTrigger(rider.planId, { type: 'changeSettings', settings }).expect(200);
    return { ...rider, settings };
  }

  test('is stored with the plan', async () => {
    const { phone, settings } = await onboardAttached();

    expect((await phone.getState()).plan.settings.goalEvent).toEqual(settings.goalEvent);
  });

  test('cannot be deleted', async () => {
    const { phone, path } = await onboardAttached();

    expectError(await phone.request('delete', path), 409, 'courseInUse');
  });

  test('can be deleted once it is detached', async () => {
    const { phone, planId, path, settings } = await onboardAttached();
    await phone.sendTrigger(planId, { type: 'changeSettings', settings: detachCourse(settings) });

    await phone.request('delete', path).expect(204);
  });

  test('can be deleted after the goal', async () => {
    const { phone, path } = await onboardAttached();
    server.clock.setDate('2027-05-24');

    await phone.request('delete', path).expect(204);
  });
});

describe("another rider's course", () => {
  async function onboardTwoRiders() {
    const owner = await onboardWithCourse();
    const { phone: otherPhone } = await onboardRider(server, { email: 'other@example.com' });
    return { ...owner, otherPhone };
  }

  test('is neither listed nor readable', async () => {
    const { otherPhone, path } = await onboardTwoRiders();

    expect(await listCourses(otherPhone)).toEqual([]);
    expectError(await otherPhone.request('get', path), 404, 'notFound');
  });

  test.each(['patch', 'delete'])('is not changed by %s', async (method) => {
    const { phone, otherPhone, course, path } = await onboardTwoRiders();

    await otherPhone.request(method, path).send({ name: 'Mine' });

    expect(await phone.getBody(path)).toEqual(course);
  });
});
