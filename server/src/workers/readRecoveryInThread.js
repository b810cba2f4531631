import { RecoveryFileError } from '../files/recovery/recoveryFileError.js';

const TASK_URL = new URL('./readRecoveryTask.js', import.meta.url).href;

/**
 * @param {import('piscina').Piscina} threadPool
 * @param {Buffer} bytes
 * @param {{ today: string }} options
 * @returns {Promise<object>} The result of `readRecoveryFile`, or its `RecoveryFileError`.
 */
export async function readRecoveryInThread(threadPool, bytes, { today }) {
  const { content, failure } = await threadPool.run({ bytes, today }, { filename: TASK_URL });
  if (failure) throw new RecoveryFileError(failure.code, failure.facts);
  return content;
}
