import { describe, expect, test, vi } from 'vitest';
import { deleteExpiredRows } from '../src/services/cleanUp.js';
import { DAY_MS } from '../src/time.js';
import { createCompleteRider } from './support/completeRider.js';
import { onboardRider, signInPhone } from './support/phone.js';
import { findRowsOfRider, listRiderTables } from './support/tables.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const EMAIL = 'rider@example.com';

const deleteAccount = (phone) => phone.request('delete', '/v1/account').expect(204);
const submitForm = (fields) => server.http.post('/delete-account').type('form').send(fields);
const readLatestCode = () => server.inbox.messages[0].code;

describe('deleting an account', () => {
  test('is tested on a rider who has jobs and a row in every table', async () => {
    const rider = await createCompleteRider(server);

    const tables = Object.keys(await findRowsOfRider(server.pool, rider));

    expect(tables).toEqual(
      expect.arrayContaining([...(await listRiderTables(server.pool)), 'job', 'sign_in_codes']),
    );
  });

  test('leaves no row in any table', async () => {
    const rider = await createCompleteRider(server);

    await deleteAccount(rider.phone);

    expect(await findRowsOfRider(server.pool, rider)).toEqual({});
  });

  test("keeps another rider's rows", async () => {
    const otherRider = await createCompleteRider(server);
    const rowsBefore = await findRowsOfRider(server.pool, otherRider);

    await deleteAccount((await onboardRider(server)).phone);

    expect(await findRowsOfRider(server.pool, otherRider)).toEqual(rowsBefore);
  });

  test('revokes the link at the provider', async () => {
    const phone = await signInPhone(server);
    await phone.linkProvider('bikeComputerA');
    const unlink = vi.spyOn(server.providers.bikeComputerA, 'unlink');

    await deleteAccount(phone);

    expect(unlink).toHaveResolved();
  });

  test('works while a provider is down', async () => {
    const phone = await signInPhone(server);
    await phone.linkProvider('bikeComputerA');
    server.providers.bikeComputerA.mode = 'failing';

    await deleteAccount(phone);

    await phone.request('get', '/v1/rider').expect(401);
  });
});

describe('a refused token', () => {
  async function readRefusalFacts(phone) {
    return (await phone.request('get', '/v1/rider').expect(401)).body.error.facts;
  }

  test('says that its account was deleted from another phone', async () => {
    const otherPhone = await signInPhone(server);

    await deleteAccount(await signInPhone(server));

    expect(await readRefusalFacts(otherPhone)).toEqual({ isAccountDeleted: true });
  });

  test('claims no deletion after it has expired', async () => {
    const phone = await signInPhone(server);

    server.clock.advance(180 * DAY_MS);

    expect(await readRefusalFacts(phone)).toEqual({});
  });

  test('of a deleted account is purged when it would have expired', async () => {
    const phone = await signInPhone(server);
    await deleteAccount(phone);
    server.clock.advance(180 * DAY_MS);

    await deleteExpiredRows(server.dependencies);

    expect(await readRefusalFacts(phone)).toEqual({});
  });
});

describe('the deletion page', () => {
  test('deletes the account with the e-mailed code', async () => {
    const { userId } = await signInPhone(server);
    await submitForm({ email: ' Rider@Example.com' }).expect(200);

    await submitForm({ email: EMAIL, code: readLatestCode() }).expect(200, /account is deleted/);

    expect(await findRowsOfRider(server.pool, { userId, email: EMAIL })).toEqual({});
  });

  test('does not accept a sign-in code', async () => {
    const phone = await signInPhone(server);
    await server.http.post('/v1/auth/codes').send({ email: EMAIL }).expect(202);

    await submitForm({ email: EMAIL, code: readLatestCode() }).expect(400, /code is wrong/);

    await phone.request('get', '/v1/rider').expect(200);
  });

  test('tells only the owner of an address that it has no account', async () => {
    await submitForm({ email: EMAIL }).expect(200, /Check your inbox/);

    await submitForm({ email: EMAIL, code: readLatestCode() }).expect(200, /No account to delete/);
  });

  test('shows an invalid address as text', async () => {
    const { text } = await submitForm({ email: '"><b>' }).expect(400);

    expect(text).toContain('value="&quot;&gt;&lt;b&gt;"');
  });
});
