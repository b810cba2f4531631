import { randomUUID } from 'node:crypto';
import { buildCourseGpx } from '../../dev/demoCourse.js';
import { createPasskey } from '../../dev/softwareAuthenticator.js';
import { insertRetiredPeriod } from '../../src/repositories/retiredPeriods.js';
import { createRide, createSamples, createSkipTrigger, findSession, SETTINGS } from './fixtures.js';
import { addGroupRide } from './groupRideData.js';
import { signInPhone } from './phone.js';
import { addRecovery } from './recovery.js';
import { createFitFile } from './uploads.js';
import { buildValidInput, sendRequest } from './validRequests.js';

/** Each name that the complete rider enters contains this. */
export const PRIVATE_TEXT = 'Private';

const EMAIL = 'complete@example.com';

async function addTraining(phone, resources) {
  await phone.updateProfile({ ftpW: SETTINGS.ftpW, weightKg: 70 }).expect(200);
  const goalEvent = { ...SETTINGS.goalEvent, name: `${PRIVATE_TEXT} goal` };
  const { planId, plan } = (await phone.createPlan({ ...SETTINGS, goalEvent }).expect(200)).body;
  const trigger = createSkipTrigger(plan, '2027-03-09');
  await phone.sendTrigger(planId, trigger).expect(200);

  const ride = createRide({ name: `${PRIVATE_TEXT} ride`, start: '2027-02-27T08:00:00Z' });
  await phone.saveActivity(ride, { samples: createSamples() }).expect(200);
  await phone
    .request('post', `/v1/activities/${ride.id}/race-mark`)
    .send({ commandId: randomUUID(), raisedOn: plan.startDate, isRace: true })
    .expect(200);
  const deletedRide = createRide({ start: '2027-02-20T08:00:00Z' });
  await phone.saveActivity(deletedRide).expect(200);
  await phone.deleteActivity(deletedRide.id).expect(200);

  await phone
    .request('post', '/v1/coach/questions')
    .send({ commandId: randomUUID(), raisedOn: plan.startDate, question: 'briefing' })
    .expect(200);
  const { messages } = await phone.getBody('/v1/coach/messages');
  resources.briefingKey = messages.find(({ type }) => type === 'briefing').key;

  const sessionId = findSession(plan, '2027-03-02').id;
  Object.assign(resources, { planId, version: 1, sessionId, activityId: ride.id, format: 'fit' });
}

// A real rollover would take half a year.
async function addRetiredPeriod({ userId }, { planId }, { pool, clock }) {
  const period = { startDate: '2026-01-05', sessions: [], activityIdBySessionId: {} };
  await insertRetiredPeriod(pool, { userId, planId }, { period, createdAt: clock.now() });
}

async function addGameRun(phone, resources) {
  resources.runId = resources.activityId;
  const operation = { operationId: 'saveGameRun', method: 'post', path: '/v1/game-runs' };
  await sendRequest(phone, operation, buildValidInput(operation, resources)).expect(200);
}

async function addImports(phone, resources) {
  const file = createFitFile({ start: '2027-02-10T08:00:00Z' });
  resources.importId = (await phone.importFile(file, { fileName: `${PRIVATE_TEXT}.fit` })).id;
  await phone.upload(file).expect(202);
}

async function addCourse(phone, resources) {
  resources.courseId = randomUUID();
  await phone
    .request('post', '/v1/courses')
    .query({ courseId: resources.courseId, fileName: 'course.gpx' })
    .type('application/octet-stream')
    .send(buildCourseGpx({ name: `${PRIVATE_TEXT} course`, distanceM: 20_000, hills: [] }))
    .expect(201);
}

async function addConnection(phone, resources) {
  resources.provider = 'bikeComputerA';
  await phone.linkProvider(resources.provider);
  await phone.sendSession(resources.planId, resources.sessionId).expect(200);
  resources.grant = await phone.authorize(resources.provider);
}

async function addSignInMethods(phone, resources, server) {
  const startRegistration = async () =>
    createPasskey((await phone.request('post', '/v1/passkey-challenges').expect(201)).body);
  const { key, credential } = await startRegistration();
  await phone.request('post', '/v1/passkeys').send(credential).expect(201);
  resources.passkeyId = key.id;
  resources.unregisteredCredential = (await startRegistration()).credential;
  await phone.request('post', '/v1/push-token').send({ pushToken: randomUUID() }).expect(204);
  await server.http.post('/v1/auth/codes').send({ email: EMAIL }).expect(202);
}

/**
 * Creates a subscriber who has a row in every table of rider data, and waiting jobs.
 *
 * @param {import('./testServer.js').TestServer} server
 * @returns {Promise<{ phone: object, userId: string, email: string, resources: object }>}
 *   `resources` has a value for each path parameter of the API.
 */
export async function createCompleteRider(server) {
  const phone = await signInPhone(server, { email: EMAIL });
  const resources = { receipt: server.dependencies.billingVerifier.sell('yearly') };
  await phone.verifyPurchase(resources.receipt).expect(200);
  const steps = [
    addTraining,
    addRetiredPeriod,
    addGameRun,
    addImports,
    addCourse,
    addConnection,
    addRecovery,
    addGroupRide,
    addSignInMethods,
  ];
  for (const addData of steps) {
    await addData(phone, resources, server);
  }
  return { phone, userId: phone.userId, email: EMAIL, resources };
}
