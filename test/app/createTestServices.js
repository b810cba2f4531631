import { createSimulatedRadio } from '../../dev/fakes/bluetooth/radio';
import { createMemoryFileStorage } from '../../dev/fakes/fileStorage';
import { billing, push } from '../../src/platform/adapters/unconfiguredVendors';
import { CREDENTIALS_KEY } from '../../src/store/credentialsKey';
import { TODAY } from './builders';

function createMemoryStorage(initialEntries = []) {
  const entries = new Map(initialEntries);
  return {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
  };
}

/**
 * @param {number} status
 * @param {string} code
 * @returns {Response} The server's error envelope.
 */
export function buildErrorResponse(status, code) {
  return Response.json({ error: { code, facts: {} } }, { status });
}

/**
 * Services for a signed-in phone. `http.fetch` is a mock that answers with `riderState`.
 *
 * @param {import('../../src/api').Schemas['RiderState']} riderState
 * @param {Record<string, object>} [bodyByPath] Other answers, by the path of the request.
 * @returns {import('../../src/platform/services').Services}
 */
export function createTestServices(riderState, bodyByPath) {
  const credentials = JSON.stringify({ token: 'token-1', userId: riderState.user.id });
  const ignoreSubscription = () => () => {};
  const bodies = { '/v1/coach/messages': { messages: [] }, ...bodyByPath };
  const answerRequest = async ({ url }) =>
    Response.json(bodies[new URL(url).pathname] ?? riderState);
  return {
    http: { baseUrl: 'http://api.test', fetch: jest.fn(answerRequest) },
    clock: { now: () => new Date(`${TODAY}T18:00`).getTime(), subscribe: ignoreSubscription },
    network: { subscribe: ignoreSubscription },
    links: { getInitialUrl: async () => null, subscribe: ignoreSubscription },
    locale: { getTimeZone: () => riderState.user.timeZone, getUnits: () => 'metric' },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn(), playWarning: jest.fn() },
    launchScreen: { hide: jest.fn() },
    keyValueStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage([[CREDENTIALS_KEY, credentials]]),
    appearance: { setScheme: jest.fn() },
    billing: { ...billing },
    push: { ...push },
    passkeys: { isSupported: () => true },
    notifications: { replaceReminders: jest.fn(), onReminderOpen: ignoreSubscription },
    share: { shareText: jest.fn(), deleteSharedFiles: jest.fn() },
    DatePicker: () => null,
    bluetooth: createSimulatedRadio({ now: Date.now }).transport,
    fileStorage: createMemoryFileStorage(),
    audio: { prepare: jest.fn(), playCue: jest.fn(), release: jest.fn() },
    foregroundService: { start: jest.fn(), stop: jest.fn() },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    orientation: { allowRotation: jest.fn(), lockPortrait: jest.fn() },
  };
}

/**
 * @param {{ fetch: jest.Mock }} http Of `createTestServices`.
 * @param {string} urlSuffix
 * @returns {Promise<object>} The JSON body of the last request whose URL ends with `urlSuffix`.
 */
export function readLastRequestBody(http, urlSuffix) {
  const [request] = http.fetch.mock.calls.findLast(([{ url }]) => url.endsWith(urlSuffix));
  return request.clone().json();
}
