import { Mutex } from 'async-mutex';
import { mutateOnce } from '../api';
import { t } from '../i18n';
import { listReminders } from '../plan/listReminders';
import { selectIsAuthRestored, selectUserId } from './authSlice';
import { selectIsOnline } from './deviceSlice';
import { selectPreferences } from './preferencesSlice';
import { selectPlan } from './riderSlice';
import { selectRider } from './selectors';

// Lets the diff sheet render first, and joins the phone's replan with the server's answer.
const RESCHEDULE_DELAY_MS = 500;

const selectHasPlanAlerts = (state) => selectPreferences(state).hasPlanAlerts;

const PUSH_INPUT_SELECTORS = [selectUserId, selectHasPlanAlerts];
const REMINDER_INPUT_SELECTORS = [selectUserId, selectPlan, selectRider, selectPreferences];

function selectReminders(state, nowMs) {
  const { hasReminders, reminderTime } = selectPreferences(state);
  const plan = selectUserId(state) && selectPlan(state);
  if (!hasReminders || !plan) return [];
  return listReminders(plan, selectRider(state), { time: reminderTime, nowMs });
}

/**
 * Keeps the scheduled reminders in line with the plan, and the server's push token with the phone's.
 *
 * @param {Function} startListening Of the store's listener middleware.
 * @param {import('../platform/services').Services} services
 */
export function addNotificationListeners(startListening, { clock, notifications, push }) {
  const scheduleMutex = new Mutex();

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsAuthRestored(state) &&
      (selectPreferences(state).hasReminders || selectPreferences(previousState).hasReminders) &&
      REMINDER_INPUT_SELECTORS.some((select) => select(state) !== select(previousState)),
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
      (selectHasPlanAlerts(state) || selectHasPlanAlerts(previousState)) &&
      PUSH_INPUT_SELECTORS.some((select) => select(state) !== select(previousState)),
    async effect(_action, { cancelActiveListeners, condition, dispatch, getState }) {
      cancelActiveListeners();
      if (!selectIsOnline(getState())) await condition((_next, state) => selectIsOnline(state));
      if (!selectUserId(getState())) return;
      const pushToken = selectHasPlanAlerts(getState()) ? await push.registerToken() : null;
      dispatch(mutateOnce('savePushToken', { body: { pushToken } }));
    },
  });
}
