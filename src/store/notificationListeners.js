import { Mutex } from 'async-mutex';
import { mutateOnce } from '../api';
import { t } from '../i18n';
import { listReminders } from '../plan/listReminders';
import { selectIsAuthRestored, selectUserId } from './authSlice';
import { selectIsOnline } from './deviceSlice';
import { preferencesChanged, selectPreferences } from './preferencesSlice';
import { selectPlan } from './riderSlice';
import { selectRider } from './selectors';

// Lets the diff sheet render first, and joins the phone's replan with the server's answer.
const RESCHEDULE_DELAY_MS = 500;

const selectHasPlanAlerts = (state) => selectPreferences(state).hasPlanAlerts;

const PUSH_INPUT_SELECTORS = [selectUserId, selectHasPlanAlerts, selectIsOnline];
const REMINDER_INPUT_SELECTORS = [selectUserId, selectPlan, selectRider, selectPreferences];

function selectReminders(state, nowMs) {
  const { hasReminders, reminderTime } = selectPreferences(state);
  const plan = selectUserId(state) && selectPlan(state);
  if (!hasReminders || !plan) return [];
  return listReminders(plan, selectRider(state), { time: reminderTime, nowMs });
}

// `hasPushToken` is cleared only by the server's answer, so a failed removal is repeated.
const syncPushToken =
  () =>
  async (dispatch, getState, { push }) => {
    if (!selectUserId(getState()) || !selectIsOnline(getState())) return;
    const isEnabled = selectHasPlanAlerts(getState());
    if (isEnabled) dispatch(preferencesChanged({ hasPushToken: true }));
    const pushToken = isEnabled ? await push.registerToken() : null;
    const { error } = await dispatch(mutateOnce('savePushToken', { body: { pushToken } }));
    if (!isEnabled && !error) dispatch(preferencesChanged({ hasPushToken: false }));
  };

/**
 * Keeps the scheduled reminders in line with the plan, and the server's push token with the phone's.
 *
 * @param {Function} startListening Of the store's listener middleware.
 * @param {import('../platform/services').Services} services
 */
export function addNotificationListeners(startListening, { clock, notifications }) {
  const scheduleMutex = new Mutex();
  const pushMutex = new Mutex();

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsAuthRestored(state) &&
      (selectPreferences(state).hasReminders || selectPreferences(previousState).hasReminders) &&
      REMINDER_INPUT_SELECTORS.some(
        (selectInput) => selectInput(state) !== selectInput(previousState),
      ),
    async effect(_action, { cancelActiveListeners, delay, getState }) {
      cancelActiveListeners();
      await delay(RESCHEDULE_DELAY_MS);
      await scheduleMutex.runExclusive(() =>
        notifications.replaceReminders(
          selectReminders(getState(), clock.now()),
          t('reminders.channel'),
        ),
      );
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      (selectHasPlanAlerts(state) || selectPreferences(state).hasPushToken) &&
      PUSH_INPUT_SELECTORS.some((selectInput) => selectInput(state) !== selectInput(previousState)),
    async effect(_action, { dispatch }) {
      await pushMutex.runExclusive(() => dispatch(syncPushToken()));
    },
  });
}
