import { gzipSync } from 'node:zlib';
import { LIMITS } from '@peakward/training';
import { describe, expect, it } from 'vitest';
import { buildGpx, buildPoints, buildTcx, expectRefusal, readContent } from './builders.js';

const POINTS = buildPoints(121);
const GPX = buildGpx([POINTS]);
const OVERSIZED = Buffer.alloc(LIMITS.activityFileBytes.max + 1);

const truncateToHalf = (content) => Buffer.from(content).subarray(0, content.length / 2);
const buildTcxOfDuration = (timerS) => buildTcx([{ timerS, tracks: [POINTS] }]);

describe('readActivityFile', () => {
  it('reads a gzipped file like the plain one', () => {
    expect(readContent(gzipSync(GPX))).toEqual(readContent(GPX));
  });

  it.each([
    ['an empty file', 'emptyFile', ''],
    ['white space', 'emptyFile', ' \n'],
    ['a GPX file cut in half', 'truncatedFile', truncateToHalf(GPX)],
    ['a gzip file cut in half', 'truncatedFile', truncateToHalf(gzipSync(GPX))],
    ['an unmatched tag', 'damagedFile', GPX.replace('</ele>', '')],
    ['deep nesting', 'damagedFile', `<gpx>${'<a>'.repeat(1e5)}${'</a>'.repeat(1e5)}</gpx>`],
    ['a spreadsheet', 'unsupportedFormat', 'date,watts\n2027-03-02,200'],
    ['a web page', 'unsupportedFormat', '<html><body>Sign in</body></html>'],
    ['entity definitions', 'unsupportedFormat', '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>'],
    ['a ZWO workout', 'notAnActivity', '<workout_file><workout/></workout_file>'],
    ['a file over the limit', 'fileTooLarge', OVERSIZED],
    ['a gzip file that unpacks past the limit', 'fileTooLarge', gzipSync(OVERSIZED)],
    ['a flood of empty tags', 'fileTooLarge', `<gpx>${'<a/>'.repeat(2e6)}</gpx>`],
    ['59 seconds', 'activityTooShort', buildTcxOfDuration(59)],
    ['more than 48 hours', 'activityTooLong', buildTcxOfDuration(48 * 3600 + 1)],
  ])('refuses %s with %s', (_, code, content) => expectRefusal(content, code));
});
