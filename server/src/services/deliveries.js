import { createHash } from 'node:crypto';
import { ApiError } from '../errors.js';
import { findConnection, listRiderConnections } from '../repositories/connections.js';
import { findCurrentPlan } from '../repositories/currentPlans.js';
import { deleteDelivery, listDeliveries, saveDelivery } from '../repositories/deliveries.js';
import { getUser } from '../repositories/users.js';
import { queueDeliveryUpdates } from './deliveryQueue.js';
import { runWithAccount } from './providerAccounts.js';
import { getRiderState } from './riderState.js';
import { buildSessionWorkout, getRideableSession, isPendingSession } from './sessionWorkouts.js';

/** @import { ConnectionKey, Dependencies, RiderState } from '../types.js' */

// Session ids repeat from one plan to the next.
function toProviderSessionId({ planId, sessionId }) {
  return `${planId}/${sessionId}`;
}

function toProviderSession(user, { planId, plan }, session) {
  return {
    id: toProviderSessionId({ planId, sessionId: session.id }),
    date: session.date,
    workout: buildSessionWorkout(user, plan, session),
  };
}

function hashContent(providerSession) {
  return (
    providerSession && createHash('sha256').update(JSON.stringify(providerSession)).digest('hex')
  );
}

async function trySendSession(dependencies, connection, providerSession) {
  try {
    return await runWithAccount(dependencies, connection, (provider, account) =>
      provider.sendSession(account, providerSession),
    );
  } catch (err) {
    const { userId, providerId } = connection;
    dependencies.logger.warn({ err, userId, providerId }, 'Provider did not accept the session');
    return false;
  }
}

/**
 * Sends a session at once. If one provider accepts it, a job retries the others.
 *
 * @param {Dependencies} dependencies
 * @param {{ userId: string, planId: string, sessionId: string }} key
 * @returns {Promise<RiderState>}
 */
export async function sendSession(dependencies, key) {
  const { pool, providers, jobQueue } = dependencies;
  const { userId, planId, sessionId } = key;
  const { plan, session } = await getRideableSession(pool, key);
  if (!isPendingSession(session)) throw new ApiError('sessionNotRideable');
  const connections = (await listRiderConnections(pool, userId)).filter(
    ({ providerId, status }) => status !== 'expired' && providers[providerId]?.canSendSessions,
  );
  if (connections.length === 0) throw new ApiError('noDeviceLinked');

  const providerSession = toProviderSession(await getUser(pool, userId), { planId, plan }, session);
  const acceptances = await Promise.all(
    connections.map((connection) => trySendSession(dependencies, connection, providerSession)),
  );
  if (!acceptances.includes(true)) throw new ApiError('providerUnavailable');

  for (const [index, { providerId }] of connections.entries()) {
    const contentHash = acceptances[index] ? hashContent(providerSession) : null;
    await saveDelivery(pool, { userId, providerId, planId, sessionId, contentHash });
  }
  // The job also catches a replan that ran while the providers were answering.
  await queueDeliveryUpdates(pool, jobQueue, userId);
  return getRiderState(dependencies, userId);
}

// Returns whether the provider was called.
async function updateDelivery({ pool, provider, account, user, current }, delivery) {
  const isCurrentPlan = delivery.planId === current.planId;
  const sessions = isCurrentPlan ? current.plan.sessions : [];
  const session = sessions.find(({ id }) => id === delivery.sessionId);
  // A ridden workout stays in the provider's calendar.
  if (session?.status === 'done') {
    await deleteDelivery(pool, delivery);
    return false;
  }

  const expected =
    session && isPendingSession(session) ? toProviderSession(user, current, session) : null;
  const contentHash = hashContent(expected);
  const isOutdated = contentHash !== delivery.contentHash;
  if (isOutdated) {
    if (expected) await provider.sendSession(account, expected);
    else await provider.deleteSession(account, toProviderSessionId(delivery));
    // The row outlives a removed session, so that Undo sends it again.
    await saveDelivery(pool, { ...delivery, contentHash });
  }
  if (!isCurrentPlan) await deleteDelivery(pool, delivery);
  return isOutdated;
}

/**
 * Makes one provider hold the current form of each sent session that is still to be ridden.
 *
 * @param {Dependencies} dependencies
 * @param {ConnectionKey} key
 * @returns {Promise<void>} Rejects when the job should be retried.
 */
export async function runDeliveryUpdate(dependencies, key) {
  const { pool } = dependencies;
  const { userId, providerId } = key;
  const connection = await findConnection(pool, key);
  if (!connection || connection.status === 'expired') return;

  await runWithAccount(dependencies, connection, async (provider, account) => {
    // No lock is held while a provider answers, so the plan may change. A pass without a call
    // proves that it has not.
    let hasCalledProvider;
    do {
      hasCalledProvider = false;
      const deliveries = await listDeliveries(pool, userId);
      const user = await getUser(pool, userId);
      const context = {
        pool,
        provider,
        account,
        user,
        current: await findCurrentPlan(pool, userId),
      };
      for (const delivery of deliveries.filter((entry) => entry.providerId === providerId)) {
        if (await updateDelivery(context, delivery)) hasCalledProvider = true;
      }
    } while (hasCalledProvider);
  });
}
