import { parseHex } from '../../test/app/rideSimulation';
import { sensors } from './codecs/sensors';
import { createCadenceCalculator } from './crankCadence';

function calculateCadences(decode, hexPackets, intervalMs = 1000) {
  const calculateCadenceRpm = createCadenceCalculator();
  return hexPackets.map((hex, index) =>
    calculateCadenceRpm(decode(parseHex(hex)), index * intervalMs),
  );
}

// flags | wheel revolutions | wheel time | crank revolutions | crank time
const FIRST_PACKET = '03 A4 00 00 00 18 4E 40 00 A7 4C';
const SECOND_PACKET = '03 A6 00 00 00 72 52 41 00 C0 50';

test('cadence needs two packets', () => {
  expect(calculateCadences(sensors.decodeCadence, [FIRST_PACKET, SECOND_PACKET])).toEqual([
    undefined,
    expect.closeTo(58.57),
  ]);
});

test('cadence survives the rollover of both counters', () => {
  // flags | power | crank revolutions | crank time
  const packets = ['20 00 C8 00 FF FF 00 FF', '20 00 C8 00 00 00 AB 01'];
  expect(calculateCadences(sensors.decodePower, packets)[1]).toBeCloseTo(89.96);
});

test('cadence is held for 3 s without a revolution, then is 0', () => {
  const packets = [FIRST_PACKET, ...Array(4).fill(SECOND_PACKET)];
  expect(calculateCadences(sensors.decodeCadence, packets).slice(1).map(Math.round)).toEqual([
    59, 59, 59, 0,
  ]);
});

test('packets more than a minute apart are not compared', () => {
  expect(
    calculateCadences(sensors.decodeCadence, [FIRST_PACKET, SECOND_PACKET], 61_000)[1],
  ).toBeUndefined();
});
