import { replanSessions } from '@peakward/training';
import { buildRiderState, TODAY } from '../../test/app/builders';
import { buildErrorResponse, createTestServices } from '../../test/app/createTestServices';
import { signedIn } from './authSlice';
import { CREDENTIALS_KEY } from './credentialsKey';
import { connectionChanged, dateChanged } from './deviceSlice';
import {
  applyTrigger,
  createStore,
  refreshRiderState,
  saveActivity,
  selectActivities,
  selectCurrentReport,
  selectPendingCommands,
  selectPlan,
  selectSyncError,
  selectUserId,
  updateProfile,
} from '.';

const ILLNESS = { type: 'reportIllness', startDate: TODAY, dayCount: 2 };

const advanceTime = (durationMs = 100) => jest.advanceTimersByTimeAsync(durationMs);

let riderState;
let services;
let store;

async function launchApp() {
  store = createStore(services);
  await advanceTime();
  services.http.fetch.mockClear();
}

const selectFromStore = (selector) => selector(store.getState());
const readSentBodies = () =>
  Promise.all(
    services.http.fetch.mock.calls
      .filter(([request]) => request.body)
      .map(([request]) => request.clone().json()),
  );

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  riderState = buildRiderState();
  services = createTestServices(riderState);
  await launchApp();
});

afterEach(() => jest.clearAllTimers());

test('a replan shows at once while offline', () => {
  store.dispatch(connectionChanged(false));
  store.dispatch(applyTrigger(ILLNESS));

  expect(selectFromStore(selectPlan).illnesses).toHaveLength(1);
  expect(selectFromStore(selectCurrentReport).cause).toEqual(ILLNESS);
});

test.each([
  ['2027-03-01', 250],
  [TODAY, 280],
])('after a new FTP today, a ride on %s gets an FTP of %i W', async (date, expectedFtpW) => {
  riderState.ftpEntries = [{ date: '2027-01-01', ftpW: 250 }];
  await launchApp();
  store.dispatch(connectionChanged(false));
  store.dispatch(updateProfile({ ftpW: 280 }));

  const ride = { id: 'ride-1', source: 'manual', sport: 'cycle', durationS: 3600, normPowerW: 200 };
  store.dispatch(saveActivity({ ...ride, start: `${date}T12:00:00Z` }));

  expect(selectFromStore(selectActivities)).toMatchObject([{ ftpW: expectedFtpW }]);
});

test('a refused trigger queues no command', () => {
  store.dispatch(applyTrigger({ type: 'skipSession', sessionId: 'unknown' }));

  expect(selectFromStore(selectCurrentReport).refusal.code).toBe('unknownSession');
  expect(selectFromStore(selectPendingCommands)).toEqual([]);
});

test('queued commands are sent in order with the date they were raised on', async () => {
  store.dispatch(connectionChanged(false));
  store.dispatch(updateProfile({ ftpW: 260 }));
  store.dispatch(applyTrigger(ILLNESS));
  store.dispatch(connectionChanged(true));
  await advanceTime();

  expect(await readSentBodies()).toMatchObject([
    { raisedOn: TODAY, profile: { ftpW: 260 } },
    { raisedOn: TODAY, trigger: ILLNESS },
  ]);
});

test('a refused command is reported and does not block the next', async () => {
  services.http.fetch.mockResolvedValueOnce(buildErrorResponse(409, 'planReplaced'));
  store.dispatch(updateProfile({ ftpW: 260 }));
  store.dispatch(updateProfile({ ftpW: 270 }));
  await advanceTime();

  expect(selectFromStore(selectCurrentReport).refusal.code).toBe('planReplaced');
  expect(selectFromStore(selectPendingCommands)).toEqual([]);
});

test('a server fault keeps the command and retries it under the same id', async () => {
  services.http.fetch.mockImplementation(async () => buildErrorResponse(500, 'internalError'));
  store.dispatch(applyTrigger(ILLNESS));
  await advanceTime(60_000);

  const bodies = await readSentBodies();
  expect(bodies.length).toBeGreaterThan(3);
  expect(new Set(bodies.map((body) => body.commandId))).toEqual(
    new Set([selectFromStore(selectPendingCommands)[0].commandId]),
  );
});

test('a command that only ever faults is reported and stops blocking the outbox', async () => {
  services.http.fetch.mockImplementation(async ({ url }) =>
    url.endsWith('/triggers')
      ? buildErrorResponse(500, 'internalError')
      : Response.json(riderState),
  );
  store.dispatch(applyTrigger(ILLNESS));
  await advanceTime(600_000);

  expect(selectFromStore(selectPendingCommands)).toEqual([]);
  expect(store.getState().feedback.reports.map((report) => report.refusal?.code)).toContain(
    'internalError',
  );
});

test('an outage of the whole server never drops a command', async () => {
  services.http.fetch.mockImplementation(async () => buildErrorResponse(500, 'internalError'));
  store.dispatch(applyTrigger(ILLNESS));
  await advanceTime(3_600_000);

  expect(selectFromStore(selectPendingCommands)).toHaveLength(1);
});

test('one fault at the end of a long outage does not drop a command', async () => {
  const answerWithFault = async () => buildErrorResponse(500, 'internalError');
  services.http.fetch.mockImplementation(answerWithFault);
  store.dispatch(applyTrigger(ILLNESS));
  await advanceTime(3_600_000);

  services.http.fetch.mockImplementation(async ({ url }) =>
    url.endsWith('/triggers') ? answerWithFault() : Response.json(riderState),
  );
  store.dispatch(refreshRiderState());
  await advanceTime(30_000);

  expect(selectFromStore(selectPendingCommands)).toHaveLength(1);
});

test("a captive portal's 403 is not taken for a refusal", async () => {
  services.http.fetch.mockImplementation(
    async () => new Response('<html>Log in</html>', { status: 403 }),
  );
  store.dispatch(applyTrigger(ILLNESS));
  await advanceTime(10_000);

  expect(selectFromStore(selectPendingCommands)).toHaveLength(1);
});

test('a request is aborted after 15 seconds', async () => {
  services.http.fetch.mockImplementation(
    ({ signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(signal.reason)),
      ),
  );
  store.dispatch(refreshRiderState());
  await advanceTime(14_900);
  const [[{ signal }]] = services.http.fetch.mock.calls;
  expect(signal.aborted).toBe(false);

  await advanceTime(200);

  expect(signal.aborted).toBe(true);
});

test('a local change made during a fetch is not hidden by its answer', async () => {
  services.http.fetch
    .mockImplementationOnce(async () => {
      store.dispatch(applyTrigger(ILLNESS));
      return Response.json(riderState);
    })
    .mockRejectedValue(new TypeError('Network request failed'));
  store.dispatch(refreshRiderState());
  await advanceTime(4500);

  expect(selectFromStore(selectSyncError).code).toBe('offline');
  expect(selectFromStore(selectPlan).illnesses).toHaveLength(1);
});

test('a plan changed on another phone is adopted, and the difference is shown', async () => {
  const { plan, changes } = replanSessions(riderState.plan, ILLNESS, {
    today: TODAY,
    activities: [],
  });
  riderState.plan = plan;
  store.dispatch(refreshRiderState());
  await advanceTime();

  expect(selectFromStore(selectPlan)).toEqual(plan);
  expect(selectFromStore(selectCurrentReport)).toMatchObject({ cause: { type: 'sync' }, changes });
});

test('a new day finds the missed session while offline', async () => {
  store.dispatch(connectionChanged(false));
  store.dispatch(dateChanged('2027-03-03'));
  await advanceTime();

  expect(selectFromStore(selectPlan).sessions[0].status).toBe('missed');
});

test('the plan and the outbox survive a restart', async () => {
  services.http.fetch.mockRejectedValue(new TypeError('Network request failed'));
  store.dispatch(applyTrigger(ILLNESS));
  const plan = selectFromStore(selectPlan);
  await advanceTime();

  await launchApp();

  expect(selectFromStore(selectPlan)).toEqual(plan);
  expect(selectFromStore(selectPendingCommands)).toHaveLength(1);
});

describe('after a refused token', () => {
  beforeEach(async () => {
    services.http.fetch.mockResolvedValueOnce(buildErrorResponse(401, 'unauthorized'));
    store.dispatch(applyTrigger(ILLNESS));
    await advanceTime();
    services.http.fetch.mockClear();
  });

  test('the session ends and the token is deleted', async () => {
    expect(selectFromStore(selectUserId)).toBeNull();
    expect(await services.secureStorage.getItem(CREDENTIALS_KEY)).toBeNull();
  });

  test('the same rider signing in sends the waiting command', async () => {
    store.dispatch(signedIn({ token: 'token-2', userId: riderState.user.id }));
    await advanceTime();

    expect(await readSentBodies()).toMatchObject([{ trigger: ILLNESS }]);
  });

  test('another rider signing in gets neither the cache nor the command', async () => {
    services.http.fetch.mockRejectedValue(new TypeError('Network request failed'));
    store.dispatch(signedIn({ token: 'token-2', userId: 'rider-2' }));
    await advanceTime();

    expect(selectFromStore(selectPlan)).toBeNull();
    expect(await readSentBodies()).toEqual([]);
  });
});
