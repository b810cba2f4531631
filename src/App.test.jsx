import { fireEvent, render, screen } from '@testing-library/react-native';
import { buildRiderState } from '../test/app/builders';
import { createTestServices } from '../test/app/createTestServices';
import { App } from './App';

// These run the screens on React Native's own components, which the Chromium tests do not.

const pressButton = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name }, { timeout: 20_000 }));

function renderApp(riderState) {
  const services = createTestServices(riderState);
  render(<App services={services} />);
  return services;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

test('the launch screen hides once a screen is ready', async () => {
  const { launchScreen } = renderApp(buildRiderState());

  await screen.findByText('Spring Fondo');
  expect(launchScreen.hide).toHaveBeenCalled();
});

test('a rider without a plan starts at onboarding', async () => {
  renderApp({ ...buildRiderState(), planId: null, plan: null });

  expect(await screen.findByText('One event. Every week counts back from it.')).toBeOnTheScreen();
});

test('a rider without an FTP sees no watts', async () => {
  renderApp(buildRiderState({ ftpW: null }));

  await screen.findByText('Spring Fondo');
  expect(screen.queryByText(/\d W\b/)).toBeNull();
});

test('the Plan tab lists the current week', async () => {
  renderApp(buildRiderState());
  fireEvent.press(await screen.findByRole('tab', { name: 'Plan' }));

  expect(await screen.findByText('1–7 Mar')).toBeOnTheScreen();
});

test('a free rider who skips a session meets the paywall', async () => {
  renderApp(buildRiderState({ subscription: 'none', isTrialAvailable: true }));
  await pressButton('Skip / Ill');
  await pressButton(/Skip this session/);

  expect(await screen.findByText('Start my 14-day free trial')).toBeOnTheScreen();
});
