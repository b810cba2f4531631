import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { buildRiderState } from '../../../test/app/builders';
import { createTestServices } from '../../../test/app/createTestServices';
import { pressButton } from '../../../test/app/rideApp';
import { App } from '../../App';
import { CREDENTIALS_KEY } from '../../store/credentialsKey';

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

test('a new code can be requested after 30 s, and not before', async () => {
  const services = createTestServices(buildRiderState(), {
    '/v1/auth/codes': { resendAfterS: 30 },
  });
  services.clock.now = () => Date.now();
  await services.secureStorage.removeItem(CREDENTIALS_KEY);
  render(<App services={services} />);
  await advanceTime(0);
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), 'rider@example.com');
  await pressButton('Send me a code');
  await screen.findByText('New code in 30 s');

  await advanceTime(29_000);
  expect(screen.getByRole('button', { name: 'New code in 1 s' })).toBeDisabled();

  await advanceTime(1000);
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});
