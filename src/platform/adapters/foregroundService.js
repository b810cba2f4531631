import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AuthorizationStatus,
} from '@notifee/react-native';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';

const CHANNEL_ID = 'recording';

const SERVICE_TYPES = {
  connectedDevice: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
  location: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
};

// A stop that overtook a start would leave the service running after the ride.
const mutex = new Mutex();
let currentRequest = null;

// The service lives until its task settles or `stopForegroundService` is called.
notifee.registerForegroundService(() => new Promise(() => {}));

async function displayCurrentRequest() {
  if (!currentRequest) return;
  const { channelName, title, body, types } = currentRequest;
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: CHANNEL_ID,
    title,
    body,
    android: {
      channelId: CHANNEL_ID,
      asForegroundService: true,
      foregroundServiceTypes: types.map((type) => SERVICE_TYPES[type]),
      ongoing: true,
      pressAction: { id: 'default' },
      smallIcon: 'ic_notification',
    },
  });
}

// Without the permission the service still runs, and only its notification is hidden.
async function requestVisibleNotification() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.AUTHORIZED) return;
  await notifee.requestPermission();
  await mutex.runExclusive(displayCurrentRequest);
}

/** Keeps Android from ending the app during a ride. iOS has its background modes for that. */
export const foregroundService = {
  /**
   * Android allows this service only while the app is visible and has each type's permission.
   * Calling it again changes the types of the running service.
   *
   * @param {{ channelName: string, title: string, body: string }} texts
   * @param {(keyof typeof SERVICE_TYPES)[]} [types]
   * @returns {Promise<void>}
   */
  async start(texts, types = ['connectedDevice']) {
    if (Platform.OS !== 'android') return;
    const wasRunning = currentRequest !== null;
    currentRequest = { ...texts, types };
    // The service starts before the prompt, because the rider may lock the phone without answering.
    await mutex.runExclusive(displayCurrentRequest);
    if (!wasRunning) await requestVisibleNotification();
  },

  /** @returns {Promise<void>} */
  stop() {
    currentRequest = null;
    return mutex.runExclusive(() => notifee.stopForegroundService());
  },
};
