import notifee from '@notifee/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync } from 'expo-screen-orientation';
import { Platform } from 'react-native';
import { audio } from './audio';
import { foregroundService } from './foregroundService';
import { keepAwake } from './keepAwake';
import { orientation } from './orientation';

jest.mock('@notifee/react-native', () => ({
  AndroidForegroundServiceType: {
    FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE: 'connectedDevice',
    FOREGROUND_SERVICE_TYPE_LOCATION: 'location',
  },
  AndroidImportance: { LOW: 'low' },
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  registerForegroundService: jest.fn(),
  requestPermission: jest.fn(),
}));
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({ seekTo: jest.fn(), play: jest.fn(), release: jest.fn() })),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-screen-orientation', () => ({
  lockAsync: jest.fn(),
  OrientationLock: { DEFAULT: 'default', PORTRAIT_UP: 'portraitUp' },
}));
jest.mock('../../../assets/sounds/countdown.wav', () => 'countdown.wav');
jest.mock('../../../assets/sounds/stepStart.wav', () => 'stepStart.wav');
jest.mock('../../../assets/sounds/workoutComplete.wav', () => 'workoutComplete.wav');

const TEXTS = { channelName: 'Rides', title: 'Recording', body: 'Tap to return' };

afterEach(() => {
  audio.release();
  jest.clearAllMocks();
});

test('Android runs a foreground service of the connected-device type', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await foregroundService.start(TEXTS);
  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: ['connectedDevice'],
  });
});

test('an outdoor recording asks for the service types that it names', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await foregroundService.start(TEXTS, ['location']);
  const { android } = notifee.displayNotification.mock.lastCall[0];
  expect(android.foregroundServiceTypes).toEqual(['location']);
});

test('iOS shows no notification for a ride', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await foregroundService.start(TEXTS);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test("beeps mix with the rider's music", async () => {
  await audio.prepare();
  expect(setAudioModeAsync.mock.lastCall[0].interruptionMode).toBe('mixWithOthers');
});

test('a cue plays its own sound from the start', async () => {
  await audio.prepare();
  await audio.playCue('stepStart');
  const index = createAudioPlayer.mock.calls.findIndex(([sound]) => sound === 'stepStart.wav');
  const player = createAudioPlayer.mock.results[index].value;
  expect(player.seekTo).toHaveBeenCalledWith(0);
  expect(player.play).toHaveBeenCalledTimes(1);
});

test('keep-awake releases the tag that it took', () => {
  keepAwake.activate();
  keepAwake.deactivate();
  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.lastCall[0]);
});

test('rotation is allowed and then locked to portrait again', () => {
  orientation.allowRotation();
  orientation.lockPortrait();
  expect(lockAsync.mock.calls).toEqual([['default'], ['portraitUp']]);
});
