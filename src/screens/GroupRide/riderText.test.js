import { describeSituation, formatGap, getInitial } from './riderText';

test.each([
  [0.4, 'Level'],
  [4, '4 s ahead'],
  [-59.6, '1:00 behind'],
])('a gap of %d s reads "%s"', (gapS, expected) => {
  expect(formatGap(gapS)).toBe(expected);
});

test.each([
  [[], 'Alone on the road'],
  [[5, -60], 'All together'],
  [[5, -61], 'In a group of 2'],
  [[90, -90], 'Chasing'],
  [[-90], 'Out in front'],
])('with others at %j s the rider is told "%s"', (gapsS, expected) => {
  const others = gapsS.map((gapS) => ({ gapS, tick: {} }));

  expect(describeSituation([{ isSelf: true, gapS: 0, tick: {} }, ...others])).toBe(expected);
});

test('the initial of a name that starts with an emoji is whole', () => {
  expect(getInitial('🚴 Anna')).toBe('🚴');
});
