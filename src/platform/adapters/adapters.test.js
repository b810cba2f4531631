import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Appearance, Linking } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { usesMetricSystem } from 'react-native-localize';
import { appearance } from './appearance';
import { browser } from './browser';
import { clock } from './clock';
import { haptics } from './haptics';
import { keyValueStorage } from './keyValueStorage';
import { links } from './links';
import { locale } from './locale';
import { network } from './network';
import { secureStorage } from './secureStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn(), usesMetricSystem: jest.fn() }));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const INVITE_URL = 'https://peakward.example/join/K7QM4XWD';

afterEach(() => jest.useRealTimers());

test('a missing Keychain entry reads as null', async () => {
  getGenericPassword.mockResolvedValue(false);
  expect(await secureStorage.getItem('key')).toBeNull();
});

test('a Keychain entry is stored for this device only', async () => {
  await secureStorage.setItem('key', 'secret');
  expect(setGenericPassword).toHaveBeenCalledWith('key', 'secret', {
    service: 'key',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('key-value storage writes to AsyncStorage', async () => {
  await keyValueStorage.setItem('key', 'value');
  expect(await AsyncStorage.getItem('key')).toBe('value');
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as online: %s', (isConnected, expected) => {
  const onChange = jest.fn();
  network.subscribe(onChange);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  expect(onChange).toHaveBeenCalledWith(expected);
});

test('a phone that does not use the metric system gets imperial units', () => {
  usesMetricSystem.mockReturnValue(false);
  expect(locale.getUnits()).toBe('imperial');
});

test('playSuccess triggers the success pattern', () => {
  haptics.playSuccess();
  expect(trigger).toHaveBeenCalledWith('notificationSuccess');
});

test('the link that launched the app is reported', async () => {
  Linking.getInitialURL.mockResolvedValue(INVITE_URL);

  expect(await links.getInitialUrl()).toBe(INVITE_URL);
});

test('a link that is opened while the app runs is reported', () => {
  const onUrl = jest.fn();
  links.subscribe(onUrl);

  const [, handleEvent] = Linking.addEventListener.mock.lastCall;
  handleEvent({ url: INVITE_URL });

  expect(onUrl).toHaveBeenCalledWith(INVITE_URL);
});

test('a closed authorization browser gives null', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await browser.authorize('https://provider.test', 'peakward://connections')).toBeNull();
});

test('the system appearance removes the override', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  appearance.setScheme('system');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});

test('the clock ticks until it is unsubscribed', () => {
  jest.useFakeTimers();
  const onTick = jest.fn();
  const unsubscribe = clock.subscribe(onTick);
  jest.advanceTimersByTime(60_000);
  unsubscribe();
  jest.advanceTimersByTime(60_000);
  expect(onTick).toHaveBeenCalledTimes(2);
});

test('a connection of unknown type is reported as online', () => {
  const onChange = jest.fn();
  network.subscribe(onChange);

  NetInfo.addEventListener.mock.lastCall[0]({ type: 'unknown', isConnected: false });

  expect(onChange).toHaveBeenCalledWith(true);
});
