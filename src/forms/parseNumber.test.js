import { parseNumber } from './parseNumber';

test.each([
  ['72', 72],
  [' 72.5 ', 72.5],
  ['72,5', 72.5],
  ['2,140', 2140],
  ['2 140', 2140],
])('"%s" reads as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test('a comma marks decimals where thousands would exceed the maximum', () => {
  expect(parseNumber('42,195', 50)).toBe(42.195);
});

test('blank text is null', () => {
  expect(parseNumber('  ')).toBeNull();
});

test.each(['abc', '-5', '1e3', '7.2.1'])('"%s" is not a number', (text) => {
  expect(parseNumber(text)).toBeNaN();
});
