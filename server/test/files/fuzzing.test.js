import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FileError } from '../../src/files/fileError.js';
import { readActivityFile } from '../../src/files/readActivityFile.js';
import { readCourseFile } from '../../src/files/readCourseFile.js';
import { readRecoveryFile } from '../../src/files/readRecoveryFile.js';
import { RecoveryFileError } from '../../src/files/recovery/recoveryFileError.js';
import { recoveryValuesSchema } from '../../src/schemas/recovery.js';
import { createSamples } from '../support/fixtures.js';
import { createFitFile } from '../support/uploads.js';
import { buildGpx, buildPoints, buildTcx } from './builders.js';

const RUN_COUNT = 10 * Number(process.env.FUZZ_RUN_COUNT ?? 12);
const SEED = Number(process.env.PROPERTY_SEED ?? 1);

const POINTS = buildPoints(70);
const GPX = buildGpx([POINTS]);

const CASES = [
  ['a GPX activity', readActivityFile, GPX],
  [
    'a TCX activity',
    readActivityFile,
    buildTcx([{ timerS: 70, distanceM: 700, tracks: [POINTS] }]),
  ],
  [
    'a FIT activity',
    readActivityFile,
    createFitFile({ samples: createSamples({ durationS: 70 }) }),
  ],
  ['a course', readCourseFile, GPX],
];

const RECOVERY_TODAY = '2027-03-20';
const RECOVERY_CASES = [
  ['ISO dates', 'date,hrv,restingHR,sleepSecs\n2027-03-18,61,48,27000\n2027-03-19,58.5,50,25200\n'],
  ['decimal commas', 'Date;HRV;Sleep hours\n18.03.2027;61,5;7,5\n19.03.2027;"58,5";7\n'],
  ['written units', 'Date,HRV,Sleep\nMar 18,61ms,7h 30min\nMar 19,58ms,6:55\n'],
];

const INSERTIONS = [
  '',
  '-',
  '9999999999',
  'e308',
  '<',
  '>',
  '"',
  ',',
  ';',
  '\n',
  '\0',
  '&#0;',
  'NaN',
];

const editArbitrary = fc.record({
  offset: fc.nat(),
  deleteCount: fc.constantFrom(0, 0, 1, 4, 200, Infinity),
  insertion: fc.oneof(fc.constantFrom(...INSERTIONS), fc.uint8Array({ maxLength: 4 })),
});

const editsArbitrary = fc.array(editArbitrary, { minLength: 1, maxLength: 3 });

function applyEdit(content, { offset, deleteCount, insertion }) {
  const index = offset % (content.length + 1);
  const tail = content.subarray(index + deleteCount);
  return Buffer.concat([content.subarray(0, index), Buffer.from(insertion), tail]);
}

const hasNonFiniteNumber = (value) =>
  typeof value === 'object' && value !== null
    ? Object.values(value).some(hasNonFiniteNumber)
    : typeof value === 'number' && !Number.isFinite(value);

test.each(CASES)('%s that is damaged gives finite numbers or a FileError', (_name, read, content) =>
  fc.assert(
    fc.asyncProperty(editsArbitrary, async (edits) => {
      let result;
      try {
        result = await read(edits.reduce(applyEdit, Buffer.from(content)));
      } catch (error) {
        if (!(error instanceof FileError)) throw error;
      }
      expect(hasNonFiniteNumber(result)).toBe(false);
    }),
    { numRuns: RUN_COUNT, seed: SEED },
  ),
);

test.each(RECOVERY_CASES)(
  'a damaged recovery file with %s gives storable days or a RecoveryFileError',
  (_name, content) => {
    const readDays = (bytes) => readRecoveryFile(bytes, { today: RECOVERY_TODAY }).days;
    expect(readDays(Buffer.from(content))).toHaveLength(2);

    fc.assert(
      fc.property(editsArbitrary, (edits) => {
        let days = [];
        try {
          days = readDays(edits.reduce(applyEdit, Buffer.from(content)));
        } catch (error) {
          if (!(error instanceof RecoveryFileError)) throw error;
        }
        expect(recoveryValuesSchema.array().parse(days)).toEqual(days);
      }),
      { numRuns: RUN_COUNT, seed: SEED },
    );
  },
);
