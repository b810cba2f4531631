import { createPlan, replanSessions } from '@peakward/training';
import { nanoid } from '@reduxjs/toolkit';
import { reportQueued, toastShown } from './feedbackSlice';
import { queueCommand } from './queueCommand';
import { reportPlanChanges } from './reportPlanChanges';
import { riderStateChanged, selectPlan, selectPlanId } from './riderSlice';
import { selectNewPlanContext, selectPlanContext } from './selectors';

const TOAST_KEY_BY_TRIGGER_TYPE = {
  rateSession: 'toast.ratingSaved',
  changeSettings: 'toast.saved',
};

const computeReplan = (state, trigger) =>
  replanSessions(selectPlan(state), trigger, selectPlanContext(state));

const queueTrigger = (trigger, plan) => (dispatch, getState) => {
  const pathParams = { planId: selectPlanId(getState()) };
  return dispatch(
    queueCommand({ operationId: 'replanSessions', pathParams, payload: { trigger } }, { plan }),
  );
};

/**
 * Replaces the rider's plan with a new one.
 *
 * @param {import('@peakward/training').PlanSettings} settings
 */
export const startPlan = (settings) => (dispatch, getState) => {
  const plan = createPlan(settings, selectNewPlanContext(getState()));
  // The server uses the command's id as the plan's, so later triggers can name it while offline.
  const commandId = nanoid();
  dispatch(
    queueCommand(
      { commandId, operationId: 'createPlan', payload: { settings } },
      { planId: commandId, plan },
    ),
  );
};

/**
 * Replans on the phone, shows the changes or the refusal, and queues the trigger for the server.
 *
 * @param {import('@peakward/training').Trigger} trigger
 */
export const applyTrigger =
  (trigger) =>
  (dispatch, getState, { haptics }) => {
    const previousState = getState();
    const { plan, changes, error } = computeReplan(previousState, trigger);
    if (error) {
      haptics.playWarning();
      dispatch(reportQueued({ refusal: error }));
      return;
    }

    haptics.playSuccess();
    const commandId = dispatch(queueTrigger(trigger, plan));
    if (changes.length === 0) {
      dispatch(toastShown(TOAST_KEY_BY_TRIGGER_TYPE[trigger.type] ?? 'toast.noChanges'));
      return;
    }
    const undo = { commandId, previousPlan: selectPlan(previousState) };
    dispatch(reportPlanChanges(previousState, { cause: trigger, changes, undo }));
  };

/**
 * Restores the plan as it stood before a command. The server finds that plan by the command's id.
 *
 * @param {{ commandId: string, previousPlan: import('@peakward/training').Plan }} undo
 */
export const undoChange =
  ({ commandId, previousPlan }) =>
  (dispatch, getState) => {
    const { plan, error } = computeReplan(getState(), { type: 'restoreVersion', previousPlan });
    if (error) {
      dispatch(reportQueued({ refusal: error }));
      return;
    }
    dispatch(queueTrigger({ type: 'restoreVersion', undoneCommandId: commandId }, plan));
    dispatch(toastShown('toast.undone'));
  };

/**
 * Finds the days that were missed since the plan was last checked, and replans around them.
 *
 * @param {string} [causeType] Names the cause in the diff sheet.
 */
export const reconcilePlan =
  (causeType = 'reconcileActivities') =>
  (dispatch, getState) => {
    const previousState = getState();
    if (!selectPlan(previousState)) return;

    const trigger = { type: 'reconcileActivities' };
    const { plan, changes } = computeReplan(previousState, trigger);
    if (changes.length === 0) {
      dispatch(riderStateChanged({ plan }));
      return;
    }
    dispatch(queueTrigger(trigger, plan));
    dispatch(reportPlanChanges(previousState, { cause: { type: causeType }, changes }));
  };
