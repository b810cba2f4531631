import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FileError } from '../../src/files/fileError.js';
import { readActivityFile } from '../../src/files/readActivityFile.js';
import { readCourseFile } from '../../src/files/readCourseFile.js';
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
    fc.asyncProperty(fc.array(editArbitrary, { minLength: 1, maxLength: 3 }), async (edits) => {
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
