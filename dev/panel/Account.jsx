import {
  getAccountConditions,
  sendAccountEvent,
  setAccountConditions,
  STORE_MODES,
} from '../accountState';
import { payForPlan } from '../fakes/billing';
import { callDevApi } from '../previewState';
import { getSignedInUserId } from './phoneStorage';
import { usePolledResource } from './usePolledResource';
import { usePreviewValue } from './usePreviewValue';

const SUBSCRIPTION_STATUSES = ['none', 'trial', 'active', 'expired'];
const SHOWN_NOTIFICATION_COUNT = 2;

async function setSubscription(status) {
  await callDevApi('/subscription', { userId: getSignedInUserId(), status });
  sendAccountEvent('entitlementChange', null);
}

/** The signed-in rider's subscription, the fake store, and the phone's notifications. */
export function Account() {
  const [conditions, refreshValue] = usePreviewValue(getAccountConditions);
  const pushMessages = usePolledResource('/push').data?.messages ?? [];

  function changeConditions(changes) {
    setAccountConditions(changes);
    refreshValue();
  }

  async function approvePurchase() {
    sendAccountEvent('entitlementChange', await payForPlan(conditions.pendingPlanId));
    refreshValue();
  }

  return (
    <>
      <section>
        <h2>Subscription</h2>
        <div className="row">
          {SUBSCRIPTION_STATUSES.map((status) => (
            <button key={status} onClick={() => setSubscription(status)}>
              {status}
            </button>
          ))}
        </div>
        <label className="row">
          Store
          <select
            value={conditions.storeMode}
            onChange={(event) => changeConditions({ storeMode: event.target.value })}
          >
            {STORE_MODES.map((mode) => (
              <option key={mode}>{mode}</option>
            ))}
          </select>
        </label>
        {conditions.pendingPlanId ? (
          <button onClick={approvePurchase}>Approve the pending purchase</button>
        ) : null}
      </section>
      <section>
        <h2>Notifications</h2>
        <label>
          <input
            type="checkbox"
            checked={conditions.areNotificationsAllowed}
            onChange={(event) =>
              changeConditions({ areNotificationsAllowed: event.target.checked })
            }
          />{' '}
          Notifications allowed
        </label>
        {conditions.reminders.slice(0, SHOWN_NOTIFICATION_COUNT).map((reminder) => (
          <button
            key={reminder.id}
            onClick={() => sendAccountEvent('reminderOpen', reminder.sessionId)}
          >
            {new Date(reminder.timestampMs).toLocaleString('en-GB')} · {reminder.title}
          </button>
        ))}
        {pushMessages.slice(-SHOWN_NOTIFICATION_COUNT).map(({ type, title }, index) => (
          <button key={index} onClick={() => sendAccountEvent('pushOpen', type)}>
            Push · {title}
          </button>
        ))}
      </section>
    </>
  );
}
