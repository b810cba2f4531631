import { suggestEasierDay } from '@peakward/training';
import { createSelector } from '@reduxjs/toolkit';
import { selectUserId } from './authSlice';
import { healthOptInSlice } from './healthOptInSlice';
import { selectPendingCommands } from './outboxSlice';
import { riderSlice, selectPlan } from './riderSlice';
import { selectIsAdaptationLocked, selectPlanContext } from './selectors';

const selectIsPending = (state, operationId) =>
  selectPendingCommands(state).some((command) => command.operationId === operationId);

/**
 * @param {object} state
 * @returns {string | null} Null while recovery is off, also in a cache that predates the field.
 */
export const selectRecoveryConsentId = (state) =>
  riderSlice.selectSlice(state).recoveryConsentId ?? null;

/**
 * @param {object} state
 * @returns {boolean} Recovery is on and paid for, and the server has the consent.
 */
export const selectIsRecoveryActive = (state) =>
  selectRecoveryConsentId(state) !== null &&
  !selectIsAdaptationLocked(state) &&
  !selectIsPending(state, 'enableRecovery');

/**
 * @param {object} state
 * @returns {boolean} The rider has switched off, and the server has yet to hear of it.
 */
export const selectIsRecoveryDeletionPending = (state) => selectIsPending(state, 'disableRecovery');

/**
 * @param {object} state
 * @param {import('../platform/healthStoreTypes').HealthScope} scope
 * @returns {boolean} The signed-in rider has opted in to `scope` on this phone.
 */
export function selectHasHealthOptIn(state, scope) {
  const { recoveryConsentId, workoutsUserId } = healthOptInSlice.selectSlice(state);
  const userId = selectUserId(state);
  if (!userId) return false;
  if (scope === 'workouts') return workoutsUserId === userId;
  return recoveryConsentId !== null && recoveryConsentId === selectRecoveryConsentId(state);
}

/** What the plan could do if today is a low day. */
export const selectEasierDay = createSelector([selectPlan, selectPlanContext], suggestEasierDay);
