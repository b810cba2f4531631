import notifee from '@notifee/react-native';
import { saveDocuments } from '@react-native-documents/picker';
import { File } from 'expo-file-system';
import { Appearance } from 'react-native';
import { Passkey } from 'react-native-passkey';
import { appearance } from './appearance';
import { downloads } from './downloads';
import { createNotifications } from './notifications';
import { passkeys } from './passkeys';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  saveDocuments: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
  Paths: { cache: 'file:///cache' },
}));
jest.mock('react-native-passkey', () => ({ Passkey: { create: jest.fn(), get: jest.fn() } }));

const PRESS_EVENT_TYPE = 1;

beforeEach(() => jest.clearAllMocks());

describe('passkeys', () => {
  test('complete the credential for the server', async () => {
    Passkey.get.mockResolvedValue({ id: 'abc', response: {} });

    expect(await passkeys.sign({})).toMatchObject({ rawId: 'abc', type: 'public-key' });
  });

  test('give null when the rider cancels', async () => {
    Passkey.create.mockRejectedValue({ error: 'UserCancelled' });

    expect(await passkeys.create({})).toBeNull();
  });

  test('report a phone without a passkey', async () => {
    Passkey.get.mockRejectedValue({ error: 'NoCredentials' });

    await expect(passkeys.sign({})).rejects.toMatchObject({ code: 'noPasskey' });
  });
});

describe('notifications', () => {
  test('cancel the earlier reminders and schedule the new ones', async () => {
    const reminder = { id: 'r', timestampMs: 5000, title: 'Today', body: '', sessionId: 's1' };

    await createNotifications().replaceReminders([reminder], 'Reminders');

    expect(notifee.cancelTriggerNotifications).toHaveBeenCalled();
    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({ data: { sessionId: 's1' } }),
      expect.objectContaining({ timestamp: 5000 }),
    );
  });

  test('report a tap that came before the app was listening', async () => {
    const notifications = createNotifications();
    const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
    const notification = { data: { sessionId: 's1' } };
    await handleEvent({ type: PRESS_EVENT_TYPE, detail: { notification } });
    const onOpen = jest.fn();

    notifications.onReminderOpen(onOpen);

    expect(onOpen).toHaveBeenCalledWith('s1');
  });
});

test('a download that the rider does not save leaves no copy', async () => {
  const file = { exists: true, delete: jest.fn() };
  File.mockImplementation(() => file);
  saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await downloads.saveFile({ url: 'https://api.test', fileName: 'a.zip' })).toBe(false);
  expect(file.delete).toHaveBeenCalled();
});

test('the system appearance removes the override', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  appearance.setScheme('system');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});
