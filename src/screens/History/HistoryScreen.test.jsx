import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { buildRiderState } from '../../../test/app/builders';
import { buildErrorResponse, createTestServices } from '../../../test/app/createTestServices';
import { pressButton } from '../../../test/app/rideApp';
import { App } from '../../App';

const OLD_RIDE = {
  id: 'ride-1',
  name: 'Autumn loop',
  sport: 'cycle',
  source: 'manual',
  rideType: 'easy',
  loadMethod: 'duration',
  date: '2026-10-03',
  start: '2026-10-03T09:00:00Z',
  durationS: 3600,
  tss: 50,
};

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

const withholdAnswer = () => new Promise(() => {});
const acceptCommand = async () => Response.json(buildRiderState());
const refuseCommand = async () => buildErrorResponse(422, 'invalidRequest');
const waitForSync = () => act(() => jest.advanceTimersByTimeAsync(100));

// Once the ride is open, no query gets an answer. By default, each command stays in the outbox.
async function openOldRide(answerCommand = withholdAnswer) {
  const services = createTestServices(buildRiderState(), {
    '/v1/progress': { pastDays: [], recentCurve: [], allTimeCurve: [], strength: null },
    '/v1/ftp': { entries: [], estimate: null },
    '/v1/races': { races: [] },
    '/v1/activities': { activities: [OLD_RIDE] },
    '/v1/activities/ride-1': { activity: OLD_RIDE, bests: [] },
  });
  render(<App services={services} />);
  fireEvent.press(await screen.findByRole('tab', { name: 'Progress' }, { timeout: 20_000 }));
  await pressButton(/^Ride history/);
  await pressButton(/^Autumn loop/);
  await screen.findByRole('button', { name: 'Analyse as a race' });
  services.http.fetch.mockImplementation(({ method }) =>
    method === 'GET' ? withholdAnswer() : answerCommand(),
  );
}

async function deleteOpenRide() {
  await pressButton('Delete');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
}

test('an older ride stays in the list while its race mark is unsynced', async () => {
  await openOldRide();

  await pressButton('Analyse as a race');
  await pressButton('Back');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^Autumn loop/ })).toBeOnTheScreen();
});

test('an older ride leaves the list before its deletion has synced', async () => {
  await openOldRide();
  await deleteOpenRide();

  expect(await screen.findByText('No rides yet')).toBeOnTheScreen();
});

test('a deleted older ride stays out of the list while the list reloads', async () => {
  await openOldRide(acceptCommand);
  await deleteOpenRide();
  await waitForSync();

  expect(screen.getByText('No rides yet')).toBeOnTheScreen();
});

test('an older ride returns to the list when its deletion is refused', async () => {
  await openOldRide(refuseCommand);
  await deleteOpenRide();
  await waitForSync();

  expect(screen.getByText('Autumn loop', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a synced race mark stays while the list of races reloads', async () => {
  await openOldRide(acceptCommand);

  await pressButton('Analyse as a race');
  await waitForSync();
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^Race analysis/ })).toBeOnTheScreen();
});
