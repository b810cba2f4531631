import { createAscentCounter } from './ascent';

function countAscentM(altitudesM) {
  const counter = createAscentCounter();
  altitudesM.forEach(counter.addAltitude);
  return counter.getAscentM();
}

test('each climb counts in full, from its lowest point', () => {
  expect(countAscentM([100, 97, 104, 112, 120, 100, 90, 115])).toBe(23 + 25);
});

test('an altitude that wanders by less than 10 m is no climb', () => {
  expect(countAscentM([100, 106, 98, 107, 99, 105])).toBe(0);
});

test('a dip within a climb is not climbed twice', () => {
  expect(countAscentM([100, 120, 114, 130])).toBe(30);
});

test('the height gained during a pause is left out', () => {
  const counter = createAscentCounter();
  counter.addAltitude(100);
  counter.skipNextChange();
  [400, 420].forEach(counter.addAltitude);
  expect(counter.getAscentM()).toBe(20);
});

test('without altitudes the ascent is unknown', () => {
  expect(countAscentM([])).toBeNull();
});
