import { setTimeout as sleep } from 'node:timers/promises';
import { getHealth } from '../services/health.js';
import { SECOND_MS } from '../time.js';

/**
 * pg-boss records a job's failure once, as soon as its handler rejects. During an outage that record
 * is lost, and the job stays active until it expires. So a handler awaits this before it rejects.
 *
 * @param {import('pg').Pool} pool
 * @returns {Promise<void>} Resolves when the database answers, or when `pool` has been ended.
 */
export async function waitForDatabase(pool) {
  while (!pool.ending) {
    try {
      await getHealth({ pool });
      return;
    } catch {
      await sleep(SECOND_MS);
    }
  }
}
