import { groupRepeats } from './groupRepeats';

const WARMUP = { role: 'warmup', durationS: 600, targetPctFtp: 55, cadence: null };
const WORK = { role: 'work', durationS: 720, targetPctFtp: 98, cadence: null };
const OVER = { role: 'work', durationS: 60, targetPctFtp: 108, cadence: null };
const REST = { role: 'rest', durationS: 300, targetPctFtp: 50, cadence: null };

test('intervals that do not repeat stay single', () => {
  expect(groupRepeats([WARMUP, WORK]).map((group) => group.repeatCount)).toEqual([1, 1]);
});

test('work with recoveries between folds into one set', () => {
  expect(groupRepeats([WARMUP, WORK, REST, WORK, REST, WORK])[1]).toEqual({
    repeatCount: 3,
    intervals: [WORK, REST],
    lacksLastRest: true,
  });
});

test('a set that ends on its recovery keeps it', () => {
  expect(groupRepeats([WORK, REST, WORK, REST])).toEqual([
    { repeatCount: 2, intervals: [WORK, REST], lacksLastRest: false },
  ]);
});

test('the pattern that covers the most intervals wins', () => {
  const block = [WORK, OVER, WORK, OVER];
  expect(groupRepeats([...block, REST, ...block])).toEqual([
    { repeatCount: 2, intervals: [...block, REST], lacksLastRest: true },
  ]);
});
