import { readRecoveryFile } from '../files/readRecoveryFile.js';
import { RecoveryFileError } from '../files/recovery/recoveryFileError.js';

/**
 * Runs in a worker thread. An error would lose its class, `code` and `facts` on the way back.
 *
 * @param {{ bytes: Uint8Array, today: string }} task
 * @returns {{ content?: ReturnType<typeof readRecoveryFile>, failure?: { code: string, facts: object } }}
 */
export default function readRecoveryTask({ bytes, today }) {
  try {
    return { content: readRecoveryFile(bytes, { today }) };
  } catch (error) {
    if (!(error instanceof RecoveryFileError)) throw error;
    return { failure: { code: error.code, facts: error.facts } };
  }
}
