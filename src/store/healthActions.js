import { addDays, summarizeHealthSamples } from '@peakward/training';
import { api, mutateOnce, RIDER_DATA_TAG } from '../api';
import { toInstant, toLocalDate } from '../format';
import { selectUserId } from './authSlice';
import { selectIsOnline } from './deviceSlice';
import { healthOptInChanged } from './healthOptInSlice';
import { healthReadChanged, selectHealthRead } from './healthReadSlice';
import {
  selectHasHealthOptIn,
  selectIsRecoveryActive,
  selectRecoveryConsentId,
} from './recoverySelectors';
import { syncWithServer } from './syncActions';

/** @import { HealthScope } from '../platform/healthStoreTypes' */

const MIN_READ_INTERVAL_MS = 60_000;
/** A watch may deliver or correct a record some days late. */
const OVERLAP_DAY_COUNT = 3;
const WORKOUT_BATCH_SIZE = 100;

// A range starts at noon, so that it cuts no night in two.
function getReadRange({ historyDayCount }, { nowMs, foundAtMs }) {
  const earliestDate = addDays(toLocalDate(nowMs), -historyDayCount);
  const overlapDate = foundAtMs && addDays(toLocalDate(foundAtMs), -OVERLAP_DAY_COUNT);
  const startDate = overlapDate && overlapDate > earliestDate ? overlapDate : earliestDate;
  return { startMs: Date.parse(toInstant(startDate, '12:00')), endMs: nowMs };
}

// The values go straight to the server. The outbox is persisted, so they must not wait there.
const uploadRecoveryDays =
  (range) =>
  async (dispatch, getState, { healthStore }) => {
    const consentId = selectRecoveryConsentId(getState());
    const samples = await healthStore.readRecoverySamples(range);
    const days = summarizeHealthSamples(samples, toLocalDate).filter(
      ({ date }) => date > toLocalDate(range.startMs),
    );
    // The rider may have switched off or signed out during the read.
    if (days.length === 0 || consentId !== selectRecoveryConsentId(getState())) return false;

    const body = { consentId, source: 'health', days };
    await dispatch(mutateOnce('saveRecoveryDays', { body })).unwrap();
    dispatch(api.util.invalidateTags([RIDER_DATA_TAG]));
    return true;
  };

const uploadWorkouts =
  (range) =>
  async (dispatch, getState, { healthStore }) => {
    const workouts = await healthStore.readWorkouts(range);
    for (let index = 0; index < workouts.length; index += WORKOUT_BATCH_SIZE) {
      if (!selectHasHealthOptIn(getState(), 'workouts')) return false;
      const body = { workouts: workouts.slice(index, index + WORKOUT_BATCH_SIZE) };
      await dispatch(mutateOnce('importHealthWorkouts', { body })).unwrap();
    }
    if (workouts.length > 0) await dispatch(syncWithServer());
    return workouts.length > 0;
  };

const UPLOAD_BY_SCOPE = { recovery: uploadRecoveryDays, workouts: uploadWorkouts };

function selectCanRead(state, scope) {
  const isAllowed = scope === 'workouts' || selectIsRecoveryActive(state);
  return isAllowed && selectHasHealthOptIn(state, scope) && selectIsOnline(state);
}

/**
 * Sends what the health store has gained since the last read that found data, or all of it after a
 * launch. Does nothing without the rider's opt-in.
 *
 * @param {HealthScope} scope
 */
export const readHealthStore =
  (scope) =>
  async (dispatch, getState, { clock, healthStore }) => {
    if (!selectCanRead(getState(), scope)) return;
    const nowMs = clock.now();
    const { foundAtMs } = selectHealthRead(getState(), scope);
    const range = getReadRange(healthStore, { nowMs, foundAtMs });

    dispatch(healthReadChanged({ scope, status: 'reading', startedAtMs: nowMs }));
    try {
      const hasFound = await dispatch(UPLOAD_BY_SCOPE[scope](range));
      // A few days without a record do not mean that the store is unreadable.
      const status = hasFound || foundAtMs ? 'found' : 'empty';
      dispatch(healthReadChanged({ scope, status, foundAtMs: hasFound ? nowMs : foundAtMs }));
    } catch {
      // HealthKit refuses while the phone is locked. The next read covers the same range.
      dispatch(healthReadChanged({ scope, status: 'failed' }));
    }
  };

/** Reads each scope that was not read in the last minute. */
export const readHealthStoreIfDue =
  () =>
  (dispatch, getState, { clock }) => {
    for (const scope of Object.keys(UPLOAD_BY_SCOPE)) {
      const { status, startedAtMs } = selectHealthRead(getState(), scope);
      const isDue = Math.abs(clock.now() - (startedAtMs ?? 0)) >= MIN_READ_INTERVAL_MS;
      if (isDue && status !== 'reading') dispatch(readHealthStore(scope));
    }
  };

/**
 * Asks for read access, opts this phone in, and reads the store's whole history.
 *
 * @param {HealthScope} scope
 */
export const connectHealthStore =
  (scope) =>
  async (dispatch, getState, { healthStore }) => {
    const optIn =
      scope === 'workouts'
        ? { workoutsUserId: selectUserId(getState()) }
        : { recoveryConsentId: selectRecoveryConsentId(getState()) };
    const isAvailable = await healthStore.requestAccess(scope).catch(() => false);
    const status = isAvailable ? 'idle' : 'unavailable';
    dispatch(healthReadChanged({ scope, status, foundAtMs: null }));
    if (!isAvailable) return;

    dispatch(healthOptInChanged(optIn));
    await dispatch(readHealthStore(scope));
  };

/**
 * Stops this phone's reads. What is already stored stays.
 *
 * @param {HealthScope} scope
 * @returns {import('@reduxjs/toolkit').Action}
 */
export const disconnectHealthStore = (scope) =>
  healthOptInChanged(scope === 'workouts' ? { workoutsUserId: null } : { recoveryConsentId: null });
