import { findMoveRefusal } from '@peakward/training';
import { describeRefusalBriefly } from '../coach';
import { t } from '../i18n';
import { isOpenSession } from './sessionStatus';

/**
 * Whether a session can move to a date, in a few words. The answer ignores the subscription,
 * because a free rider meets the paywall only after choosing a day.
 *
 * @param {import('@peakward/training').Plan} plan
 * @param {{ sessionId: string, date: string }} move
 * @param {import('@peakward/training').PlanContext} context
 * @returns {{ isAllowed: boolean, label: string }}
 */
export function checkMove(plan, move, context) {
  const refusal = findMoveRefusal(plan, move, { ...context, isAdaptationLocked: false });
  if (refusal) return { isAllowed: false, label: describeRefusalBriefly(refusal) };
  const isSwap = plan.sessions.some(
    (session) => session.date === move.date && isOpenSession(session),
  );
  return { isAllowed: true, label: t(isSwap ? 'adjust.fitsSwap' : 'adjust.fits') };
}
