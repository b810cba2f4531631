import { randomUUID } from 'node:crypto';
import { saveActivity } from '../src/services/activities.js';
import { getRiderState } from '../src/services/riderState.js';
import { getLocalDate } from '../src/time.js';

/**
 * Saves an activity for each session that the rider still has to ride on the clock's date.
 *
 * @param {import('../src/types.js').Dependencies} dependencies
 * @param {string} userId
 * @returns {Promise<void>}
 */
export async function rideTodayAsPlanned(dependencies, userId) {
  const now = dependencies.clock.now();
  const { user, plan } = await getRiderState(dependencies, userId);
  const today = getLocalDate(now, user.timeZone);
  const sessions = (plan?.sessions ?? []).filter(
    ({ date, status, durationS }) =>
      date === today && ['planned', 'sent'].includes(status) && durationS > 0,
  );

  for (const session of sessions) {
    const activity = {
      id: randomUUID(),
      source: 'manual',
      sport: plan.settings.sport,
      start: now.toISOString(),
      durationS: session.durationS,
      distanceM: session.targetDistanceM,
      sessionId: session.id,
    };
    await saveActivity(dependencies, {
      userId,
      commandId: randomUUID(),
      raisedOn: today,
      activity,
    });
  }
}
