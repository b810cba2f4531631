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

  const createRequest = (method, path) => server.http[method](path).auth(token, { type: 'bearer' });
  const sendCommand = (method, path, fields) =>
    createRequest(method, path).send({
      commandId: randomUUID(),
      raisedOn: getLocalDate(server.clock.now(), timeZone),
      ...fields,
    });

  const getBody = async (path, query = {}) =>
    (await createRequest('get', path).query(query).expect(200)).body;
  const uploadFile = (content, query) =>
    createRequest('post', '/v1/imports')
      .query({ importId: randomUUID(), fileName: 'ride.fit', ...query })
      .type('application/octet-stream')
      .send(content);
  const authorizeProvider = async (providerId) => {
    const { body } = await createRequest(
      'post',
      `/v1/connections/${providerId}/authorizations`,
    ).expect(200);
    const state = new URL(body.url).searchParams.get('state');
    return { state, code: server.providers[providerId].issueCode() };
  };

  return {
    token,
    userId: user.id,
    request: createRequest,
    getBody,
    getState: () => getBody('/v1/rider'),
    listVersions: (planId, query) => getBody(`/v1/plans/${planId}/versions`, query),
    getVersion: (planId, version) => getBody(`/v1/plans/${planId}/versions/${version}`),
    startTrial: () => createRequest('post', '/v1/subscription/trial'),
    verifyPurchase: (receipt) =>
      createRequest('post', '/v1/subscription/purchases').send({ receipt }),
    updateProfile: (profile, command) =>
      sendCommand('patch', '/v1/profile', { profile, ...command }),
    createPlan: (settings, command) => sendCommand('post', '/v1/plans', { settings, ...command }),
    sendTrigger: (planId, trigger, command) =>
      sendCommand('post', `/v1/plans/${planId}/triggers`, { trigger, ...command }),
    saveActivity: (activity, command) =>
      sendCommand('post', '/v1/activities', { activity, ...command }),
    deleteActivity: (activityId) => sendCommand('post', `/v1/activities/${activityId}/deletion`),
    listActivities: async () => (await getBody('/v1/activities')).activities,
    getActivity: (activityId) => getBody(`/v1/activities/${activityId}`),
    upload: uploadFile,
    async importFile(content, query) {
      const { body } = await uploadFile(content, query).expect(202);
      await server.runJobs();
      return getBody(`/v1/imports/${body.id}`);
    },
    authorize: authorizeProvider,
    linkProvider: async (providerId) =>
      createRequest('post', `/v1/connections/${providerId}`)
        .send(await authorizeProvider(providerId))
        .expect(200),
    getConnection: async (providerId) =>
      (await getBody('/v1/connections')).connections.find(
        ({ provider }) => provider === providerId,
      ),
    syncConnection: (providerId) => createRequest('post', `/v1/connections/${providerId}/syncs`),
    sendSession: (planId, sessionId) =>
      createRequest('post', `/v1/plans/${planId}/sessions/${sessionId}/deliveries`),
    exportSession: (planId, sessionId, format) =>
      createRequest('get', `/v1/plans/${planId}/sessions/${sessionId}/exports/${format}`),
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
