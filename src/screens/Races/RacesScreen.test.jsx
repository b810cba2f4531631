import { replanSessions } from '@peakward/training';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { buildRiderState, buildRunningPlan, TODAY } from '../../../test/app/builders';
import { createTestServices } from '../../../test/app/createTestServices';
import { App } from '../../App';
import { typography } from '../../theme';

const LAUNCH_OPTIONS = { timeout: 20_000 };

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

async function launchApp(riderState) {
  render(<App services={createTestServices(riderState)} />);
  await screen.findByRole('tab', { name: 'Plan' }, LAUNCH_OPTIONS);
}

test('a free rider sees what racing gives, and no way to add a race', async () => {
  await launchApp(buildRiderState({ subscription: 'none', isTrialAvailable: true }));

  fireEvent.press(screen.getByRole('tab', { name: 'Races' }));

  expect(await screen.findByText('Race without wrecking your plan')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a race by hand' })).toBeNull();
});

test('a runner has no Races tab', async () => {
  const plan = buildRunningPlan();

  await launchApp({ ...buildRiderState(), plan });

  expect(screen.queryByRole('tab', { name: 'Races' })).toBeNull();
});

test('the long name of today’s race is set in smaller type', async () => {
  const name = 'North Downs Wheelers Tuesday night winter league';
  const entry = { name, start: `${TODAY}T19:00:00Z`, type: 'race', profile: 'punchy' };
  const race = { id: 'league', date: TODAY, durationS: 2700, entry };
  const riderState = buildRiderState();
  const context = { today: TODAY, activities: [] };
  const { plan } = replanSessions(riderState.plan, { type: 'addRace', race }, context);

  await launchApp({ ...riderState, plan });

  expect(screen.getByText(name)).toHaveStyle({ fontSize: typography.heading.fontSize });
});
