import { fireEvent, render, screen } from '@testing-library/react-native';
import { buildRiderState } from '../../../test/app/builders';
import { createTestServices } from '../../../test/app/createTestServices';
import { App } from '../../App';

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
  const riderState = buildRiderState();
  const settings = { ...riderState.plan.settings, sport: 'run' };

  await launchApp({ ...riderState, plan: { ...riderState.plan, settings } });

  expect(screen.queryByRole('tab', { name: 'Races' })).toBeNull();
});
