import { Piscina } from 'piscina';
import { FileError } from '../files/fileError.js';
import { MINUTE_MS } from '../time.js';
import { readRecoveryInThread } from './readRecoveryInThread.js';

const MAX_THREAD_COUNT = 2;
const WRITE_TASK_URL = new URL('./writeActivityTask.js', import.meta.url).href;

/**
 * @typedef {object} FileReader
 * @property {(buffer: Buffer) => Promise<import('../types.js').RecordedActivity>} readActivity
 * @property {(buffer: Buffer) => Promise<import('../files/buildCourse.js').CourseFile>} readCourse
 * @property {(buffer: Buffer, options: { today: string }) => Promise<object>} readRecovery
 * @property {(activity: object) => Promise<Buffer>} writeActivity A FIT file.
 * @property {() => Promise<void>} close
 */

/**
 * Parses and writes files in worker threads, so that requests keep their latency. Threads start on demand.
 * Each reader rejects with a `FileError` for a bad file.
 *
 * @returns {FileReader}
 */
export function createFileReader() {
  const threadPool = new Piscina({
    filename: new URL('./readFileTask.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: MINUTE_MS,
  });

  async function readFile(kind, bytes) {
    const { content, errorCode } = await threadPool.run({ kind, bytes });
    if (errorCode) throw new FileError(errorCode);
    return content;
  }
  return {
    readActivity: (buffer) => readFile('activity', buffer),
    readCourse: (buffer) => readFile('course', buffer),
    readRecovery: (buffer, options) => readRecoveryInThread(threadPool, buffer, options),
    writeActivity: async (activity) =>
      Buffer.from(await threadPool.run(activity, { filename: WRITE_TASK_URL })),
    close: () => threadPool.destroy(),
  };
}
