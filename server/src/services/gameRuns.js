import { ApiError } from '../errors.js';
import { findGameRun, insertGameRun, saveFirstGuess } from '../repositories/gameRuns.js';
import { runCommand } from './commands.js';

/** @import { Command, Dependencies, RiderState } from '../types.js' */

/**
 * @param {Dependencies} dependencies
 * @param {{ userId: string, runId: string }} key
 * @returns {Promise<{ gameRun: object | null }>} Most rides have no run, so that is not an error.
 */
export async function getGameRun({ pool }, key) {
  return { gameRun: await findGameRun(pool, key) };
}

/**
 * @param {Dependencies} dependencies
 * @param {Command & { gameRun: object }} command `gameRun` is a `GameRunInput`.
 * @returns {Promise<RiderState>}
 */
export function saveGameRun(dependencies, command) {
  return runCommand(dependencies, command, ({ client, user, now }) =>
    insertGameRun(client, user.id, { ...command.gameRun, createdAt: now }),
  );
}

/**
 * The first guess stands, because it reveals the answer.
 *
 * @param {Dependencies} dependencies
 * @param {Command & { runId: string, guess: object }} command
 * @returns {Promise<RiderState>}
 */
export function saveGameGuess(dependencies, command) {
  const { userId, runId, guess } = command;
  return runCommand(dependencies, command, async ({ client }) => {
    const isFound = await saveFirstGuess(client, { userId, runId }, guess);
    if (!isFound) throw new ApiError('notFound');
  });
}
