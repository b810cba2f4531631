import { createPlan } from '@peakward/training';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { CredentialsRejectedError } from '../../src/providers/errors.js';
import { activityInputSchema } from '../../src/schemas/activity.js';
import { providerRaceResultSchema, raceEventSchema } from '../../src/schemas/race.js';
import { rideSamplesSchema } from '../../src/schemas/samples.js';
import { buildSessionWorkout } from '../../src/services/sessionWorkouts.js';
import { addMilliseconds, DAY_MS } from '../../src/time.js';
import { findSession, PLAN_START_DATE, SETTINGS } from './fixtures.js';

/**
 * A provider, and the platform's side of what the provider does.
 *
 * @typedef {object} ProviderHarness
 * @property {import('../../src/providers/types.js').Provider} provider Its account has activities.
 * @property {(authorizationUrl: string) => Promise<string>} consent Gives the authorization code.
 * @property {() => Promise<{ date: string }[]>} listSessions What the platform has received.
 * @property {() => void} causeOutage Makes the platform fail from now on.
 */

const returnUrl = 'peakward://connections';

const EVENT_PERIOD_MS = 7 * DAY_MS;

function createSession(date) {
  const plan = createPlan(SETTINGS, { today: PLAN_START_DATE, activities: [] });
  const rider = { ftpW: 250, thresholdHr: null, hasPowerMeter: true };
  const workout = buildSessionWorkout(rider, plan, findSession(plan, '2027-03-02'));
  return { id: 'plan/session', date, workout };
}

function createEventPeriod() {
  const from = new Date();
  return { from, until: addMilliseconds(from, EVENT_PERIOD_MS) };
}

async function listAllActivities(provider, account, since) {
  const activities = [];
  let cursor = null;
  do {
    const page = await provider.listActivities(account, { since, cursor });
    activities.push(...page.activities);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return activities;
}

/**
 * Declares the tests that every provider must pass.
 *
 * @param {{ name: string, canSendSessions: boolean }} description
 * @param {() => ProviderHarness | Promise<ProviderHarness>} createHarness Called for each test.
 * @returns {void}
 */
export function describeProviderContract({ name, canSendSessions }, createHarness) {
  async function linkAccount() {
    const harness = await createHarness();
    const code = await harness.consent(
      harness.provider.getAuthorizationUrl({ state: 's', returnUrl }),
    );
    const storedJson = JSON.stringify(await harness.provider.link({ code, returnUrl }));
    const account = {
      credentials: JSON.parse(storedJson),
      saveCredentials: async (credentials) => {
        account.credentials = credentials;
      },
    };
    return { ...harness, account, code };
  }

  describe(name, () => {
    test('puts the state in the authorization URL', async () => {
      const { provider } = await createHarness();

      const url = new URL(provider.getAuthorizationUrl({ state: 'a&b', returnUrl }));

      expect(url.searchParams.get('state')).toBe('a&b');
    });

    test('refuses a code that was used', async () => {
      const { provider, code } = await linkAccount();

      await expect(provider.link({ code, returnUrl })).rejects.toThrow();
    });

    test('lists valid activities', async () => {
      const { provider, account } = await linkAccount();

      const activities = await listAllActivities(provider, account, null);

      expect(activities).not.toHaveLength(0);
      for (const { samples, ...summary } of activities) {
        expect(
          activityInputSchema.omit({ id: true, source: true }).safeParse(summary).error,
        ).toBeUndefined();
        expect(rideSamplesSchema.nullish().safeParse(samples).error).toBeUndefined();
      }
    });

    test('lists each activity once, under an id that stays', async () => {
      const { provider, account } = await linkAccount();
      const listIds = async () =>
        (await listAllActivities(provider, account, null)).map(({ externalId }) => externalId);

      expect([...new Set(await listIds())]).toEqual(await listIds());
    });

    test('lists no activity that it received before since', async () => {
      const { provider, account } = await linkAccount();

      expect(await listAllActivities(provider, account, new Date('2100-01-01'))).toEqual([]);
    });

    test('lists valid events, if any', async () => {
      const { provider, account } = await linkAccount();

      const events = await provider.listEvents(account, createEventPeriod());

      expect(z.array(raceEventSchema).safeParse(events).error).toBeUndefined();
    });

    test('lists each event under its own id', async () => {
      const { provider, account } = await linkAccount();

      const events = await provider.listEvents(account, createEventPeriod());

      expect(new Set(events.map(({ externalId }) => externalId)).size).toBe(events.length);
    });

    test('lists no event outside the period', async () => {
      const { provider, account } = await linkAccount();
      const { from, until } = createEventPeriod();

      const events = await provider.listEvents(account, { from, until });

      const starts = events.map(({ start }) => new Date(start));
      expect(starts.filter((start) => start < from || start >= until)).toEqual([]);
    });

    test('lists valid race results, if any', async () => {
      const { provider, account } = await linkAccount();

      const results = await provider.listRaceResults(account, { since: null });

      expect(z.array(providerRaceResultSchema).safeParse(results).error).toBeUndefined();
    });

    test('lists race results only for activities that it lists', async () => {
      const { provider, account } = await linkAccount();
      const activities = await listAllActivities(provider, account, null);

      const results = await provider.listRaceResults(account, { since: null });

      expect(activities.map(({ externalId }) => externalId)).toEqual(
        expect.arrayContaining(results.map(({ activityExternalId }) => activityExternalId)),
      );
    });

    test('lists no race result from before since', async () => {
      const { provider, account } = await linkAccount();

      const results = await provider.listRaceResults(account, { since: new Date('2100-01-01') });

      expect(results).toEqual([]);
    });

    test('rejects the credentials after unlink', async () => {
      const { provider, account } = await linkAccount();

      await provider.unlink(account);

      await expect(listAllActivities(provider, account, null)).rejects.toThrow(
        CredentialsRejectedError,
      );
    });

    test('does not report an outage as rejected credentials', async () => {
      const { provider, account, causeOutage } = await linkAccount();

      causeOutage();

      await expect(listAllActivities(provider, account, null)).rejects.not.toBeInstanceOf(
        CredentialsRejectedError,
      );
    });

    if (!canSendSessions) return;

    test('replaces a session that is sent again', async () => {
      const { provider, account, listSessions } = await linkAccount();
      await provider.sendSession(account, createSession('2027-03-02'));

      await provider.sendSession(account, createSession('2027-03-03'));

      expect(await listSessions()).toMatchObject([{ date: '2027-03-03' }]);
    });

    test('deletes a session, also a second time', async () => {
      const { provider, account, listSessions } = await linkAccount();
      const session = createSession('2027-03-02');
      await provider.sendSession(account, session);

      await provider.deleteSession(account, session.id);
      await provider.deleteSession(account, session.id);

      expect(await listSessions()).toEqual([]);
    });
  });
}
