import { estimateSustainableShare } from '../load/finishTime.js';
import { applyWorkout, createBlankSession } from '../workouts/buildSession.js';
import { createWorkout } from '../workouts/library.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { Session } from '../types.js' */

export const GOAL_SESSION_ID = 'goal';

/**
 * @param {Draft} draft
 * @returns {Session} The goal event, at the power that can be held for its duration.
 */
export function buildGoalSession({ plan, finishS }) {
  const { date, distanceM } = plan.settings.goalEvent;
  const session = {
    ...createBlankSession(GOAL_SESSION_ID, date),
    role: 'goalEvent',
    isPinned: true,
    targetDistanceM: distanceM ?? null,
  };
  const pctFtp = Math.round(estimateSustainableShare(finishS) * 100);
  return applyWorkout(session, createWorkout('goalEvent', pctFtp), Math.round(finishS));
}
