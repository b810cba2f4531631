import { applyWorkout, createBlankSession } from '../workouts/buildSession.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { Session } from '../types.js' */

export const GOAL_SESSION_ID = 'goal';

/**
 * @param {Draft} draft
 * @returns {Session} The goal event, at the intensity that can be held for its duration.
 */
export function buildGoalSession({ plan, rules, finishS }) {
  const { date, distanceM } = plan.settings.goalEvent;
  const session = {
    ...createBlankSession(GOAL_SESSION_ID, date),
    role: 'goalEvent',
    isPinned: true,
    targetDistanceM: distanceM ?? null,
  };
  const targetPctFtp = rules.estimateGoalPct(plan.settings);
  return applyWorkout(session, { ...rules.workouts.goalEvent, targetPctFtp }, Math.round(finishS));
}
