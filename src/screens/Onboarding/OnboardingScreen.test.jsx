import { fireEvent, render, screen } from '@testing-library/react-native';
import { buildRiderState } from '../../../test/app/builders';
import { createTestServices } from '../../../test/app/createTestServices';
import { pressButton } from '../../../test/app/rideApp';
import { App } from '../../App';

async function startOnboarding() {
  const riderState = { ...buildRiderState(), planId: null, plan: null };
  render(<App services={createTestServices(riderState)} />);
  fireEvent.changeText(
    await screen.findByLabelText('Name', {}, { timeout: 20_000 }),
    'Spring Fondo',
  );
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

test('a cancelled sign-out keeps what the rider typed', async () => {
  await startOnboarding();

  await pressButton('Sign out');
  await pressButton('Cancel');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Spring Fondo');
});

test('a confirmed sign-out leads to sign-in', async () => {
  await startOnboarding();

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(await screen.findByText('Send me a code')).toBeOnTheScreen();
});
