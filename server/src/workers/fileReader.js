import { Piscina } from 'piscina';
import { FileError } from '../files/fileError.js';
import { MINUTE_MS } from '../time.js';

const MAX_THREAD_COUNT = 2;

/**
 * @typedef {object} FileReader
 * @property {(buffer: Buffer) => Promise<import('../types.js').RecordedActivity>} readActivity
 *   Rejects with a `FileError` for a bad file.
 * @property {() => Promise<void>} close
 */

/**
 * Parses files in worker threads, so that requests keep their latency. Threads start on demand.
 *
 * @returns {FileReader}
 */
export function createFileReader() {
  const threadPool = new Piscina({
    filename: new URL('./readActivityTask.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: MINUTE_MS,
  });

  async function readActivity(buffer) {
    const { activity, errorCode } = await threadPool.run(buffer);
    if (errorCode) throw new FileError(errorCode);
    return activity;
  }
  return { readActivity, close: () => threadPool.destroy() };
}
