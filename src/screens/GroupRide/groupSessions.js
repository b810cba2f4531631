import { addDays } from '@peakward/training';
import { createSelector } from '@reduxjs/toolkit';
import { getSessionTitle } from '../../coach';
import { t } from '../../i18n';
import { isOpenSession } from '../../plan/sessionStatus';
import { selectPlan, selectToday } from '../../store';

const CHOICE_DAY_COUNT = 7;

/** The rides that a host can choose from: those of the coming week, without races. */
export const selectHostableSessions = createSelector([selectPlan, selectToday], (plan, today) => {
  if (plan.settings.sport === 'run') return [];
  const endDate = addDays(today, CHOICE_DAY_COUNT);
  return plan.sessions.filter(
    (session) =>
      isOpenSession(session) &&
      session.date >= today &&
      session.date < endDate &&
      session.durationS > 0 &&
      session.kind !== 'race',
  );
});

/**
 * Only the rider who chose the session has it in their plan. The others' rides carry no session id,
 * and are matched by their date and load.
 *
 * @param {import('../../api').Schemas['GroupRideMembership']} membership
 * @returns {{ id: string, name: string, session: object | null }} For `prepareRide`.
 */
export function buildRideOptions({ ride: { id, session }, riderId }) {
  if (!session) return { id, name: t('groupRide.title'), session: null };
  const { source } = session;
  return {
    id,
    name: t('groupRide.activityName', { session: getSessionTitle(session) }),
    session: { ...session, id: source.riderId === riderId ? source.sessionId : null },
  };
}
