import { addDays, analyzeCourse, attachCourse, predictRaceS } from '@peakward/training';
import { act, render, screen } from '@testing-library/react-native';
import { HILLY_COURSE } from '../../../packages/training/testing/coach';
import { buildRunner } from '../../../packages/training/testing/riders';
import {
  buildPlannedRide,
  rideUntil,
  saveActivity,
  startSeason,
} from '../../../packages/training/testing/season';
import { findSessionOn } from '../../../packages/training/testing/sessions';
import { addTimeOff, changeSettings } from '../../../packages/training/testing/triggers';
import { buildRiderState, SETTINGS, TODAY } from '../../../test/app/builders';
import { createTestServices, readLastRequestBody } from '../../../test/app/createTestServices';
import { pressButton } from '../../../test/app/rideApp';
import { App } from '../../App';
import { formatDistance, formatDuration, formatHours } from '../../format';

const GOAL_DATE = SETTINGS.goalEvent.date;
const COURSE = { ...HILLY_COURSE, id: 'course-1' };

const startPlan = (settings = SETTINGS) => startSeason(settings, { today: TODAY });

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

async function renderToday({ plan, context }, user) {
  const activities = context.activities.map((ride) => ({ ...ride, start: `${ride.date}T09:00Z` }));
  const services = createTestServices(
    { ...buildRiderState(user), plan, activities },
    { [`/v1/courses/${COURSE.id}`]: COURSE },
  );
  services.clock.now = () => new Date(`${context.today}T18:00`).getTime();
  render(<App services={services} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  await screen.findByText('Other ways to train');
  return services;
}

describe('race day', () => {
  test("leads to the goal's course", async () => {
    await renderToday(rideUntil(startPlan(attachCourse(SETTINGS, COURSE)), GOAL_DATE));

    expect(screen.getByRole('button', { name: /Climbs and pacing/ })).toBeOnTheScreen();
  });

  test("gives the course's time and power for an FTP that is newer than the plan", async () => {
    const user = { ftpW: 290, weightKg: 75 };
    const { finish } = analyzeCourse(COURSE, { ...user, goalType: 'road' });

    await renderToday(rideUntil(startPlan(attachCourse(SETTINGS, COURSE)), GOAL_DATE), user);

    expect(await screen.findByText(formatHours(finish.estimateS))).toBeOnTheScreen();
    expect(screen.getByText(`Aim to average about ${finish.powerW} W`)).toBeOnTheScreen();
  });

  test('asks for the real time when it is marked as done', async () => {
    await renderToday(rideUntil(startPlan(), GOAL_DATE));

    await pressButton('Mark as done');

    expect(screen.getByText(/The time below is the plan’s estimate/)).toBeOnTheScreen();
  });

  test("saves its ride under the goal's name", async () => {
    const { http } = await renderToday(rideUntil(startPlan(), GOAL_DATE));

    await pressButton('Mark as done');
    await pressButton('Save ride');

    const { activity } = await readLastRequestBody(http, '/activities');
    expect(activity.name).toBe('Spring Fondo');
  });
});

test('the reason for a rebuild is on the session, and not on Today', async () => {
  await renderToday(changeSettings(startPlan(), { ...SETTINGS, hoursPerWeek: 5 }));
  expect(screen.queryByText(/^Rebuilt for/)).not.toBeOnTheScreen();

  await pressButton(/key session/);

  expect(screen.getByText(/^Rebuilt for/)).toBeOnTheScreen();
});

test("a runner's race is one step of its distance, in the time that the present pace gives", async () => {
  const settings = buildRunner();
  const { date, distanceM } = settings.goalEvent;
  const thresholdPaceSPerKm = settings.thresholdPaceSPerKm - 30;
  await renderToday(rideUntil(startPlan(settings), addDays(date, -3)), { thresholdPaceSPerKm });

  await pressButton(/race-day form/);
  await pressButton(/Race day/);

  const duration = formatDuration(predictRaceS(distanceM, thresholdPaceSPerKm));
  expect(screen.getByText(`${duration} run`)).toBeOnTheScreen();
  expect(screen.getByText(formatDistance(distanceM, 'metric', 'run'))).toBeOnTheScreen();
});

test('the move sheet labels a day of time off', async () => {
  await renderToday(addTimeOff(startPlan(), '2027-03-03', 1));

  await pressButton('Adjust');
  await pressButton(/Move to another day/);

  // The day's subtitle and its badge.
  expect(screen.getAllByText('Time off')).toHaveLength(2);
});

describe('the taper', () => {
  test('shows what was ridden for a done session', async () => {
    const step = rideUntil(startPlan(), '2027-05-18');
    const session = findSessionOn(step.plan, '2027-05-18');
    await renderToday(saveActivity(step, buildPlannedRide(session, { durationS: 3000, tss: 57 })));

    await pressButton(/race-day form/);

    expect(screen.getByText('Done · 50 min · 57 TSS')).toBeOnTheScreen();
  });

  test('tells time off from rest days', async () => {
    await renderToday(addTimeOff(startPlan(), '2027-05-19', 2));

    await pressButton(/race-day form/);

    expect(screen.getAllByText('Time off')).toHaveLength(2);
  });
});
