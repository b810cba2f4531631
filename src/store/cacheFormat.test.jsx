import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../test/app/createTestServices';
import storedSlices from '../../test/fixtures/cacheFormat1.json';
import { App } from '../App';

// The fixture is what release 0.1.0 stored. Never regenerate it; add one for each new format.

async function launchFromCache({ isOnline }) {
  const services = createTestServices(storedSlices.rider);
  const entries = Object.entries(storedSlices).map(([key, slice]) => [key, JSON.stringify(slice)]);
  await services.keyValueStorage.setItem(
    'persist:peakward',
    JSON.stringify(Object.fromEntries(entries)),
  );
  services.network.subscribe = (onChange) => {
    onChange(isOnline);
    return () => {};
  };
  render(<App services={services} />);
  return services;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

test('a cache of format 1 shows its plan offline', async () => {
  await launchFromCache({ isOnline: false });

  fireEvent.press(await screen.findByRole('tab', { name: 'Plan' }, { timeout: 20_000 }));

  expect(await screen.findByText(/^Skipped/)).toBeOnTheScreen();
});

test('an outbox of format 1 is sent', async () => {
  const { http } = await launchFromCache({ isOnline: true });

  await waitFor(() =>
    expect(http.fetch.mock.calls.map(([{ url }]) => url)).toContain(
      'http://api.test/v1/plans/plan-0001/triggers',
    ),
  );
});
