import { layOutIntervals } from './layOutIntervals';

const SIZE = { width: 100, height: 120, gap: 0 };
const INTERVALS = [
  { durationS: 900, targetPctFtp: 60 },
  { durationS: 300, targetPctFtp: 120 },
];

test('bar widths are proportional to duration', () => {
  const { bars } = layOutIntervals(INTERVALS, SIZE);
  expect(bars.map(({ x, width }) => [x, width])).toEqual([
    [0, 75],
    [75, 25],
  ]);
});

test('the hardest interval fills the height', () => {
  expect(layOutIntervals(INTERVALS, SIZE).bars.map((bar) => bar.height)).toEqual([60, 120]);
});

test('the FTP line stays inside the chart of an easy ride', () => {
  expect(layOutIntervals(INTERVALS.slice(0, 1), SIZE).ftpY).toBeGreaterThan(0);
});
