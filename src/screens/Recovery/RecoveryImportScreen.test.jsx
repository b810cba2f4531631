import { render, screen } from '@testing-library/react-native';
import { buildRiderState } from '../../../test/app/builders';
import { createTestServices } from '../../../test/app/createTestServices';
import { pressButton } from '../../../test/app/rideApp';
import { App } from '../../App';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

test('a file picker that fails to open is reported', async () => {
  const services = createTestServices(
    { ...buildRiderState(), recoveryConsentId: 'consent-1' },
    {
      '/v1/recovery/days': { days: [], measures: [], responses: [] },
    },
  );
  services.healthStore = { id: 'appleHealth' };
  services.filePicker = { pickFiles: () => Promise.reject(new Error('No document provider.')) };
  render(<App services={services} />);
  await pressButton('Recovery');
  await pressButton('Import a file');

  await pressButton('Choose a file');

  expect(screen.getByText('The file picker couldn’t open. Try again.')).toBeOnTheScreen();
});
