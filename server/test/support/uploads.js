import { buffer as readStream } from 'node:stream/consumers';
import yauzl from 'yauzl';
import { ZipFile } from 'yazl';
import { writeFitActivity } from '../../src/files/writeFitActivity.js';
import { createSamples, PLAN_START_DATE } from './fixtures.js';

/**
 * @param {object} [overrides]
 * @returns {Buffer} A FIT file: one hour at 200 W on the morning of `PLAN_START_DATE`.
 */
export function createFitFile(overrides) {
  const start = `${PLAN_START_DATE}T08:00:00Z`;
  return writeFitActivity({ start, sport: 'cycle', samples: createSamples(), ...overrides });
}

/**
 * @param {Record<string, Buffer>} contentByName
 * @returns {Promise<Buffer>}
 */
export function createZipFile(contentByName) {
  const archive = new ZipFile();
  for (const [name, content] of Object.entries(contentByName)) archive.addBuffer(content, name);
  archive.end();
  return readStream(archive.outputStream);
}

/**
 * @param {Buffer} archive
 * @returns {Promise<Record<string, Buffer>>} The content of each entry, by its path.
 */
export async function readZipFile(archive) {
  const zipFile = await yauzl.fromBufferPromise(archive);
  const contentByName = {};
  for await (const entry of zipFile.eachEntry()) {
    contentByName[entry.fileName] = await readStream(await zipFile.openReadStreamPromise(entry));
  }
  return contentByName;
}
