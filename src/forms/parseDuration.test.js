import { parseDuration, splitDuration } from './parseDuration';

test.each([
  ['1', '45', '07', 6307],
  ['', '105', '', 6300],
  ['1', '60', '', NaN],
  ['', '20', '60', NaN],
  ['', '2.5', '', NaN],
  ['', '-5', '', NaN],
])('"%s" h "%s" min "%s" s is %d s', (hours, minutes, seconds, expectedS) => {
  expect(parseDuration({ hours, minutes, seconds })).toBe(expectedS);
});

test('a duration splits into its parts, with a blank for 0', () => {
  expect(splitDuration(3607)).toEqual({ hours: '1', minutes: '', seconds: '7' });
});
