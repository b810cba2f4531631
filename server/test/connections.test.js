import { randomBytes } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { createApp } from '../src/app.js';
import { queueAllSyncs, runConnectionSync } from '../src/services/connectionSync.js';
import { HOUR_MS } from '../src/time.js';
import { expectError } from './support/assertions.js';
import { createRide } from './support/fixtures.js';
import { signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const PROVIDER_ID = 'bikeComputerA';
const PATH = `/v1/connections/${PROVIDER_ID}`;
const FIRST_SYNC_AT = '2027-03-01T12:00:00.000Z';

async function signInLinked() {
  const phone = await signInPhone(server);
  await phone.linkProvider(PROVIDER_ID);
  await server.runJobs();
  server.clock.advance(HOUR_MS);
  return { phone, provider: server.providers[PROVIDER_ID] };
}

async function runSync(phone) {
  await phone.syncConnection(PROVIDER_ID).expect(200);
  await server.runJobs();
  return phone.getConnection(PROVIDER_ID);
}

describe('linking', () => {
  test('queues the first import without waiting for it', async () => {
    const phone = await signInPhone(server);

    const { body } = await phone.linkProvider(PROVIDER_ID);

    expect(body.connections[0]).toMatchObject({
      status: 'linked',
      isSyncing: true,
      lastSyncAt: null,
    });
  });

  test('stores the credentials encrypted', async () => {
    const phone = await signInPhone(server);
    const link = vi.spyOn(server.providers[PROVIDER_ID], 'link');

    await phone.linkProvider(PROVIDER_ID);

    const { accessToken } = await link.mock.results[0].value;
    const { rows } = await server.pool.query('SELECT encrypted_credentials FROM connections');
    expect(rows[0].encrypted_credentials.includes(accessToken)).toBe(false);
  });

  test('refuses a state that was used', async () => {
    const phone = await signInPhone(server);
    const grant = await phone.authorize(PROVIDER_ID);
    await phone.request('post', PATH).send(grant).expect(200);

    expectError(await phone.request('post', PATH).send(grant), 400, 'invalidState');
  });

  test('refuses a state that has expired', async () => {
    const phone = await signInPhone(server);
    const grant = await phone.authorize(PROVIDER_ID);
    server.clock.advance(HOUR_MS);

    expectError(await phone.request('post', PATH).send(grant), 400, 'invalidState');
  });

  test("refuses another provider's state", async () => {
    const phone = await signInPhone(server);
    const grant = await phone.authorize('analysisSite');

    expectError(await phone.request('post', PATH).send(grant), 400, 'invalidState');
  });

  test('stores nothing when the provider fails', async () => {
    const phone = await signInPhone(server);
    const grant = await phone.authorize(PROVIDER_ID);
    server.providers[PROVIDER_ID].mode = 'failing';

    expectError(await phone.request('post', PATH).send(grant), 503, 'providerUnavailable');
    expect((await phone.getConnection(PROVIDER_ID)).status).toBeNull();
  });

  test('is refused for a provider that is not configured', async () => {
    const phone = await signInPhone(server);
    delete server.providers[PROVIDER_ID];

    expectError(
      await phone.request('post', `${PATH}/authorizations`),
      409,
      'providerNotConfigured',
    );
    expect(await phone.getConnection(PROVIDER_ID)).toMatchObject({
      isConfigured: false,
      name: null,
    });
  });

  test('needs a key for the credentials at start', () => {
    const config = { ...server.dependencies.config, credentialsKey: null };

    expect(() => createApp({ ...server.dependencies, config })).toThrow('CREDENTIALS_KEY');
  });
});

describe('a sync', () => {
  test('imports every page', async () => {
    const { phone } = await signInLinked();

    expect(await phone.listActivities()).toMatchObject(new Array(3).fill({ source: PROVIDER_ID }));
  });

  test('merges a ride that two providers have', async () => {
    const { phone } = await signInLinked();

    await phone.linkProvider('analysisSite');
    await server.runJobs();

    const activities = await phone.listActivities();
    expect(activities.filter(({ name }) => name === 'Lunch loop')).toHaveLength(1);
  });

  test('does not bring back a deleted ride', async () => {
    const { phone } = await signInLinked();
    await phone.deleteActivity((await phone.listActivities())[0].id).expect(200);

    await runSync(phone);

    expect(await phone.listActivities()).toHaveLength(2);
  });

  test('drops an implausible value and skips an unusable activity', async () => {
    const { phone, provider } = await signInLinked();
    const activities = [
      { ...createRide({ durationS: 5 }), externalId: 'too-short' },
      { ...createRide({ hrAvg: 900 }), externalId: 'faulty-strap' },
    ];
    vi.spyOn(provider, 'listActivities').mockResolvedValue({ activities, nextCursor: null });

    await runSync(phone);

    const imported = (await phone.listActivities()).filter(({ date }) => date === '2027-03-01');
    expect(imported).toMatchObject([{ durationS: 3600, hrAvg: null }]);
  });

  test.each([
    ['failing', 'error'],
    ['expired', 'expired'],
  ])('with a provider that is %s sets %s and keeps the last sync', async (mode, status) => {
    const { phone, provider } = await signInLinked();
    provider.mode = mode;

    expect(await runSync(phone)).toMatchObject({
      status,
      isSyncing: false,
      lastSyncAt: FIRST_SYNC_AT,
    });
  });

  test('that failed is retried after a delay', async () => {
    const { phone, provider } = await signInLinked();
    provider.mode = 'failing';
    await runSync(phone);
    provider.mode = 'working';

    await server.runJobs();
    expect((await phone.getConnection(PROVIDER_ID)).status).toBe('error');
    await server.runRetries();
    expect((await phone.getConnection(PROVIDER_ID)).status).toBe('linked');
  });

  test('uses the credentials that the provider refreshed', async () => {
    const { phone, provider } = await signInLinked();
    const listActivities = vi.spyOn(provider, 'listActivities');
    listActivities.mockImplementationOnce(async ({ credentials, saveCredentials }) => {
      await saveCredentials({ ...credentials, accessToken: 'refreshed' });
      return { activities: [], nextCursor: null };
    });
    await runSync(phone);

    await runSync(phone);

    expect(listActivities.mock.lastCall[0].credentials.accessToken).toBe('refreshed');
  });

  test('sets expired when the key of the credentials has changed', async () => {
    const { phone } = await signInLinked();
    const config = { ...server.dependencies.config, credentialsKey: randomBytes(32) };

    await runConnectionSync(
      { ...server.dependencies, config },
      { userId: phone.userId, providerId: PROVIDER_ID },
    );

    expect((await phone.getConnection(PROVIDER_ID)).status).toBe('expired');
  });

  test('is scheduled for every connection that has not expired', async () => {
    const { phone, provider } = await signInLinked();
    await phone.linkProvider('analysisSite');
    provider.mode = 'expired';
    await runSync(phone);

    expect(await queueAllSyncs(server.dependencies)).toEqual({ queuedCount: 1 });
  });
});

describe('unlinking', () => {
  test('and linking again does not bring back a deleted ride', async () => {
    const { phone } = await signInLinked();
    const [deleted, ...remaining] = await phone.listActivities();
    await phone.deleteActivity(deleted.id).expect(200);
    await phone.request('delete', PATH).expect(200);

    await phone.linkProvider(PROVIDER_ID);
    await server.runJobs();

    expect(await phone.listActivities()).toEqual(remaining);
  });

  test('revokes the credentials and keeps the rides', async () => {
    const { phone, provider } = await signInLinked();
    const unlink = vi.spyOn(provider, 'unlink');

    await phone.request('delete', PATH).expect(200);

    expect(unlink).toHaveBeenCalledOnce();
    expect(await phone.listActivities()).toHaveLength(3);
  });

  test('works while the provider is down', async () => {
    const { phone, provider } = await signInLinked();
    provider.mode = 'failing';

    const { body } = await phone.request('delete', PATH).expect(200);

    expect(body.connections[0].status).toBeNull();
  });

  test('cancels a queued import', async () => {
    const phone = await signInPhone(server);
    await phone.linkProvider(PROVIDER_ID);

    await phone.request('delete', PATH).expect(200);
    await server.runJobs();

    expect(await phone.listActivities()).toEqual([]);
  });
});
