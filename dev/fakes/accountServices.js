import {
  getAccountConditions,
  setAccountConditions,
  subscribeToAccountEvent,
} from '../accountState';
import { callDevApi, isOffline } from '../previewState';
import { billing } from './billing';

const PUSH_POLL_INTERVAL_MS = 1000;

const hasNotificationPermission = async () => getAccountConditions().areNotificationsAllowed;

const notifications = {
  hasPermission: hasNotificationPermission,
  requestPermission: hasNotificationPermission,
  replaceReminders: async (reminders) => setAccountConditions({ reminders }),
  onReminderOpen: (onOpen) => subscribeToAccountEvent('reminderOpen', onOpen),
};

// The dev server's fake records what it sends, and this delivers it to the open app.
function createPush() {
  let pushToken = null;
  let deliveredCount = 0;

  async function deliverMessages(onMessage) {
    if (!pushToken || isOffline()) return;
    const messages = (await callDevApi('/push')).messages.filter(
      (message) => message.pushToken === pushToken,
    );
    messages.slice(deliveredCount).forEach(({ type }) => onMessage({ type, isOpened: false }));
    deliveredCount = messages.length;
  }

  return {
    registerToken: async () => (pushToken ??= crypto.randomUUID()),
    onMessage(onMessage) {
      const timer = setInterval(
        () => deliverMessages(onMessage).catch(console.warn),
        PUSH_POLL_INTERVAL_MS,
      );
      const unsubscribe = subscribeToAccountEvent('pushOpen', (type) =>
        onMessage({ type, isOpened: true }),
      );
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}

// The keys stay in the browser, and the dev server's software authenticator does the signing.
const passkeys = {
  isSupported: () => true,
  async create(options) {
    const { passkeyKeys } = getAccountConditions();
    if (options.excludeCredentials.some(({ id }) => passkeyKeys.some((key) => key.id === id))) {
      throw Object.assign(new Error('This phone has the passkey.'), { code: 'passkeyExists' });
    }
    const { key, credential } = await callDevApi('/passkeys', options);
    setAccountConditions({ passkeyKeys: [key, ...passkeyKeys] });
    return credential;
  },
  async sign(options) {
    const [key] = getAccountConditions().passkeyKeys;
    if (!key) throw Object.assign(new Error('This phone has no passkey.'), { code: 'noPasskey' });
    return callDevApi('/passkeys/signatures', { key, options });
  },
};

const downloads = {
  async saveFile({ url, headers, fileName }) {
    if (isOffline()) throw new TypeError('The preview is offline.');
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`${url} answered with status ${response.status}.`);
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    return true;
  },
};

const appearance = {
  setScheme(scheme) {
    document.documentElement.dataset.appearance = scheme;
  },
};

/** Stand-ins for the store, notifications, passkeys, downloads and the system's colour scheme. */
export const accountServices = {
  appearance,
  billing,
  downloads,
  notifications,
  passkeys,
  push: createPush(),
};
