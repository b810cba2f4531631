import { describe, expect, test } from 'vitest';
import { createPasskey, signChallenge } from '../dev/softwareAuthenticator.js';
import { MINUTE_MS } from '../src/time.js';
import { expectError } from './support/assertions.js';
import { signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const ANDROID_ORIGIN = `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString('base64url')}`;

const requestCreationOptions = async (phone) =>
  (await phone.request('post', '/v1/passkey-challenges').expect(201)).body;
const requestSignInOptions = async () =>
  (await server.http.post('/v1/auth/passkey-challenges').expect(201)).body;
const sendAttestation = (phone, credential) =>
  phone.request('post', '/v1/passkeys').send(credential);
const sendAssertion = (assertion) => server.http.post('/v1/auth/passkey-sessions').send(assertion);

async function registerRider(conditions) {
  const phone = await signInPhone(server);
  const { key, credential } = createPasskey(await requestCreationOptions(phone), conditions);
  await sendAttestation(phone, credential).expect(201);
  return { phone, key, credential };
}

function createCredentials(phone, credentialCount) {
  const createCredential = async () =>
    createPasskey(await requestCreationOptions(phone)).credential;
  return Promise.all(Array.from({ length: credentialCount }, createCredential));
}

describe('registering', () => {
  test.each([
    ['ios', {}],
    ['android', { origin: ANDROID_ORIGIN }],
  ])('works from %s', async (platform, conditions) => {
    const { phone, key } = await registerRider(conditions);

    expect((await phone.getBody('/v1/passkeys')).passkeys).toEqual([
      { id: key.id, platform, createdAt: '2027-03-01T12:00:00.000Z', lastUsedAt: null },
    ]);
  });

  test("refuses another rider's challenge", async () => {
    const options = await requestCreationOptions(await signInPhone(server));
    const otherPhone = await signInPhone(server, { email: 'other@example.com' });

    const response = await sendAttestation(otherPhone, createPasskey(options).credential);

    expectError(response, 400, 'invalidPasskey');
  });

  test('excludes the passkeys that the rider already has', async () => {
    const { phone, key } = await registerRider();

    expect(await requestCreationOptions(phone)).toMatchObject({
      excludeCredentials: [{ id: key.id }],
    });
  });

  test('refuses a challenge for a 21st passkey', async () => {
    const phone = await signInPhone(server);
    for (const credential of await createCredentials(phone, 20)) {
      await sendAttestation(phone, credential).expect(201);
    }

    expectError(await phone.request('post', '/v1/passkey-challenges'), 409, 'tooManyPasskeys');
  });

  test('stores only 20 of the passkeys that arrive together', async () => {
    const phone = await signInPhone(server);
    const credentials = await createCredentials(phone, 21);

    const responses = await Promise.all(
      credentials.map((credential) => sendAttestation(phone, credential)),
    );

    const refusals = responses.filter(({ status }) => status !== 201);
    expect(refusals.map(({ body }) => body.error.code)).toEqual(['tooManyPasskeys']);
    expect((await phone.getBody('/v1/passkeys')).passkeys).toHaveLength(20);
  });
});

describe('signing in', () => {
  test("gives a token for the passkey's rider", async () => {
    const { phone, key } = await registerRider();

    const { body } = await sendAssertion(signChallenge(key, await requestSignInOptions()));

    const response = await server.http.get('/v1/rider').auth(body.token, { type: 'bearer' });
    expect(response.body.user.id).toBe(phone.userId);
  });

  test('uses a challenge once, also when two requests arrive together', async () => {
    const { key } = await registerRider();
    const assertion = signChallenge(key, await requestSignInOptions());

    const responses = await Promise.all([sendAssertion(assertion), sendAssertion(assertion)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 400]);
  });

  test('refuses a challenge after 5 minutes', async () => {
    const { key } = await registerRider();
    const assertion = signChallenge(key, await requestSignInOptions());
    server.clock.advance(5 * MINUTE_MS);

    expectError(await sendAssertion(assertion), 400, 'invalidPasskey');
  });

  test.each([
    ['another site', { origin: 'https://other.example' }],
    ['an app with another certificate', { origin: 'android:apk-key-hash:AAAA' }],
    ['an unverified user', { isUserVerified: false }],
  ])('refuses a signature from %s', async (_name, conditions) => {
    const { key } = await registerRider();

    const assertion = signChallenge(key, await requestSignInOptions(), conditions);

    expectError(await sendAssertion(assertion), 400, 'invalidPasskey');
  });

  test('refuses a signature by another key', async () => {
    const { phone, key } = await registerRider();
    const otherKey = createPasskey(await requestCreationOptions(phone)).key;

    const assertion = signChallenge({ ...otherKey, id: key.id }, await requestSignInOptions());

    expectError(await sendAssertion(assertion), 400, 'invalidPasskey');
  });

  test('refuses a removed passkey', async () => {
    const { phone, key } = await registerRider();
    await phone.request('delete', `/v1/passkeys/${key.id}`).expect(200, { passkeys: [] });

    const assertion = signChallenge(key, await requestSignInOptions());

    expectError(await sendAssertion(assertion), 400, 'unknownPasskey');
  });
});

describe('the association files', () => {
  test('name the iOS app for passkeys and invite links', async () => {
    await server.http
      .get('/.well-known/apple-app-site-association')
      .expect('Content-Type', /application\/json/)
      .expect(200, {
        webcredentials: { apps: ['ABCDE12345.app.peakward'] },
        applinks: {
          details: [{ appIDs: ['ABCDE12345.app.peakward'], components: [{ '/': '/join/*' }] }],
        },
      });
  });

  test("name the Android app's certificates", async () => {
    const { body } = await server.http.get('/.well-known/assetlinks.json').expect(200);

    expect(body[0].target.sha256_cert_fingerprints).toEqual(
      server.dependencies.config.androidFingerprints,
    );
  });
});
