import { fireEvent, render, screen } from '@testing-library/react-native';
import { buildRiderState } from '../../../test/app/builders';
import { createTestServices } from '../../../test/app/createTestServices';
import { App } from '../../App';

async function launchWithInvalidCache() {
  const services = createTestServices(buildRiderState());
  await services.keyValueStorage.setItem('persist:peakward', '{"rider":');
  render(<App services={services} />);
  return { services, retryButton: await screen.findByRole('button', { name: 'Try again' }) };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

test('an unreadable cache hides the launch screen', async () => {
  const { services } = await launchWithInvalidCache();

  expect(services.launchScreen.hide).toHaveBeenCalled();
});

test('after a failed retry, the rider can reload from the account', async () => {
  const { retryButton } = await launchWithInvalidCache();

  fireEvent.press(retryButton);
  fireEvent.press(await screen.findByRole('button', { name: 'Reload from my account' }));

  expect(await screen.findByRole('tab', { name: 'Plan' }, { timeout: 20_000 })).toBeOnTheScreen();
});
