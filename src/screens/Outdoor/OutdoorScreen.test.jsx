import { createPlan } from '@peakward/training';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createSimulatedGps, NOISE_BY_RECEPTION } from '../../../dev/fakes/gps/receiver';
import { buildRiderState, SETTINGS, TODAY } from '../../../test/app/builders';
import { createTestServices } from '../../../test/app/createTestServices';
import { buildIntervals } from '../../../test/app/outdoorSimulation';
import { pressButton } from '../../../test/app/rideApp';
import { App } from '../../App';

const RUNNING_SETTINGS = {
  ...SETTINGS,
  sport: 'run',
  hoursPerWeek: 4,
  longestSessionS: 4800,
  thresholdPaceSPerKm: 300,
  goalEvent: { ...SETTINGS.goalEvent, type: 'run', distanceM: 10_000 },
};
const STEPS = [
  [300, 78, 'warmup'],
  [480, 100],
];

afterEach(() => jest.clearAllTimers());

// Today's run has `STEPS`, and the setup screen is open for it.
async function openRunSetup({ access = 'granted', ...user } = {}) {
  jest.useFakeTimers({
    now: new Date(`${TODAY}T18:00`),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  const riderState = buildRiderState({ thresholdPaceSPerKm: 300, ...user });
  riderState.plan = createPlan(RUNNING_SETTINGS, { today: TODAY, activities: [] });
  riderState.plan.sessions.find(({ date }) => date === TODAY).intervals = buildIntervals(STEPS);

  const services = createTestServices(riderState);
  services.clock.now = () => Date.now();
  const gps = createSimulatedGps(services.clock);
  gps.setConditions({ access });
  services.haptics.vibrate = jest.fn();
  Object.assign(services, {
    location: gps.location,
    speech: { speak: jest.fn(), stop: jest.fn() },
    appSettings: { open: jest.fn() },
    RouteMap: () => null,
  });

  async function advanceSeconds(durationS) {
    for (let second = 0; second < durationS; second += 1) {
      await act(async () => {
        await jest.advanceTimersByTimeAsync(1000);
        gps.advanceSecond();
      });
    }
  }

  render(<App services={services} />);
  await pressButton('Start run');
  return { services, gps, advanceSeconds };
}

async function startRun(options) {
  const app = await openRunSetup(options);
  await pressButton('Start run');
  await app.advanceSeconds(5);
  return app;
}

test('a run shows its step in words', async () => {
  await startRun();
  expect(screen.getByRole('heading', { name: 'Run 5 min easy' })).toBeOnTheScreen();
  expect(screen.getByText('Next: Run 8 min at threshold')).toBeOnTheScreen();
});

test('a pace below the target says to speed up', async () => {
  const { advanceSeconds } = await startRun();
  await pressButton('Skip this step');
  await advanceSeconds(10);
  expect(screen.getByText('4:46–5:16 /km')).toBeOnTheScreen();
  expect(screen.getByText('Speed up')).toBeOnTheScreen();
});

test('a missing pace says why', async () => {
  const { gps, advanceSeconds } = await startRun();
  gps.setConditions({ noise: NOISE_BY_RECEPTION.none });
  await advanceSeconds(10);
  expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
});

test('targets follow imperial units', async () => {
  await startRun({ units: 'imperial' });
  await pressButton('Skip this step');
  expect(screen.getByText('7:40–8:28 /mi')).toBeOnTheScreen();
});

test('a runner without a threshold pace gets effort words and no target', async () => {
  await startRun({ thresholdPaceSPerKm: null });
  expect(screen.getByText('Very easy, a relaxed jog')).toBeOnTheScreen();
  expect(screen.queryByText(/Target/)).toBeNull();
});

test('a new step is spoken and vibrates twice', async () => {
  const { services } = await startRun();
  await pressButton('Skip this step');
  expect(services.speech.speak).toHaveBeenLastCalledWith(
    'Run 8 minutes at threshold. Aim for 5 minutes per kilometre.',
  );
  expect(services.haptics.vibrate).toHaveBeenLastCalledWith(2);
});

test('with spoken cues off, a cue only vibrates', async () => {
  const { services } = await openRunSetup();
  fireEvent(screen.getByRole('switch', { name: /Spoken cues/ }), 'valueChange', false);
  await pressButton('Start run');
  expect(services.speech.speak).not.toHaveBeenCalled();
  expect(services.haptics.vibrate).toHaveBeenCalled();
});

test('a run holds a foreground service of the location type', async () => {
  const { services } = await startRun();
  expect(services.foregroundService.start).toHaveBeenLastCalledWith(
    expect.objectContaining({ title: 'Recording your run' }),
    ['location'],
  );
});

test('leaving a run releases GPS and the foreground service', async () => {
  const { services, gps } = await startRun();
  await pressButton('Pause');
  await pressButton('Finish');
  await pressButton('Discard');
  expect(gps.getListenerCount()).toBe(0);
  expect(services.foregroundService.stop).toHaveBeenCalled();
});

test('a timed run is guided, and starts no service that lacks its permission', async () => {
  const { services } = await openRunSetup({ access: 'denied' });
  await pressButton('Start a timed run');
  expect(screen.getByRole('heading', { name: 'Run 5 min easy' })).toBeOnTheScreen();
  expect(services.foregroundService.start).not.toHaveBeenCalled();
});
