import { parseResultTime, toThresholdPace } from './paceValues';

const buildTime = (hours, minutes, seconds) => ({ hours, minutes, seconds });
const RESULT = { paceSource: 'result', resultDistanceM: 5000, resultTime: buildTime('', '20', '') };

test.each([
  [buildTime('1', '45', '07'), 6307],
  [buildTime('', '105', ''), 6300],
  [buildTime('1', '60', ''), NaN],
  [buildTime('', '20', '60'), NaN],
  [buildTime('', '2.5', ''), NaN],
  [buildTime('', '-5', ''), NaN],
])('the time %j is %d s', (time, expectedS) => {
  expect(parseResultTime(time)).toBe(expectedS);
});

test('a result gives a threshold pace', () => expect(toThresholdPace(RESULT)).toBe(255));

test('"estimate later" discards a typed result', () => {
  expect(toThresholdPace({ ...RESULT, paceSource: 'later' })).toBeNull();
});

test('an impossible result gives no pace', () => {
  expect(toThresholdPace({ ...RESULT, resultTime: buildTime('', '5', '') })).toBeNull();
});
