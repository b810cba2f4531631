const TEXTS = { channelName: 'Rides', title: 'Recording', body: 'Tap to return' };
const DENIED = { authorizationStatus: 0 };
const AUTHORIZED = { authorizationStatus: 1 };
// The values of Android's ServiceInfo.
const TYPE_LOCATION = 8;
const TYPE_CONNECTED_DEVICE = 16;

const flushPromises = () => new Promise(setImmediate);

// Notifee's own JavaScript runs, with its validation, above a mock of its native module.
function setUpService({ os = 'android', settings = AUTHORIZED } = {}) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  const service = { notification: null };
  const native = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: async () => {},
    displayNotification: jest.fn(async (notification) => {
      await flushPromises();
      service.notification = notification;
    }),
    getNotificationSettings: async () => settings,
    requestPermission: jest.fn(() => new Promise((resolve) => (service.answerPrompt = resolve))),
    stopForegroundService: async () => (service.notification = null),
  };
  Platform.OS = os;
  NativeModules.NotifeeApiModule = native;
  return { foregroundService: require('./foregroundService').foregroundService, native, service };
}

async function startUntilPrompt() {
  const setup = setUpService({ settings: DENIED });
  const starting = setup.foregroundService.start(TEXTS, ['location']);
  await flushPromises();
  await flushPromises();
  return { ...setup, starting };
}

test('a ride runs a service of the connected-device type', async () => {
  const { foregroundService, service } = setUpService();
  await foregroundService.start(TEXTS);
  expect(service.notification.android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [TYPE_CONNECTED_DEVICE],
  });
});

test("the notification has the app's status bar icon", async () => {
  const { foregroundService, service } = setUpService();
  await foregroundService.start(TEXTS);
  expect(service.notification.android.smallIcon).toBe('ic_notification');
});

test('the service runs while the notification prompt is unanswered', async () => {
  const { native, service } = await startUntilPrompt();
  expect(native.requestPermission).toHaveBeenCalled();
  expect(service.notification.android.foregroundServiceTypes).toEqual([TYPE_LOCATION]);
});

test('the notification is posted again once it is allowed', async () => {
  const { native, service, starting } = await startUntilPrompt();
  service.answerPrompt(AUTHORIZED);
  await starting;
  expect(native.displayNotification).toHaveBeenCalledTimes(2);
});

test('a change of types does not prompt again', async () => {
  const { foregroundService, native } = await startUntilPrompt();
  await foregroundService.start(TEXTS, ['location', 'connectedDevice']);
  expect(native.requestPermission).toHaveBeenCalledTimes(1);
});

test('an answer after the end of the ride does not restart the service', async () => {
  const { foregroundService, service, starting } = await startUntilPrompt();
  await foregroundService.stop();
  service.answerPrompt(AUTHORIZED);
  await starting;
  expect(service.notification).toBeNull();
});

test('a stop during the start leaves no service', async () => {
  const { foregroundService, service } = setUpService();
  const starting = foregroundService.start(TEXTS);
  await flushPromises();
  await Promise.all([foregroundService.stop(), starting]);
  expect(service.notification).toBeNull();
});

test('iOS shows no notification for a ride', async () => {
  const { foregroundService, native } = setUpService({ os: 'ios' });
  await foregroundService.start(TEXTS);
  expect(native.displayNotification).not.toHaveBeenCalled();
});
