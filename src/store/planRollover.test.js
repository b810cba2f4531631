import { addDays, createPlan, replanSessions, rollOverPlan } from '@peakward/training';
import { buildRiderState, TODAY } from '../../test/app/builders';
import { createTestServices } from '../../test/app/createTestServices';
import { createStore, refreshRiderState, selectCurrentReport, selectPlan } from '.';

const advanceTime = () => jest.advanceTimersByTimeAsync(100);

const buildRide = (date) => ({
  id: `ride-${date}`,
  date,
  sport: 'cycle',
  durationS: 600,
  tss: 5,
  rideType: 'easy',
});

// The goal was 40 weeks ago.
function buildGrownState() {
  const riderState = buildRiderState();
  const { settings } = riderState.plan;
  const goalEvent = { ...settings.goalEvent, date: addDays(TODAY, -280) };
  const newPlan = createPlan(
    { ...settings, goalEvent },
    { today: addDays(TODAY, -350), activities: [] },
  );
  const activities = [buildRide(addDays(TODAY, -300))];
  const context = { today: TODAY, activities };
  const { plan } = replanSessions(newPlan, { type: 'reconcileActivities' }, context);
  return { ...riderState, plan, activities };
}

let riderState;
let services;
let store;

function rollOverOnServer() {
  const { plan } = rollOverPlan(riderState.plan, {
    today: TODAY,
    activities: riderState.activities,
  });
  Object.assign(riderState, { plan, activities: [] });
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  riderState = buildGrownState();
  services = createTestServices(riderState);
  store = createStore(services);
  await advanceTime();
});

afterEach(() => jest.clearAllTimers());

test("the phone adopts the server's rollover without reporting a change", async () => {
  rollOverOnServer();

  store.dispatch(refreshRiderState());
  await advanceTime();

  expect(selectPlan(store.getState())).toEqual(riderState.plan);
  expect(selectCurrentReport(store.getState())).toBeFalsy();
});

test('a ride that arrives with a rollover is named as the cause of a change', async () => {
  rollOverOnServer();
  riderState.activities = [buildRide(TODAY)];
  riderState.plan.sessions.pop();

  store.dispatch(refreshRiderState());
  await advanceTime();

  expect(selectCurrentReport(store.getState()).cause).toEqual({ type: 'importActivities' });
});
