const PRESS_EVENT_TYPE = 1;
const TAPPED_NOTIFICATION = { data: { sessionId: 's1' } };

const buildReminder = () => ({
  id: 'reminder-1',
  timestampMs: Date.now() + 60_000,
  title: 'Today',
  body: 'Threshold',
  sessionId: 's1',
});

// Notifee's own JavaScript runs, with its validation, above a mock of its native module.
function setUpNotifications(os, { initialNotification = null } = {}) {
  jest.resetModules();
  const { DeviceEventEmitter, NativeModules, Platform } = require('react-native');
  const triggerById = new Map([['earlier', {}]]);
  Platform.OS = os;
  NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelTriggerNotifications: async () => triggerById.clear(),
    createChannel: async () => {},
    createTriggerNotification: async ({ id }, trigger) => triggerById.set(id, trigger),
    getInitialNotification: async () => initialNotification,
    getNotificationSettings: async () => ({ authorizationStatus: -1 }),
  };
  const notifications = require('./notifications').createNotifications();
  return { notifications, triggerById, emitter: DeviceEventEmitter };
}

test.each(['ios', 'android'])('on %s, new reminders replace the earlier ones', async (os) => {
  const { notifications, triggerById } = setUpNotifications(os);
  await notifications.replaceReminders([buildReminder()], 'Reminders');
  expect([...triggerById.keys()]).toEqual(['reminder-1']);
});

test('an iOS permission that was never requested counts as missing', async () => {
  expect(await setUpNotifications('ios').notifications.hasPermission()).toBe(false);
});

test('a tap on iOS before the app was listening is reported', () => {
  const { notifications, emitter } = setUpNotifications('ios');
  const event = { type: PRESS_EVENT_TYPE, detail: { notification: TAPPED_NOTIFICATION } };
  emitter.emit('app.notifee.notification-event-background', event);
  const onOpen = jest.fn();

  notifications.onReminderOpen(onOpen);

  expect(onOpen).toHaveBeenCalledWith('s1');
});

test('the tap that launched the app on Android is reported', async () => {
  const initialNotification = { notification: TAPPED_NOTIFICATION };
  const { notifications } = setUpNotifications('android', { initialNotification });
  const onOpen = jest.fn();

  notifications.onReminderOpen(onOpen);
  await new Promise(setImmediate);

  expect(onOpen).toHaveBeenCalledWith('s1');
});
