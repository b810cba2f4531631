import { getHistoryStartDate } from '@peakward/training';
import { runInSnapshot } from '../database/transaction.js';
import { listActivitiesBetween } from '../repositories/activities.js';
import { findCurrentPlan } from '../repositories/currentPlans.js';
import { listDeliveries } from '../repositories/deliveries.js';
import { listFtpEntries } from '../repositories/ftpEntries.js';
import { listOfflineGameRuns } from '../repositories/gameRuns.js';
import { findRecoveryConsent } from '../repositories/recoveryConsents.js';
import { getUser } from '../repositories/users.js';
import { toPublicUser } from './publicUser.js';
import { isPendingSession } from './sessionWorkouts.js';

/** @import { Database, Dependencies, RiderState } from '../types.js' */

/**
 * The activities that the phone holds and that the engine gets. Both must see the same list.
 *
 * @param {Database} database
 * @param {string} userId
 * @param {object | null} plan
 * @returns {Promise<object[]>}
 */
export async function listPlanActivities(database, userId, plan) {
  if (!plan) return [];
  return listActivitiesBetween(database, userId, { firstDate: getHistoryStartDate(plan) });
}

// The entry that is in force on the history's first date may be older than that date.
function selectPlanFtpEntries(entries, plan) {
  if (!plan) return entries;
  const firstDate = getHistoryStartDate(plan);
  const firstIndex = entries.findLastIndex(({ date }) => date <= firstDate);
  return entries.slice(Math.max(firstIndex, 0));
}

// 'sent' is added only here, so the server's engine and the stored versions never see it.
function markSentSessions({ planId, plan }, deliveries) {
  const sentIds = new Set(
    deliveries.filter((delivery) => delivery.planId === planId).map(({ sessionId }) => sessionId),
  );
  const sessions = plan.sessions.map((session) =>
    sentIds.has(session.id) && isPendingSession(session) ? { ...session, status: 'sent' } : session,
  );
  return { ...plan, sessions };
}

/**
 * @param {Dependencies} dependencies
 * @param {string} userId
 * @returns {Promise<RiderState>}
 */
export function getRiderState({ pool, clock }, userId) {
  return runInSnapshot(pool, async (client) => {
    const [user, current, deliveries, ftpEntries, recoveryConsent] = await Promise.all([
      getUser(client, userId),
      findCurrentPlan(client, userId),
      listDeliveries(client, userId),
      listFtpEntries(client, userId),
      findRecoveryConsent(client, userId),
    ]);
    const plan = current && markSentSessions(current, deliveries);
    const activities = await listPlanActivities(client, userId, plan);
    const activityIds = activities.map(({ id }) => id);
    return {
      user: toPublicUser(user, clock.now()),
      planId: current?.planId ?? null,
      plan,
      activities,
      ftpEntries: selectPlanFtpEntries(ftpEntries, plan),
      gameRuns: await listOfflineGameRuns(client, userId, activityIds),
      recoveryConsentId: recoveryConsent?.id ?? null,
    };
  });
}
