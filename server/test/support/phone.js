import { randomUUID } from 'node:crypto';
import { openAuthSession } from '../../src/services/authSessions.js';
import { getLocalDate } from '../../src/time.js';
import { SETTINGS } from './fixtures.js';

/** @import { TestServer } from './testServer.js' */

/**
 * Signs a phone in, without the e-mail step, and returns its API client. A command gets a new
 * `commandId` and today's date, unless its last parameter gives `commandId` or `raisedOn`.
 *
 * @param {TestServer} server
 * @param {{ email?: string, timeZone?: string }} [identity]
 * @returns {Promise<object>}
 */
export async function signInPhone(server, { email = 'rider@example.com', timeZone = 'UTC' } = {}) {
  const identity = { email, timeZone, units: 'metric' };
  const { token, user } = await openAuthSession(server.pool, identity, server.clock.now());

  const request = (method, path) => server.http[method](path).auth(token, { type: 'bearer' });
  const sendCommand = (method, path, fields) =>
    request(method, path).send({
      commandId: randomUUID(),
      raisedOn: getLocalDate(server.clock.now(), timeZone),
      ...fields,
    });

  return {
    token,
    userId: user.id,
    request,
    getState: async () => (await request('get', '/v1/rider').expect(200)).body,
    listVersions: async (planId, query = {}) =>
      (await request('get', `/v1/plans/${planId}/versions`).query(query).expect(200)).body,
    getVersion: async (planId, version) =>
      (await request('get', `/v1/plans/${planId}/versions/${version}`).expect(200)).body,
    startTrial: () => request('post', '/v1/subscription/trial'),
    updateProfile: (profile, command) =>
      sendCommand('patch', '/v1/profile', { profile, ...command }),
    createPlan: (settings, command) => sendCommand('post', '/v1/plans', { settings, ...command }),
    sendTrigger: (planId, trigger, command) =>
      sendCommand('post', `/v1/plans/${planId}/triggers`, { trigger, ...command }),
    saveActivity: (activity, command) =>
      sendCommand('post', '/v1/activities', { activity, ...command }),
    deleteActivity: (activityId) => sendCommand('post', `/v1/activities/${activityId}/deletion`),
  };
}

/**
 * Signs in a rider with an FTP and a plan built from `SETTINGS`, on a trial unless `isFree`.
 *
 * @param {TestServer} server
 * @param {{ email?: string, timeZone?: string, isFree?: boolean }} [options]
 * @returns {Promise<{ phone: object, planId: string, plan: object }>}
 */
export async function onboardRider(server, { isFree = false, ...identity } = {}) {
  const phone = await signInPhone(server, identity);
  if (!isFree) await phone.startTrial().expect(200);
  await phone.updateProfile({ ftpW: SETTINGS.ftpW }).expect(200);
  const { body } = await phone.createPlan(SETTINGS).expect(200);
  return { phone, planId: body.planId, plan: body.plan };
}
