import { speak } from 'expo-speech';
import { AppState, PermissionsAndroid, Platform, Vibration } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { haptics } from './haptics';
import { location } from './location';
import { speech } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  PositionError: { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2 },
  default: {
    requestAuthorization: jest.fn(),
    watchPosition: jest.fn(() => 7),
    clearWatch: jest.fn(),
  },
}));

const COORDS = {
  latitude: 51.4,
  longitude: -0.2,
  accuracy: 5,
  altitude: 40,
  altitudeAccuracy: 3,
  speed: 3,
};

const flushPromises = () => new Promise(setImmediate);

async function subscribeOn(os, { status = 'granted' } = {}) {
  jest.replaceProperty(Platform, 'OS', os);
  Geolocation.requestAuthorization.mockResolvedValue(status);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(status === 'granted');
  const addListener = jest
    .spyOn(AppState, 'addEventListener')
    .mockReturnValue({ remove: jest.fn() });
  const listeners = { onFix: jest.fn(), onAccess: jest.fn() };
  const unsubscribe = location.subscribe(listeners);
  await flushPromises();

  async function returnToForeground() {
    addListener.mock.calls.findLast(([type]) => type === 'change')[1]('active');
    await flushPromises();
  }
  const [reportPosition, reportError, options] = Geolocation.watchPosition.mock.lastCall ?? [];
  return { ...listeners, unsubscribe, returnToForeground, reportPosition, reportError, options };
}

afterEach(() => jest.clearAllMocks());

test('the watch asks for a precise fix every second, however short the distance', async () => {
  const { options } = await subscribeOn('android');
  expect(options).toMatchObject({
    accuracy: { android: 'high', ios: 'best' },
    distanceFilter: 0,
    interval: 1000,
    fastestInterval: 1000,
  });
});

test("iOS's negative markers become missing values", async () => {
  const { onFix, reportPosition } = await subscribeOn('ios');
  reportPosition({ timestamp: 1000, coords: { ...COORDS, altitudeAccuracy: -1, speed: -1 } });
  expect(onFix).toHaveBeenCalledWith({
    latitude: 51.4,
    longitude: -0.2,
    timeMs: 1000,
    accuracyM: 5,
    altitudeM: null,
    speedMps: null,
  });
});

test.each([
  ['ios', 'restricted', 'denied'],
  ['ios', 'disabled', 'off'],
  ['android', 'denied', 'denied'],
])('on %s the status %s is reported as %s, without a watch', async (os, status, access) => {
  const { onAccess } = await subscribeOn(os, { status });
  expect(onAccess.mock.calls).toEqual([[access]]);
  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});

test('a permission granted in the settings starts the watch without another prompt', async () => {
  const { returnToForeground } = await subscribeOn('android', { status: 'denied' });
  PermissionsAndroid.check.mockResolvedValue(true);
  await returnToForeground();
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledTimes(1);
});

test('a running watch survives a return to the foreground', async () => {
  const { returnToForeground } = await subscribeOn('ios');
  await returnToForeground();
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});

test("a watch that failed on Android's location switch is started again", async () => {
  const { onAccess, reportError, returnToForeground } = await subscribeOn('android');
  reportError({ code: 2 });
  await returnToForeground();
  expect(onAccess.mock.calls).toEqual([['granted'], ['off'], ['granted']]);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
});

test('a moment without a position on iOS is no loss of access', async () => {
  const { onAccess, reportError } = await subscribeOn('ios');
  reportError({ code: 2 });
  expect(onAccess.mock.calls).toEqual([['granted']]);
});

test('unsubscribing clears the watch', async () => {
  const { unsubscribe } = await subscribeOn('ios');
  unsubscribe();
  expect(Geolocation.clearWatch).toHaveBeenLastCalledWith(7);
});

test('speech uses an audio session that lowers other audio', () => {
  speech.speak('Paused.');
  expect(speak).toHaveBeenCalledWith(
    'Paused.',
    expect.objectContaining({ useApplicationAudioSession: false }),
  );
});

test.each([
  ['android', [0, 400, 200, 400]],
  ['ios', [0, 600]],
])('two pulses on %s are the pattern %j', (os, pattern) => {
  jest.replaceProperty(Platform, 'OS', os);
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  haptics.vibrate(2);
  expect(vibrate).toHaveBeenCalledWith(pattern);
});
