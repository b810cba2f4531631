import { toThresholdPace } from './paceValues';

const RESULT = { paceSource: 'result', resultDistanceM: 5000, resultDurationS: 1200 };

test('a result gives a threshold pace', () => expect(toThresholdPace(RESULT)).toBeCloseTo(255, 0));

test('"estimate later" discards a typed result', () => {
  expect(toThresholdPace({ ...RESULT, paceSource: 'later' })).toBeNull();
});

test('an impossible result gives no pace', () => {
  expect(toThresholdPace({ ...RESULT, resultDurationS: 300 })).toBeNull();
});
