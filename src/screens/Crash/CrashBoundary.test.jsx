import { screen } from '@testing-library/react-native';
import { pressButton, startRideInApp } from '../../../test/app/rideApp';
import { readJournal } from '../../recording/journal';
import { listRideIds } from '../../recording/rideFiles';
import * as metricTiles from '../Ride/MetricTiles';

jest.mock('../Ride/MetricTiles', () => {
  const { useRideValue } = require('../Ride/RideContext');
  const CRASH_AT_S = 25;
  return {
    CRASH_AT_S,
    MetricTiles() {
      if (useRideValue(({ durationS }) => durationS >= CRASH_AT_S)) throw new Error('Test crash.');
      return null;
    },
  };
});

async function rideUntilCrash() {
  const { riderState, services, advanceSeconds } = await startRideInApp();
  await advanceSeconds(metricTiles.CRASH_AT_S);
  return { fileStorage: services.fileStorage, riderId: riderState.user.id };
}

beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.clearAllTimers());

test('a crash during a ride leaves every second in the journal', async () => {
  const files = await rideUntilCrash();

  const [rideId] = await listRideIds(files, 'journals');

  const { events } = await readJournal(files, rideId);
  expect(events.filter(([type]) => type === 'sample')).toHaveLength(metricTiles.CRASH_AT_S);
});

test('after a crash, Today offers to resume the ride', async () => {
  await rideUntilCrash();

  await pressButton('Back to Today');

  expect(await screen.findByRole('button', { name: /Resume/ })).toBeOnTheScreen();
});

test('recovering from a crash does not read the launch link again', async () => {
  const { services, advanceSeconds } = await startRideInApp();
  const getInitialUrl = jest.spyOn(services.links, 'getInitialUrl');
  await advanceSeconds(metricTiles.CRASH_AT_S);

  await pressButton('Back to Today');

  await screen.findByRole('button', { name: /Resume/ });
  expect(getInitialUrl).not.toHaveBeenCalled();
});
