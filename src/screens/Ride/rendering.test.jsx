import { startRideInApp } from '../../../test/app/rideApp';

const mockRenders = [];

// Every panel shows text and none is memoized, so a panel that re-renders shows up here too.
jest.mock('../../components/Text', () => {
  const { Profiler, useId } = require('react');
  const { Text } = jest.requireActual('../../components/Text');
  return {
    Text: function ProfiledText(props) {
      const recordRender = (id) => mockRenders.push({ id, text: String(props.children) });
      return (
        <Profiler id={useId()} onRender={recordRender}>
          <Text {...props} />
        </Profiler>
      );
    },
  };
});

afterEach(() => jest.clearAllTimers());

test('in a minute of riding, a text re-renders only when it has changed', async () => {
  const { advanceSeconds } = await startRideInApp();
  const startIndex = mockRenders.length;

  await advanceSeconds(60);

  const findPreviousText = (id, index) =>
    mockRenders.slice(0, index).findLast((render) => render.id === id)?.text;
  const unchangedRenders = mockRenders.filter(
    ({ id, text }, index) => index >= startIndex && text === findPreviousText(id, index),
  );
  expect(unchangedRenders).toEqual([]);
  // Power, cadence, speed with distance, and two timers.
  expect(new Set(mockRenders.slice(startIndex).map(({ id }) => id)).size).toBe(5);
});
