import { answerQuestion } from '@peakward/training';
import { localChangeAdded } from './coachSlice';
import { queueCommand } from './queueCommand';
import { selectPlan, selectUser } from './riderSlice';
import { selectPlanContext } from './selectors';

/**
 * Answers on the phone, and has the server store the same answer.
 *
 * @param {import('@peakward/training/src/coach/types').Question} question
 * @param {import('../api').Schemas['Course'] | null} course The goal's, if it has loaded.
 */
export const askCoach = (question, course) => (dispatch, getState) => {
  const state = getState();
  const answer = answerQuestion(question, {
    plan: selectPlan(state),
    context: selectPlanContext(state),
    profile: selectUser(state),
    course,
  });
  if (!answer) return;
  const commandId = dispatch(queueCommand({ operationId: 'askCoach', payload: { question } }, {}));
  dispatch(localChangeAdded({ commandId, answer }));
};

/** @param {{ key: string, item: string, isChecked: boolean }} tick `key` is that of a briefing. */
export const tickChecklistItem = (tick) => (dispatch) => {
  const commandId = dispatch(queueCommand({ operationId: 'tickChecklistItem', payload: tick }, {}));
  dispatch(localChangeAdded({ commandId, tick }));
};
