import { createErgRegulator } from './erg';

const STEADY = { powerW: 200, cadenceRpm: 90, meterPowerW: null, trainerPowerW: 200 };

const repeatReadings = (durationS, overrides) => Array(durationS).fill({ ...STEADY, ...overrides });

function regulateSeconds(readingsBySecond) {
  const { regulatePower } = createErgRegulator();
  return readingsBySecond.map((readings, second) => regulatePower(200, readings, second * 1000));
}

test('resistance is released after 3 s below 50 rpm', () => {
  expect(regulateSeconds(repeatReadings(4, { cadenceRpm: 45 }))).toEqual([200, 200, 200, null]);
});

test('resistance stays released between 50 and 65 rpm', () => {
  const readings = [
    ...repeatReadings(4, { cadenceRpm: 45 }),
    ...repeatReadings(20, { cadenceRpm: 60 }),
  ];
  expect(regulateSeconds(readings).at(-1)).toBeNull();
});

test('resistance ramps back over 10 s after 3 s above 65 rpm', () => {
  const readings = [...repeatReadings(4, { cadenceRpm: 45 }), ...repeatReadings(14)];
  expect(regulateSeconds(readings).slice(6)).toEqual([
    null,
    100,
    110,
    120,
    130,
    140,
    150,
    160,
    170,
    180,
    190,
    200,
  ]);
});

test.each([null, 0])('a cadence of %s under load does not release resistance', (cadenceRpm) => {
  expect(regulateSeconds(repeatReadings(10, { cadenceRpm })).at(-1)).toBe(200);
});

test('a meter that reads 10% high lowers the command by that ratio', () => {
  expect(regulateSeconds(repeatReadings(60, { meterPowerW: 220 })).at(-1)).toBe(
    Math.round(200 / 1.1),
  );
});

test('a meter that reads half raises the command by at most 20%', () => {
  expect(regulateSeconds(repeatReadings(120, { meterPowerW: 100 })).at(-1)).toBe(240);
});

test('a meter that reads 0 is not matched', () => {
  expect(regulateSeconds(repeatReadings(60, { meterPowerW: 0 })).at(-1)).toBe(200);
});
