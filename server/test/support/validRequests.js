import { randomUUID } from 'node:crypto';
import { buildCourseGpx } from '../../dev/demoCourse.js';
import { createRide, PLAN_START_DATE, SETTINGS } from './fixtures.js';
import { createRecoveryDay } from './recovery.js';
import { createFitFile } from './uploads.js';

function buildCommand(fields) {
  return { body: { commandId: randomUUID(), raisedOn: PLAN_START_DATE, ...fields } };
}

// An operation that needs a body or a query, and has no entry, fails the tests that walk the API.
const INPUT_BUILDERS = {
  // A real code would admit its holder, by design.
  acceptInvite: () => ({ body: { inviteCode: 'ZZZZZZZZ' } }),
  askCoach: () => buildCommand({ question: 'onTrack' }),
  completeAuthorization: ({ grant }) => ({ body: grant }),
  createCourse: ({ courseId }) => ({
    query: { courseId, fileName: 'course.gpx' },
    upload: buildCourseGpx({ name: 'Loop', distanceM: 20_000, hills: [] }),
  }),
  createGroupRide: ({ planId, sessionId }) => ({ body: { session: { planId, sessionId } } }),
  createImport: ({ importId }) => ({
    query: { importId, fileName: 'ride.fit' },
    upload: createFitFile(),
  }),
  createPlan: ({ planId }) => buildCommand({ commandId: planId, settings: SETTINGS }),
  deleteActivity: () => buildCommand(),
  disableRecovery: () => buildCommand(),
  enableRecovery: ({ recoveryConsentId }) => buildCommand({ commandId: recoveryConsentId }),
  importHealthWorkouts: () => ({
    body: {
      workouts: [createRide({ externalId: 'A1', elapsedS: 3600, distanceM: null, hrAvg: 140 })],
    },
  }),
  markRace: () => buildCommand({ isRace: false }),
  previewRecoveryFile: () => ({ upload: Buffer.from(`date,hrv\n${PLAN_START_DATE},60`) }),
  registerPasskey: ({ unregisteredCredential }) => ({ body: unregisteredCredential }),
  renameCourse: () => ({ body: { name: 'Renamed' } }),
  replanSessions: ({ sessionId }) => buildCommand({ trigger: { type: 'skipSession', sessionId } }),
  saveActivity: ({ activityId }) => buildCommand({ activity: createRide({ id: activityId }) }),
  saveGameGuess: () => buildCommand({ guess: { guessLat: 45, guessLon: 6, score: 900 } }),
  saveGameRun: ({ runId }) =>
    buildCommand({
      gameRun: { id: runId, mode: 'secret', routeId: 'route', roundNumber: 1, clueCount: 6 },
    }),
  savePushToken: () => ({ body: { pushToken: randomUUID() } }),
  saveRecoveryDays: ({ recoveryConsentId }) => ({
    body: { consentId: recoveryConsentId, source: 'file', days: [createRecoveryDay()] },
  }),
  tickChecklistItem: ({ briefingKey }) =>
    buildCommand({ key: briefingKey, item: 'bike', isChecked: true }),
  updateProfile: () => buildCommand({ profile: { weightKg: 80 } }),
  verifyPurchase: ({ receipt }) => ({ body: { receipt } }),
};

const PATH_PARAMETER = /\{(\w+)\}/g;

/** @typedef {{ params: object, query?: object, body?: object, upload?: Buffer }} RequestInput */

/**
 * @param {{ operationId: string, path: string }} operation Any operation of the API.
 * @param {object} resources What the request refers to, from `createCompleteRider`.
 * @returns {RequestInput} A well-formed one.
 */
export function buildValidInput({ operationId, path }, resources) {
  const params = {};
  for (const [, name] of path.matchAll(PATH_PARAMETER)) {
    if (!(name in resources)) throw new Error(`resources has no path parameter ${name}.`);
    params[name] = resources[name];
  }
  return { params, ...INPUT_BUILDERS[operationId]?.(resources) };
}

/**
 * @param {object} phone The sender.
 * @param {{ method: string, path: string }} operation
 * @param {RequestInput} input
 * @returns {import('supertest').Test}
 */
export function sendRequest(phone, { method, path }, { params, query = {}, body, upload }) {
  const url = path.replaceAll(PATH_PARAMETER, (_match, name) => encodeURIComponent(params[name]));
  const request = phone.request(method, url).query(query);
  return upload ? request.type('application/octet-stream').send(upload) : request.send(body);
}
