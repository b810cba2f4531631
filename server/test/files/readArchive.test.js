import { gzipSync } from 'node:zlib';
import { LIMITS } from '@peakward/training';
import { describe, expect, it } from 'vitest';
import { isArchive, listArchiveEntries } from '../../src/files/readArchive.js';
import { buildGpx, buildPoints, buildZip } from './builders.js';

const GPX = buildGpx([buildPoints(121)]);

const CENTRAL_HEADER_SIGNATURE = Buffer.from([0x50, 0x4b, 0x01, 0x02]);
const UNPACKED_SIZE_OFFSET = 24;

async function listFileNames(contentByPath) {
  const entries = await listArchiveEntries(await buildZip(contentByPath));
  return entries.map(({ fileName }) => fileName);
}

async function buildZipDeclaring(fileName, byteCount) {
  const archive = await buildZip({ [fileName]: GPX });
  const headerOffset = archive.lastIndexOf(CENTRAL_HEADER_SIGNATURE);
  archive.writeUInt32LE(byteCount, headerOffset + UNPACKED_SIZE_OFFSET);
  return archive;
}

function buildZipOfCopies(count, extension, content) {
  const paths = Array.from({ length: count }, (_, index) => `${index}.${extension}`);
  return buildZip(Object.fromEntries(paths.map((path) => [path, content])), { compress: false });
}

async function expectArchiveRefusal(archive, code) {
  await expect(listArchiveEntries(archive)).rejects.toMatchObject({ code });
}

describe('isArchive', () => {
  it('tells a zip from a gzipped activity', async () => {
    const files = [await buildZip({ 'ride.gpx': GPX }), gzipSync(GPX)];

    expect(files.map(isArchive)).toEqual([true, false]);
  });
});

describe('listArchiveEntries', () => {
  it('lists only the activity files, from any directory', async () => {
    const fileNames = await listFileNames({
      'activities.csv': 'id',
      'activities/1.gpx.gz': gzipSync(GPX),
      'activities/2027/2.FIT': 'fit',
      '__MACOSX/activities/._2.FIT': 'metadata',
    });

    expect(fileNames).toEqual(['1.gpx.gz', '2.FIT']);
  });

  it('reads the content of an entry', async () => {
    const [entry] = await listArchiveEntries(await buildZip({ 'ride.gpx': GPX }));

    expect(String(await entry.read())).toBe(GPX);
  });

  it('opens one level of inner archives', async () => {
    const innermost = await buildZip({ 'deep.gpx': GPX });
    const inner = await buildZip({ 'ride.gpx': GPX, 'more.zip': innermost });

    expect(await listFileNames({ 'uploads/part1.zip': inner })).toEqual(['ride.gpx']);
  });

  it('leaves a damaged gzip file to its own import', async () => {
    expect(await listFileNames({ 'ride.gpx.gz': 'not gzip' })).toEqual(['ride.gpx.gz']);
  });

  it.each([
    ['over the limit of a file', 'fileTooLarge', LIMITS.activityFileBytes.max + 1],
    ['that understates its size', 'damagedArchive', 100],
  ])('does not unpack an entry %s', async (_, code, byteCount) => {
    const [entry] = await listArchiveEntries(await buildZipDeclaring('ride.gpx', byteCount));

    await expect(entry.read()).rejects.toMatchObject({ code });
  });

  it('refuses an archive without activities', async () => {
    await expectArchiveRefusal(await buildZip({ 'photo.jpg': 'jpg' }), 'noActivitiesInArchive');
  });

  it('refuses an archive that was cut off', async () => {
    const archive = await buildZip({ 'ride.gpx': GPX });

    await expectArchiveRefusal(archive.subarray(0, 200), 'damagedArchive');
  });

  it('refuses an archive over the size limit', async () => {
    await expectArchiveRefusal(Buffer.alloc(LIMITS.archiveBytes.max + 1), 'archiveTooLarge');
  });

  it.each(['ride.gpx', 'inner.zip'])('refuses a %s past the unpacked limit', async (fileName) => {
    const archive = await buildZipDeclaring(fileName, LIMITS.archiveUnpackedBytes.max + 1);

    await expectArchiveRefusal(archive, 'archiveTooLarge');
  });

  it('counts gzipped entries at their unpacked size', async () => {
    const fileBytes = LIMITS.activityFileBytes.max;
    const fileCount = LIMITS.archiveUnpackedBytes.max / fileBytes + 1;

    const archive = await buildZipOfCopies(fileCount, 'fit.gz', gzipSync(Buffer.alloc(fileBytes)));

    await expectArchiveRefusal(archive, 'archiveTooLarge');
  });

  it('refuses too many files', async () => {
    const archive = await buildZipOfCopies(LIMITS.archiveFileCount.max + 1, 'fit', '');

    await expectArchiveRefusal(archive, 'archiveTooLarge');
  });
});
