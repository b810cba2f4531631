import { randomUUID } from 'node:crypto';
import { CredentialsRejectedError } from '../../src/providers/errors.js';
import { getLocalDate } from '../../src/time.js';
import { FAKE_PLATFORMS, listFakeRaceResults, listFakeRides } from './fakeData.js';
import { listFakeEvents } from './fakeEvents.js';
import { listFakeRecoveryDays } from './fakeRecoveryDays.js';

/** @import { Provider, ProviderSession } from '../../src/providers/types.js' */
/** @import { Clock } from '../../src/types.js' */

/**
 * @typedef {Provider & {
 *   mode: 'working' | 'failing' | 'expired',
 *   issueCode: () => string,
 *   listSessions: () => ProviderSession[]
 * }} FakeProvider `issueCode` is the rider's consent, and `listSessions` what devices would show.
 */

const PAGE_SIZE = 2;

function createFakeProvider(providerId, { clock, baseUrl }) {
  const codes = new Set();
  // Any other token is accepted, so that connections outlive a restart of the dev server.
  const revokedTokens = new Set();
  const sessionById = new Map();

  function assertReachable() {
    if (provider.mode === 'failing') throw new Error(`${provider.name} answered 503.`);
  }

  function authenticateAccount({ credentials }) {
    assertReachable();
    if (provider.mode === 'expired' || revokedTokens.has(credentials.accessToken)) {
      throw new CredentialsRejectedError(`${provider.name} answered 401.`);
    }
    return credentials;
  }

  const provider = {
    name: FAKE_PLATFORMS[providerId].name,
    canSendSessions: FAKE_PLATFORMS[providerId].canSendSessions,
    mode: 'working',

    issueCode() {
      const code = randomUUID();
      codes.add(code);
      return code;
    },

    listSessions: () => [...sessionById.values()],

    getAuthorizationUrl({ state, returnUrl }) {
      return `${baseUrl}/dev/providers/${providerId}/consent?${new URLSearchParams({ state, returnUrl })}`;
    },

    async link({ code }) {
      assertReachable();
      if (!codes.delete(code)) throw new Error('The code is unknown or already used.');
      provider.mode = 'working';
      return { accessToken: randomUUID(), linkedOn: getLocalDate(clock.now(), 'UTC') };
    },

    async unlink(account) {
      revokedTokens.add(authenticateAccount(account).accessToken);
    },

    async listActivities(account, { since, cursor }) {
      const rides = listFakeRides(providerId, authenticateAccount(account).linkedOn).filter(
        ({ start }) => since === null || new Date(start) >= since,
      );
      const endIndex = Number(cursor) + PAGE_SIZE;
      return {
        activities: rides.slice(Number(cursor), endIndex),
        nextCursor: endIndex < rides.length ? String(endIndex) : null,
      };
    },

    async listRecoveryDays(account, range) {
      authenticateAccount(account);
      return listFakeRecoveryDays(providerId, range);
    },

    async sendSession(account, session) {
      authenticateAccount(account);
      sessionById.set(session.id, session);
    },

    async deleteSession(account, sessionId) {
      authenticateAccount(account);
      sessionById.delete(sessionId);
    },

    async listEvents(account, period) {
      authenticateAccount(account);
      return FAKE_PLATFORMS[providerId].hasCalendar ? listFakeEvents(period) : [];
    },

    async listRaceResults(account, { since }) {
      return listFakeRaceResults(providerId, authenticateAccount(account).linkedOn).filter(
        ({ start }) => since === null || new Date(start) >= since,
      );
    },
  };
  return provider;
}

/**
 * @param {{ clock: Clock, baseUrl: string }} options `baseUrl` serves the consent pages.
 * @returns {Record<string, FakeProvider>} One for each provider id.
 */
export function createFakeProviders(options) {
  return Object.fromEntries(
    Object.keys(FAKE_PLATFORMS).map((id) => [id, createFakeProvider(id, options)]),
  );
}
