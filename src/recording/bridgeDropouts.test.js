import { bridgeDropouts } from './bridgeDropouts';

const buildDropout = (durationS) => Array(durationS).fill(null);

test('a dropout takes the lower of the readings on either side', () => {
  expect(bridgeDropouts([900, null, null, 200, null, 300], [])).toEqual([
    900, 200, 200, 200, 200, 300,
  ]);
});

test.each([
  [30, 200],
  [31, 0],
])('a dropout of %i s is saved as %i W', (durationS, expectedW) => {
  const powersW = bridgeDropouts([200, ...buildDropout(durationS), 200], []);
  expect(powersW.slice(1, -1)).toEqual(Array(durationS).fill(expectedW));
});

test('a dropout at either end of the ride is saved as 0 W', () => {
  expect(bridgeDropouts([null, 200, null], [])).toEqual([0, 200, 0]);
});

test.each([1, 2, 3])('a dropout is not bridged across a pause before index %i', (resumeIndex) => {
  expect(bridgeDropouts([200, null, null, 200], [resumeIndex])).toEqual([200, 0, 0, 200]);
});
