import { listUnchangedRenders, textRenders } from '../../../test/app/profiledText';
import { startRideInApp } from '../../../test/app/rideApp';

// Every panel shows text and none is memoized, so a panel that re-renders shows up here too.
jest.mock('../../components/Text', () => ({
  Text: require('../../../test/app/profiledText').ProfiledText,
}));

afterEach(() => jest.clearAllTimers());

test('in a minute of riding, a text re-renders only when it has changed', async () => {
  const { advanceSeconds } = await startRideInApp();
  const startIndex = textRenders.length;

  await advanceSeconds(60);

  expect(listUnchangedRenders(startIndex)).toEqual([]);
  // Power, cadence, speed with distance, and two timers.
  expect(new Set(textRenders.slice(startIndex).map(({ id }) => id)).size).toBe(5);
});
