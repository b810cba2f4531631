import { randomUUID } from 'node:crypto';
import { createRide, PLAN_START_DATE, SETTINGS } from './fixtures.js';
import { createFitFile } from './uploads.js';

function buildCommand(fields) {
  return { body: { commandId: randomUUID(), raisedOn: PLAN_START_DATE, ...fields } };
}

// An operation that needs a body or a query, and has no entry, fails the tests that walk the API.
const INPUT_BUILDERS = {
  completeAuthorization: ({ grant }) => ({ body: grant }),
  createImport: ({ importId }) => ({
    query: { importId, fileName: 'ride.fit' },
    upload: createFitFile(),
  }),
  createPlan: ({ planId }) => buildCommand({ commandId: planId, settings: SETTINGS }),
  deleteActivity: () => buildCommand(),
  registerPasskey: ({ unregisteredCredential }) => ({ body: unregisteredCredential }),
  replanSessions: ({ sessionId }) => buildCommand({ trigger: { type: 'skipSession', sessionId } }),
  saveActivity: ({ activityId }) => buildCommand({ activity: createRide({ id: activityId }) }),
  savePushToken: () => ({ body: { pushToken: randomUUID() } }),
  updateProfile: () => buildCommand({ profile: { weightKg: 80 } }),
  verifyPurchase: ({ receipt }) => ({ body: { receipt } }),
};

/**
 * Sends a well-formed request for any operation of the API.
 *
 * @param {object} phone The sender.
 * @param {{ operationId: string, method: string, path: string }} operation
 * @param {object} resources What the request refers to, from `createCompleteRider`.
 * @returns {import('supertest').Test}
 */
export function sendValidRequest(phone, { operationId, method, path }, resources) {
  const { body, query = {}, upload } = INPUT_BUILDERS[operationId]?.(resources) ?? {};
  const url = path.replaceAll(/\{(\w+)\}/g, (_match, name) => {
    if (!(name in resources)) throw new Error(`resources has no path parameter ${name}.`);
    return encodeURIComponent(resources[name]);
  });
  const request = phone.request(method, url).query(query);
  return upload ? request.type('application/octet-stream').send(upload) : request.send(body);
}
