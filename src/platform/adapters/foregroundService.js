import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';

const CHANNEL_ID = 'recording';

const SERVICE_TYPES = {
  connectedDevice: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
  location: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
};

// The service lives until its task settles or `stopForegroundService` is called.
notifee.registerForegroundService(() => new Promise(() => {}));

/** Keeps Android from ending the app during a ride. iOS has its background modes for that. */
export const foregroundService = {
  /**
   * Android allows this service only while the app is visible and has each type's permission.
   *
   * @param {{ channelName: string, title: string, body: string }} texts
   * @param {(keyof typeof SERVICE_TYPES)[]} [types]
   * @returns {Promise<void>}
   */
  async start({ channelName, title, body }, types = ['connectedDevice']) {
    if (Platform.OS !== 'android') return;
    // If the rider declines, the service still runs and only its notification is hidden.
    await notifee.requestPermission();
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
      },
    });
  },
  stop: () => notifee.stopForegroundService(),
};
