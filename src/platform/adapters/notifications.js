import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

const isGranted = ({ authorizationStatus }) => authorizationStatus > AuthorizationStatus.DENIED;

function scheduleReminder({ id, timestampMs, title, body, sessionId }) {
  const android = {
    channelId: CHANNEL_ID,
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
  };
  return notifee.createTriggerNotification(
    { id, title, body, data: { sessionId }, android },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: timestampMs,
      // An exact alarm needs a permission that Google Play reserves for clocks and calendars.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/**
 * Call it once, at launch: notifee needs its background handler before the app has rendered.
 *
 * @returns {import('../accountServices').Notifications}
 */
export function createNotifications() {
  let openListener = null;
  let unreportedSessionId = null;

  function reportOpen(notification) {
    const sessionId = notification?.data?.sessionId;
    if (!sessionId) return;
    if (openListener) openListener(sessionId);
    else unreportedSessionId = sessionId;
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) reportOpen(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the tap that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then((initial) => reportOpen(initial?.notification));
  }

  return {
    hasPermission: async () => isGranted(await notifee.getNotificationSettings()),
    requestPermission: async () => isGranted(await notifee.requestPermission()),
    async replaceReminders(reminders, channelName) {
      await notifee.cancelTriggerNotifications();
      if (reminders.length === 0) return;
      await notifee.createChannel({ id: CHANNEL_ID, name: channelName });
      await Promise.all(reminders.map(scheduleReminder));
    },
    onReminderOpen(onOpen) {
      openListener = onOpen;
      if (unreportedSessionId) onOpen(unreportedSessionId);
      unreportedSessionId = null;
      return () => (openListener = null);
    },
  };
}
