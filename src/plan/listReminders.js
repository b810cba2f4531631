import { getSessionHeadline, getSessionTitle } from '../coach';
import { formatDuration, toInstant } from '../format';
import { t } from '../i18n';
import { isOpenSession } from './sessionStatus';

// iOS keeps at most 64 scheduled notifications.
const MAX_REMINDER_COUNT = 30;

function describeSession(session, { settings }, rider) {
  if (session.role === 'goalEvent') {
    return { title: t('reminders.goalTitle'), body: settings.goalEvent.name };
  }
  return {
    title: t('reminders.sessionTitle', { title: getSessionTitle(session) }),
    body: t('reminders.sessionBody', {
      headline: getSessionHeadline(session, rider),
      duration: formatDuration(session.durationS),
    }),
  };
}

/**
 * One reminder for each coming day that still has something to do. A race day names the race, not
 * its warm-up.
 *
 * @param {import('@peakward/training').Plan} plan
 * @param {import('../coach/facts').Rider} rider
 * @param {{ time: string, nowMs: number }} schedule `time` is `HH:mm` on the phone's clock.
 * @returns {import('../platform/accountServices').Reminder[]}
 */
export function listReminders(plan, rider, { time, nowMs }) {
  const sessionByDate = new Map();
  for (const session of plan.sessions.filter(isOpenSession)) {
    if (session.date < rider.today || session.durationS === 0) continue;
    if (session.kind === 'race' || !sessionByDate.has(session.date)) {
      sessionByDate.set(session.date, session);
    }
  }
  return [...sessionByDate.values()]
    .slice(0, MAX_REMINDER_COUNT)
    .map((session) => ({
      id: `reminder-${session.date}`,
      timestampMs: Date.parse(toInstant(session.date, time)),
      sessionId: session.id,
      ...describeSession(session, plan, rider),
    }))
    .filter(({ timestampMs }) => timestampMs > nowMs);
}
