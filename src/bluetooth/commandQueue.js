const DEFAULT_TIMEOUT_MS = 3000;

/**
 * @typedef {{ opcode: number, isSuccess: boolean, offset?: number }} Response
 *
 * @typedef {object} CommandQueue
 * @property {(uuid: string, bytes: Uint8Array) => Promise<void>} write Ends with the write.
 * @property {(uuid: string, bytes: Uint8Array, timeoutMs?: number) => Promise<Response>} request
 *   Ends with the response to the opcode in `bytes[0]`.
 * @property {(uuid: string, response: Response | null) => void} receiveResponse
 * @property {() => void} close Rejects every command, including later ones.
 */

/**
 * Runs a device's commands one at a time. A control point rejects a write that arrives before it
 * has answered the previous one.
 *
 * @param {import('./types.js').Connection} connection
 * @param {import('./scheduler.js').Scheduler} scheduler
 * @returns {CommandQueue}
 */
export function createCommandQueue(connection, scheduler) {
  let previousCommand = Promise.resolve();
  let activeCommand = null;
  let isClosed = false;

  async function runCommand({ uuid, bytes, hasResponse, timeoutMs = DEFAULT_TIMEOUT_MS }) {
    if (isClosed) throw new Error(`The connection closed before the write to ${uuid}.`);
    let cancelTimeout;
    try {
      return await new Promise((resolve, reject) => {
        activeCommand = { uuid, opcode: bytes[0], resolve, reject };
        cancelTimeout = scheduler.scheduleAt(scheduler.now() + timeoutMs, () =>
          reject(new Error(`The command on ${uuid} timed out after ${timeoutMs} ms.`)),
        );
        connection.write(uuid, bytes).then(() => {
          if (!hasResponse) resolve();
        }, reject);
      });
    } finally {
      cancelTimeout();
      activeCommand = null;
    }
  }

  function enqueueCommand(command) {
    const result = previousCommand.then(() => runCommand(command));
    previousCommand = Promise.allSettled([result]);
    return result;
  }

  return {
    write: (uuid, bytes) => enqueueCommand({ uuid, bytes, hasResponse: false }),
    request: (uuid, bytes, timeoutMs) =>
      enqueueCommand({ uuid, bytes, hasResponse: true, timeoutMs }),
    receiveResponse(uuid, response) {
      if (activeCommand?.uuid === uuid && activeCommand.opcode === response?.opcode) {
        activeCommand.resolve(response);
      }
    },
    close() {
      isClosed = true;
      activeCommand?.reject(
        new Error(`The connection closed during the command on ${activeCommand.uuid}.`),
      );
    },
  };
}
