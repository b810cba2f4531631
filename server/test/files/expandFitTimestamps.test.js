import { CrcCalculator, Profile, Utils } from '@garmin/fitsdk';
import { expect, it } from 'vitest';
import { decodeFit, encodeFit } from '../../src/files/fit.js';
import { expectRefusal, getTime, readContent, START } from './builders.js';

const { RECORD } = Profile.MesgNum;
const START_TIMESTAMP = Utils.convertDateToDateTime(getTime(0));

// Local type 0 is a record with only a timestamp, and local type 1 a record with only a heart rate.
const TIME_DEFINITION = [0x40, 0, 0, RECORD, 0, 1, 253, 4, 0x86];
const HEART_RATE_DEFINITION = [0x41, 0, 0, RECORD, 0, 1, 3, 1, 0x02];

function buildTimeRecord(offsetS) {
  const bytes = Buffer.alloc(5);
  bytes.writeUInt32LE(START_TIMESTAMP + offsetS, 1);
  return [...bytes];
}

const buildCompressedRecord = (offsetS) => [0xa0 | ((START_TIMESTAMP + offsetS) % 32), 140];

function buildFile(records) {
  const start = encodeFit({ type: 'activity', timeCreated: getTime(0) }, []).subarray(0, -2);
  const content = Buffer.from([TIME_DEFINITION, HEART_RATE_DEFINITION, ...records].flat());
  const file = Buffer.concat([start, content, Buffer.alloc(2)]);
  file.writeUInt32LE(file.length - 16, 4);
  file.writeUInt16LE(0, 12);
  file.writeUInt16LE(CrcCalculator.calculateCRC(file, 0, file.length - 2), file.length - 2);
  return file;
}

const listOffsetsS = (file) =>
  decodeFit(file).recordMesgs.map(({ timestamp }) => (timestamp - getTime(0)) / 1000);

const RIDE_RECORDS = [
  buildTimeRecord(0),
  ...Array.from({ length: 120 }, (_item, index) => buildCompressedRecord(index + 1)),
];

it('reads a ride with compressed timestamps', () => {
  expect(readContent(buildFile(RIDE_RECORDS))).toMatchObject({
    start: START,
    elapsedS: 120,
    hrAvg: 140,
  });
});

it('counts on through each rollover of the 5 bits', () => {
  const file = buildFile([buildTimeRecord(0), ...[31, 62, 62, 70].map(buildCompressedRecord)]);

  expect(listOffsetsS(file)).toEqual([0, 31, 62, 62, 70]);
});

it('counts from the latest full timestamp', () => {
  const records = [0, 600].flatMap((offsetS) => [
    buildTimeRecord(offsetS),
    buildCompressedRecord(offsetS + 5),
  ]);

  expect(listOffsetsS(buildFile(records))).toEqual([0, 5, 600, 605]);
});

it('refuses a changed byte', () => {
  const file = buildFile(RIDE_RECORDS);
  file[file.length - 3] ^= 1;

  expectRefusal(file, 'damagedFile');
});

it.each([
  ['a message of an undefined local type', [0xe0, 140]],
  ['a definition that is cut short', [0x42, 0, 0]],
])('refuses %s', (_name, record) => {
  expectRefusal(buildFile([...RIDE_RECORDS, record]), 'damagedFile');
});

it('stops at a flood of compressed messages', () => {
  expectRefusal(buildFile(new Array(500_000).fill(buildCompressedRecord(0))), 'fileTooLarge');
});
