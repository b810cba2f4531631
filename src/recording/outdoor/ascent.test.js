import { createAscentCounter } from './ascent';

function countAscentM(altitudesM, accuracyM) {
  const counter = createAscentCounter();
  altitudesM.forEach((altitudeM) => counter.addAltitude(altitudeM, accuracyM));
  return counter.getAscentM();
}

test('each climb counts in full, from its lowest point', () => {
  expect(countAscentM([100, 97, 104, 112, 120, 100, 90, 115])).toBe(23 + 25);
});

test('an altitude that wanders by less than 10 m is no climb', () => {
  expect(countAscentM([100, 106, 98, 107, 99, 105])).toBe(0);
});

test('a less accurate position needs a larger rise', () => {
  expect(countAscentM([100, 125, 95, 135], 10)).toBe(40);
});

test('a dip within a climb is not climbed twice', () => {
  expect(countAscentM([100, 120, 114, 130])).toBe(30);
});

test('the height gained during a pause is left out', () => {
  const counter = createAscentCounter();
  counter.addAltitude(100);
  counter.skipNextChange();
  counter.addAltitude(400);
  counter.addAltitude(420);
  expect(counter.getAscentM()).toBe(20);
});

test('without altitudes the ascent is unknown', () => {
  expect(countAscentM([])).toBeNull();
});
