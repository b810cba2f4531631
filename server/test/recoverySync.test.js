import { expect, test, vi } from 'vitest';
import { DAY_MS } from '../src/time.js';
import {
  createRecoveryDay,
  onboardConsentingPhone,
  onboardRecoveryPhone,
} from './support/recovery.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const PROVIDER_ID = 'analysisSite';

const spyOnProvider = () => vi.spyOn(server.providers[PROVIDER_ID], 'listRecoveryDays');

async function linkAndSync(phone) {
  await phone.linkProvider(PROVIDER_ID);
  await server.runJobs();
}

test('a provider is not asked before the consent', async () => {
  const listRecoveryDays = spyOnProvider();

  await linkAndSync(await onboardRecoveryPhone(server));

  expect(listRecoveryDays).not.toHaveBeenCalled();
});

test('a provider is not asked after the subscription has ended', async () => {
  const listRecoveryDays = spyOnProvider();
  const phone = await onboardConsentingPhone(server);
  server.clock.advance(30 * DAY_MS);

  await linkAndSync(phone);

  expect(listRecoveryDays).not.toHaveBeenCalled();
});

test('switching on imports the days of a linked provider', async () => {
  const phone = await onboardRecoveryPhone(server);
  await linkAndSync(phone);
  spyOnProvider().mockResolvedValue([createRecoveryDay({ restingHr: 0 })]);

  await phone.enableRecovery().expect(200);
  await server.runJobs();

  expect(await phone.listDays()).toMatchObject([
    { source: PROVIDER_ID, hrvMs: 60, restingHr: null },
  ]);
});

test('switching off wins against a provider that is still answering', async () => {
  const phone = await onboardConsentingPhone(server);
  const listRecoveryDays = spyOnProvider().mockImplementation(async () => {
    await phone.disableRecovery().expect(200);
    return [createRecoveryDay()];
  });

  await linkAndSync(phone);

  expect(listRecoveryDays).toHaveBeenCalledOnce();
  expect(await phone.countStoredDays()).toBe(0);
});

test("a provider's failure is logged without the values that it quotes", async () => {
  spyOnProvider().mockRejectedValue(new SyntaxError('Unexpected token in {"hrv":61.37,'));

  await linkAndSync(await onboardConsentingPhone(server));

  expect(server.logLines.join()).toContain('Recovery sync failed');
  expect(server.logLines.join()).not.toContain('Unexpected token');
});

test('a failure of recovery data does not fail the sync of rides', async () => {
  spyOnProvider().mockRejectedValue(new Error('503'));
  const phone = await onboardConsentingPhone(server);

  await linkAndSync(phone);

  expect(await phone.getConnection(PROVIDER_ID)).toMatchObject({
    status: 'linked',
    isSyncing: false,
  });
});
