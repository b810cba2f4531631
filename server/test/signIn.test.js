import { describe, expect, test, vi } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '../src/time.js';
import { expectError } from './support/assertions.js';
import { signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const EMAIL = 'rider@example.com';
const server = setUpTestServer();

function requestCode(email = EMAIL) {
  return server.http.post('/v1/auth/codes').send({ email });
}

async function receiveCode(email) {
  await requestCode(email).expect(202);
  return server.inbox.messages[0].code;
}

function submitCode(code, overrides) {
  const body = { email: EMAIL, code, timeZone: 'Europe/Berlin', units: 'metric', ...overrides };
  return server.http.post('/v1/auth/sessions').send(body);
}

function submitWrongCodes(code, count) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: count }, () => submitCode(wrongCode).expect(400)));
}

function failNextMail() {
  const error = new Error(`550 <${EMAIL}> rejected`);
  vi.spyOn(server.dependencies.mailer, 'send').mockRejectedValueOnce(error);
}

describe('requesting a code', () => {
  test('sends it by SMTP as text and HTML', async () => {
    const code = await receiveCode();

    const containsCode = expect.stringContaining(code);
    expect(server.inbox.messages).toMatchObject([
      { to: EMAIL, subject: containsCode, text: containsCode, html: containsCode },
    ]);
  });

  test('answers the same for known and unknown addresses', async () => {
    await signInPhone(server, { email: EMAIL });

    const knownAddressResponse = await requestCode().expect(202, { resendAfterS: 30 });

    await requestCode('unknown@example.com').expect(202, knownAddressResponse.body);
  });

  test('stores neither the code nor the token', async () => {
    const { token } = (await submitCode(await receiveCode())).body;
    const code = await receiveCode();

    const { rows } = await server.pool.query(
      'SELECT code_hash, token_hash FROM sign_in_codes, auth_sessions',
    );

    expect(rows[0].code_hash.includes(code)).toBe(false);
    expect(rows[0].token_hash.includes(token)).toBe(false);
  });

  test('is refused within 30 seconds of the last one', async () => {
    await receiveCode();
    server.clock.advance(12 * SECOND_MS);

    const response = await requestCode().expect('Retry-After', '18');

    expectError(response, 429, 'resendTooSoon', { retryAfterS: 18 });
  });

  test('sends one mail for concurrent requests', async () => {
    await Promise.all([requestCode(), requestCode(), requestCode()]);

    expect(server.inbox.messages).toHaveLength(1);
  });

  test('gives a new code its own five guesses', async () => {
    await submitWrongCodes(await receiveCode(), 5);
    server.clock.advance(30 * SECOND_MS);

    await submitCode(await receiveCode()).expect(201);
  });

  test('can be repeated at once after a failed send', async () => {
    failNextMail();
    expectError(await requestCode(), 503, 'mailUnavailable');

    await requestCode().expect(202);
  });
});

describe('submitting a code', () => {
  test("creates a user with the phone's time zone and units", async () => {
    const { body } = await submitCode(await receiveCode(), { units: 'imperial' }).expect(201);

    expect(body.user).toMatchObject({
      email: EMAIL,
      timeZone: 'Europe/Berlin',
      units: 'imperial',
      subscription: 'none',
      isTrialAvailable: true,
    });
  });

  test('returns a token that the API accepts', async () => {
    const { token, user } = (await submitCode(await receiveCode())).body;

    const response = await server.http.get('/v1/rider').auth(token, { type: 'bearer' });

    expect(response.body).toEqual({
      user,
      planId: null,
      plan: null,
      activities: [],
      ftpEntries: [],
      gameRuns: [],
      recoveryConsentId: null,
    });
  });

  test("keeps an existing user's time zone", async () => {
    const { userId } = await signInPhone(server, { email: EMAIL, timeZone: 'Asia/Tokyo' });

    const { body } = await submitCode(await receiveCode());

    expect(body.user).toMatchObject({ id: userId, timeZone: 'Asia/Tokyo' });
  });

  test('ignores case and surrounding spaces in the address', async () => {
    const code = await receiveCode(' Rider@Example.com ');

    const { body } = await submitCode(code, { email: 'RIDER@example.com' }).expect(201);

    expect(body.user.email).toBe(EMAIL);
  });

  test('works once, also concurrently', async () => {
    const code = await receiveCode();

    const responses = await Promise.all([submitCode(code), submitCode(code), submitCode(code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 400, 400]);
  });

  test("fails with another address's code", async () => {
    const code = await receiveCode('other@example.com');

    expectError(await submitCode(code), 400, 'invalidCode', {});
  });

  test('fails after 10 minutes', async () => {
    const code = await receiveCode();
    server.clock.advance(10 * MINUTE_MS);

    expectError(await submitCode(code), 400, 'invalidCode', {});
  });

  test('works after four wrong guesses', async () => {
    const code = await receiveCode();
    await submitWrongCodes(code, 4);

    await submitCode(code).expect(201);
  });

  test('fails after five concurrent wrong guesses', async () => {
    const code = await receiveCode();
    await submitWrongCodes(code, 5);

    expectError(await submitCode(code), 400, 'invalidCode', {});
  });
});

describe('rate limits', () => {
  async function exhaustAddressLimit() {
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await requestCode().expect(202);
      server.clock.advance(MINUTE_MS);
    }
  }

  function exhaustClientLimit() {
    return Promise.all(Array.from({ length: 60 }, () => requestCode('not an address').expect(400)));
  }

  test('an address gets 10 codes an hour', async () => {
    await exhaustAddressLimit();

    expectError(await requestCode(), 429, 'rateLimited', { retryAfterS: 50 * 60 });
  });

  test('a request over the limit leaves the last code valid', async () => {
    await exhaustAddressLimit();
    await requestCode().expect(429);

    await submitCode(server.inbox.messages[0].code).expect(201);
  });

  test('a client may request 60 codes an hour', async () => {
    await exhaustClientLimit();

    expectError(await requestCode(), 429, 'rateLimited', { retryAfterS: 3600 });
  });

  test('a client may submit 120 codes an hour', async () => {
    await submitWrongCodes('123456', 120);

    expectError(await submitCode('123456'), 429, 'rateLimited');
  });

  test('a limit ends with its hour', async () => {
    await exhaustClientLimit();
    server.clock.advance(60 * MINUTE_MS);

    await requestCode().expect(202);
  });

  test('clients behind the trusted proxy are counted separately', async () => {
    await exhaustClientLimit();

    await requestCode().set('X-Forwarded-For', '203.0.113.7').expect(202);
  });
});

test('the log holds no address, code or token', async () => {
  failNextMail();
  await requestCode().expect(503);
  const code = await receiveCode();
  const { token } = (await submitCode(code)).body;
  await server.http.delete('/v1/auth/sessions/current').auth(token, { type: 'bearer' }).expect(204);

  await expect.poll(() => server.logLines.join()).toContain('/v1/auth/sessions/current');
  expect(server.logLines.join()).not.toMatch(new RegExp(`${EMAIL}|\\b${code}\\b|${token}`));
});

test('a code works until the last second of its 10 minutes', async () => {
  const code = await receiveCode();
  server.clock.advance(10 * MINUTE_MS - SECOND_MS);

  expect((await submitCode(code)).body).toHaveProperty('token');
});
