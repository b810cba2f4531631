import { runInSavepoint, runInTransaction } from '../database/transaction.js';
import { ApiError } from '../errors.js';
import { findCommandOutcome, insertCommandOutcome } from '../repositories/commands.js';
import { lockUser, saveLastCommandDate } from '../repositories/users.js';
import { clampRiderDate } from './riderDate.js';
import { getRiderState } from './riderState.js';

/** @import { Command, Dependencies, RiderState, RiderTransaction } from '../types.js' */

async function attemptCommand(transaction, apply) {
  const { client, user, today } = transaction;
  try {
    await runInSavepoint(client, () => apply(transaction));
  } catch (error) {
    // Any other error rolls back the whole transaction, so the command can be retried.
    if (!(error instanceof ApiError)) throw error;
    return { refusal: { code: error.code, facts: error.facts } };
  }
  await saveLastCommandDate(client, user.id, today);
  return { refusal: null };
}

/**
 * Applies an outbox command exactly once. Its outcome commits together with its writes, so a
 * repeated command finds that outcome and gets the current state or the same refusal.
 *
 * @param {Dependencies} dependencies
 * @param {Command & { timeZone?: string }} command `timeZone` is one that the command sets.
 * @param {(transaction: RiderTransaction) => Promise<void>} apply Refuses by throwing an `ApiError`.
 * @returns {Promise<RiderState>}
 */
export async function runCommand(dependencies, command, apply) {
  const { userId, commandId, raisedOn } = command;
  const { pool, clock, jobQueue } = dependencies;
  const { refusal } = await runInTransaction(pool, async (client) => {
    const user = await lockUser(client, userId);
    const earlierOutcome = await findCommandOutcome(client, userId, commandId);
    if (earlierOutcome) return earlierOutcome;

    const now = clock.now();
    const timeZone = command.timeZone ?? user.timeZone;
    // The engine runs on the date that the phone used, so that both compute the same plan.
    const today = clampRiderDate(raisedOn, { ...user, timeZone }, now);
    const transaction = { client, jobQueue, user, now, today, commandId };
    const outcome = await attemptCommand(transaction, apply);
    await insertCommandOutcome(client, userId, { commandId, receivedAt: now, ...outcome });
    return outcome;
  });
  if (refusal) throw new ApiError(refusal.code, refusal.facts);
  return getRiderState(dependencies, userId);
}
