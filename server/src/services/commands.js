import { addDays } from '@peakward/training';
import { runInSavepoint, runInTransaction } from '../database/transaction.js';
import { ApiError } from '../errors.js';
import { findCommandOutcome, insertCommandOutcome } from '../repositories/commands.js';
import { lockUser, saveLastCommandDate } from '../repositories/users.js';
import { getLocalDate } from '../time.js';
import { getRiderState } from './riderState.js';

/** @import { Command, Dependencies, RiderState, RiderTransaction } from '../types.js' */

// A phone that has travelled may be a calendar day away from the rider's stored time zone.
const TIME_ZONE_TOLERANCE_DAYS = 1;

// The engine runs on the date that the phone used, so that both compute the same plan. The bounds
// keep a wrong phone clock from skipping ahead or rewriting days that other commands built on.
function clampCommandDate(raisedOn, { timeZone, createdAt, lastCommandDate }, now) {
  const earliestDate =
    lastCommandDate ?? addDays(getLocalDate(createdAt, timeZone), -TIME_ZONE_TOLERANCE_DAYS);
  const latestDate = addDays(getLocalDate(now, timeZone), TIME_ZONE_TOLERANCE_DAYS);
  const date = raisedOn < latestDate ? raisedOn : latestDate;
  return date > earliestDate ? date : earliestDate;
}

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
 * @param {Command} command
 * @param {(transaction: RiderTransaction) => Promise<void>} apply Refuses by throwing an `ApiError`.
 * @returns {Promise<RiderState>}
 */
export async function runCommand(dependencies, { userId, commandId, raisedOn }, apply) {
  const { pool, clock, jobQueue } = dependencies;
  const { refusal } = await runInTransaction(pool, async (client) => {
    const user = await lockUser(client, userId);
    const earlierOutcome = await findCommandOutcome(client, userId, commandId);
    if (earlierOutcome) return earlierOutcome;

    const now = clock.now();
    const today = clampCommandDate(raisedOn, user, now);
    const transaction = { client, jobQueue, user, now, today, commandId };
    const outcome = await attemptCommand(transaction, apply);
    await insertCommandOutcome(client, userId, { commandId, receivedAt: now, ...outcome });
    return outcome;
  });
  if (refusal) throw new ApiError(refusal.code, refusal.facts);
  return getRiderState(dependencies, userId);
}
