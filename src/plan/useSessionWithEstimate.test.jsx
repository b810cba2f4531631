import { addDays, applyGoalEstimate, attachCourse } from '@peakward/training';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { HILLY_COURSE } from '../../packages/training/testing/coach';
import { buildCourse } from '../../packages/training/testing/courses';
import { buildRunner } from '../../packages/training/testing/riders';
import { missUntil, startSeason } from '../../packages/training/testing/season';
import { findSessionByRole } from '../../packages/training/testing/sessions';
import { buildRiderState, SETTINGS } from '../../test/app/builders';
import { createTestServices, readLastRequestBody } from '../../test/app/createTestServices';
import { pressButton } from '../../test/app/rideApp';
import { courseApi } from '../api/courseApi';
import { App } from '../App';
import { createDeviceManager } from '../bluetooth/deviceManager';
import { formatClock, formatLoad } from '../format';
import { createStore } from '../store';
import { prepareRide } from '../store/rideActions';

const PROFILE = { ftpW: 290, weightKg: 75, thresholdPaceSPerKm: 270 };
const COURSE_ID = 'course-1';
const RUNNER = buildRunner();
const RUN_COURSE = buildCourse([5000, 8], [5000, -8], [RUNNER.goalEvent.distanceM - 10_000, 0]);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(100));

// It is the goal's day, and PROFILE is newer than the plan.
function setUpRaceDay(settings, courseFields) {
  const course = { ...courseFields, id: COURSE_ID };
  const today = settings.goalEvent.date;
  const season = startSeason(attachCourse(settings, course), { today: addDays(today, -7) });
  const { plan } = missUntil(season, today);
  const services = createTestServices(
    { ...buildRiderState(PROFILE), plan },
    { [`/v1/courses/${COURSE_ID}`]: course },
  );
  services.clock.now = () => new Date(`${today}T18:00`).getTime();
  const input = { goalEvent: plan.settings.goalEvent, profile: PROFILE, course };
  return { services, expected: applyGoalEstimate(findSessionByRole(plan, 'goalEvent'), input) };
}

async function renderRaceDay(settings, course) {
  const { services, expected } = setUpRaceDay(settings, course);
  render(<App services={services} />);
  await advanceTime();
  await advanceTime();
  return { services, expected };
}

test("Today gives a runner the time of the goal's hilly course", async () => {
  const { expected } = await renderRaceDay(RUNNER, RUN_COURSE);

  expect(screen.getByText(formatClock(expected.durationS))).toBeOnTheScreen();
});

test("a runner's race is recorded with the time and target of its course", async () => {
  const { services, expected } = setUpRaceDay(RUNNER, RUN_COURSE);
  const store = createStore(services);
  await advanceTime();
  store.dispatch(courseApi.endpoints.getCourse.initiate({ courseId: COURSE_ID }));
  await advanceTime();

  const devices = createDeviceManager({
    transport: services.bluetooth,
    clock: services.clock,
    pairedDevices: {},
  });
  const ride = await store.dispatch(
    prepareRide({ sessionId: expected.id, outdoor: { sport: 'run', hasGps: false } }, devices),
  );

  expect(ride.setup.intervals).toEqual(expected.intervals);
});

test("Plan's goal row has the time and load of the present FTP", async () => {
  const { expected } = await renderRaceDay(SETTINGS, HILLY_COURSE);

  fireEvent.press(screen.getByRole('tab', { name: 'Plan' }));

  const load = formatLoad({ durationS: expected.durationS, tss: expected.plannedTss });
  expect(await screen.findByText(load)).toBeOnTheScreen();
});

test('"Mark as done" starts from the time of the present FTP', async () => {
  const { services, expected } = await renderRaceDay(SETTINGS, HILLY_COURSE);

  await pressButton('Mark as done');
  await pressButton('Save ride');

  const { activity } = await readLastRequestBody(services.http, '/activities');
  expect(activity.durationS).toBe(expected.durationS);
});
