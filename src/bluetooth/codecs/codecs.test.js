import fc from 'fast-check';
import { parseHex } from '../../../test/app/rideSimulation';
import { fec } from './fec';
import { ftms } from './ftms';
import { sensors } from './sensors';
import { wahoo } from './wahoo';

describe('FTMS indoor bike data', () => {
  test.each([
    // flags | speed | cadence | power | heart rate
    [
      'a Schwinn IC4',
      '44 02 DA 02 02 01 22 01 00',
      { flags: 0x244, speedKmh: 7.3, cadenceRpm: 129, powerW: 290, heartRateBpm: 0 },
    ],
    // flags | speed | mean speed | cadence | mean cadence | distance | resistance | power | mean power | heart rate
    [
      'a Zwift Hub, with averages',
      'FE 02 F0 04 1A 05 00 00 00 00 12 00 00 14 00 00 00 00 00 00',
      {
        flags: 0x2fe,
        speedKmh: 12.64,
        averageSpeedKmh: 13.06,
        cadenceRpm: 0,
        averageCadenceRpm: 0,
        distanceM: 18,
        resistanceLevel: 20,
        powerW: 0,
        averagePowerW: 0,
        heartRateBpm: 0,
      },
    ],
    // flags | speed | cadence | 24-bit distance | power | elapsed time
    [
      'an Elite trainer',
      '54 08 00 00 00 00 00 00 00 00 00 31 00',
      { flags: 0x854, speedKmh: 0, cadenceRpm: 0, distanceM: 0, powerW: 0, elapsedS: 49 },
    ],
    // flags | speed | cadence | resistance | power | heart rate
    [
      'a JetBlack Volt',
      '64 02 1D 00 00 00 14 00 00 00 00',
      {
        flags: 0x264,
        speedKmh: 0.29,
        cadenceRpm: 0,
        resistanceLevel: 20,
        powerW: 0,
        heartRateBpm: 0,
      },
    ],
    // flags | speed | elapsed time
    [
      'a packet without power',
      '00 08 E6 08 1F 00',
      { flags: 0x800, speedKmh: 22.78, elapsedS: 31 },
    ],
    // flags with "more data" | cadence | power
    [
      'the first part of a split record',
      '45 00 B5 00 FA 00',
      { flags: 0x45, cadenceRpm: 90.5, powerW: 250 },
    ],
    // flags | speed
    ['the last part of a split record', '00 00 B8 0B', { flags: 0, speedKmh: 30 }],
    // flags | signed power
    ['negative power', '41 00 FB FF', { flags: 0x41, powerW: -5 }],
    // flags | speed | cadence | half of the power
    ['a truncated packet as null', '44 00 B8 0B B4 00 FA', null],
  ])('decodes %s', (_, hex, expected) => {
    expect(ftms.decodeBikeData(parseHex(hex))).toEqual(expected);
  });
});

describe('FTMS control', () => {
  test("a Tacx Flux's features include ERG and simulation", () => {
    // machine bits 1, 7, 14 | target bits 2, 3, 13, 15
    expect(ftms.decodeFeatures(parseHex('82 40 00 00 0C A0 00 00'))).toEqual({
      hasErg: true,
      hasSimulation: true,
    });
  });

  test("decodes a Tacx Flux's power range", () => {
    // minimum | maximum | increment
    expect(ftms.decodePowerRange(parseHex('00 00 20 03 01 00'))).toEqual({
      minW: 0,
      maxW: 800,
      incrementW: 1,
    });
  });

  test('encodes a negative grade', () => {
    // opcode | wind | grade | rolling resistance | wind resistance
    expect(ftms.encodeGrade(-0.03)).toEqual(parseHex('11 00 00 FD FF 28 33'));
  });

  test('encodes a power target', () => {
    // opcode | power
    expect(ftms.encodePower(250)).toEqual(parseHex('05 FA 00'));
  });

  // response code | request opcode | result
  test.each([
    ['success', '80 11 01', { opcode: 0x11, isSuccess: true }],
    ['"control not permitted"', '80 05 05', { opcode: 0x05, isSuccess: false }],
  ])('decodes the response %s', (_, hex, expected) => {
    expect(ftms.decodeResponse(parseHex(hex))).toEqual(expected);
  });

  test.each([
    // "simulation changed" | wind | grade | rolling resistance | wind resistance
    ['12 00 00 00 00 28 33', false],
    ['FF', true],
  ])('the status %s means that control is lost: %s', (hex, expected) => {
    expect(ftms.isControlLost(parseHex(hex))).toBe(expected);
  });
});

describe('sensors', () => {
  test('decodes a 4iiii meter, whose torque precedes the crank data', () => {
    // flags | power | torque | crank revolutions | crank time
    expect(sensors.decodePower(parseHex('2C 00 00 00 9F 00 0C 00 E5 42'))).toMatchObject({
      powerW: 0,
      crankRevolutions: 12,
      crankTicks: 17_125,
    });
  });

  test('decodes power with wheel and crank data', () => {
    // flags | power | wheel revolutions | wheel time | crank revolutions | crank time
    expect(
      sensors.decodePower(parseHex('30 00 2C 01 E8 03 00 00 00 08 0A 00 00 04')),
    ).toMatchObject({
      powerW: 300,
      wheelRevolutions: 1000,
      crankRevolutions: 10,
      crankTicks: 1024,
    });
  });

  test('decodes a speed and cadence sensor', () => {
    // flags | wheel revolutions | wheel time | crank revolutions | crank time
    expect(sensors.decodeCadence(parseHex('03 A6 00 00 00 72 52 41 00 C0 50'))).toMatchObject({
      wheelRevolutions: 166,
      crankRevolutions: 65,
      crankTicks: 20_672,
    });
  });

  test.each([
    // flags | 8-bit rate
    ['without skin contact', '04 00', { heartRateBpm: 0, isContactLost: true }],
    // flags | 16-bit rate | two RR intervals
    ['with a 16-bit rate', '17 96 00 9A 01 95 01', { heartRateBpm: 150, isContactLost: false }],
  ])('decodes a strap %s', (_, hex, expected) => {
    expect(sensors.decodeHeartRate(parseHex(hex))).toEqual(expected);
  });
});

describe('FE-C', () => {
  test('decodes trainer data', () => {
    // header | page | event count | cadence | accumulated power | power and status | state | checksum
    expect(fec.decodeTrainerData(parseHex('A4 09 4E 05 19 0D 00 D7 20 00 60 20 45'))).toEqual({
      cadenceRpm: 0,
      powerW: 0,
    });
  });

  test('ignores a frame with a wrong checksum', () => {
    expect(fec.decodeTrainerData(parseHex('A4 09 4E 05 19 0D 00 D7 20 00 60 20 46'))).toBeNull();
  });

  test('encodes a power target', () => {
    // header | page | five unused bytes | power in 0.25 W | checksum
    expect(fec.encodePower(250)).toEqual(parseHex('A4 09 4F 05 31 FF FF FF FF FF E8 03 C2'));
  });
});

test('encodes a grade for an older Wahoo trainer', () => {
  // opcode | (0.05 + 1) * 32768
  expect(wahoo.encodeGrade(5)).toEqual(parseHex('46 66 86'));
});

const DECODERS = Object.entries({ fec, ftms, sensors, wahoo }).flatMap(([codecName, codec]) =>
  Object.entries(codec)
    .filter(([name]) => name.startsWith('decode'))
    .map(([name, decode]) => [`${codecName}.${name}`, decode]),
);

test.each(DECODERS)('%s turns any bytes into null or finite values', (_, decode) => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 40, size: 'max' }), (bytes) =>
      Object.values(decode(bytes) ?? {}).every((value) => Number.isFinite(Number(value))),
    ),
    { numRuns: 1000 },
  );
});
