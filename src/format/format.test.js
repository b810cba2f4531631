import {
  formatDay,
  formatDayRange,
  formatDistance,
  formatDuration,
  formatHours,
  formatList,
  formatSigned,
  fromDisplayUnit,
} from '.';

test('a day reads as weekday, day and month', () => {
  expect(formatDay('2027-02-09')).toBe('Tue 9 Feb');
});

test('a range within one month names the month once', () => {
  expect(formatDayRange('2027-02-08', '2027-02-14')).toBe('8–14 Feb');
});

test('a range across months names both', () => {
  expect(formatDayRange('2027-03-29', '2027-04-04')).toBe('29 Mar – 4 Apr');
});

test.each([
  [30, '30 s'],
  [90, '90 s'],
  [2700, '45 min'],
  [3590, '1:00 h'],
  [4500, '1:15 h'],
])('%i seconds read as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test('minutes that round up to 60 carry into the hour', () => {
  expect(formatHours(7190)).toBe('2:00');
});

test.each([
  [11.6, '+12'],
  [-7.2, '−7'],
  [-0.3, '0'],
])('form %d reads as %s', (value, expected) => {
  expect(formatSigned(value)).toBe(expected);
});

test('a list joins its last item with "and"', () => {
  expect(formatList(['Tue', 'Thu', 'Sat'])).toBe('Tue, Thu and Sat');
});

test('a distance follows the imperial setting', () => {
  expect(formatDistance(160_934, 'imperial')).toBe('100 mi');
});

test('pounds convert to kilograms', () => {
  expect(fromDisplayUnit(165, 'weight', 'imperial')).toBeCloseTo(74.84, 2);
});
