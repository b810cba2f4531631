import { runInTransaction } from '../database/transaction.js';
import { enqueueJob, QUEUES } from '../queues.js';
import { deletePushTokens, insertPushToken, listPushTokens } from '../repositories/pushTokens.js';
import { hashToken } from './authSessions.js';
import { reconcilePlan } from './replan.js';

/** @import { Dependencies, RiderTransaction } from '../types.js' */

// A lock screen is public, so the message names no session and no value.
const PLAN_CHANGED_MESSAGE = {
  type: 'planChanged',
  title: 'Your plan has adapted',
  body: 'An imported activity changed your plan. See what moved, and why.',
};

/**
 * A phone has one token, so it leaves any rider who used that phone before.
 *
 * @param {Dependencies} dependencies
 * @param {{ userId: string, token: string, pushToken: string | null }} request `token` is the session's.
 * @returns {Promise<void>}
 */
export function savePushToken({ pool }, { userId, token, pushToken }) {
  const record = { sessionTokenHash: hashToken(token), userId, pushToken };
  return runInTransaction(pool, async (client) => {
    await deletePushTokens(client, record);
    if (pushToken) await insertPushToken(client, record);
  });
}

/**
 * Reconciles the plan after an import, and queues a push message if that changed it.
 *
 * @param {RiderTransaction} transaction
 * @param {import('./replan.js').WorkingPlan | null} workingPlan
 * @returns {Promise<void>}
 */
export async function reconcileImport(transaction, workingPlan) {
  const { client, jobQueue, user } = transaction;
  const changes = await reconcilePlan(transaction, workingPlan, 'saveActivity');
  if (changes.length === 0 || (await listPushTokens(client, user.id)).length === 0) return;
  await enqueueJob(client, jobQueue, { queue: QUEUES.pushPlanChange, data: { userId: user.id } });
}

/**
 * @param {Dependencies} dependencies
 * @param {{ userId: string }} job
 * @returns {Promise<void>} Rejects when the job should be retried.
 */
export async function pushPlanChange({ pool, push }, { userId }) {
  if (!push) return;
  for (const pushToken of await listPushTokens(pool, userId)) {
    const { isTokenValid } = await push.send(pushToken, PLAN_CHANGED_MESSAGE);
    if (!isTokenValid) await deletePushTokens(pool, { pushToken });
  }
}
