import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { lockAsync } from 'expo-screen-orientation';
import { speak } from 'expo-speech';
import { Platform, Vibration } from 'react-native';
import { audio } from './audio';
import { haptics } from './haptics';
import { orientation } from './orientation';
import { speech } from './speech';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({ seekTo: jest.fn(), play: jest.fn(), release: jest.fn() })),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-screen-orientation', () => ({
  lockAsync: jest.fn(),
  OrientationLock: { DEFAULT: 'default', PORTRAIT_UP: 'portraitUp' },
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('../../../assets/sounds/countdown.wav', () => 'countdown.wav');
jest.mock('../../../assets/sounds/stepStart.wav', () => 'stepStart.wav');
jest.mock('../../../assets/sounds/workoutComplete.wav', () => 'workoutComplete.wav');

afterEach(() => {
  audio.release();
  jest.clearAllMocks();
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

test('rotation is allowed and then locked to portrait again', () => {
  orientation.allowRotation();
  orientation.lockPortrait();
  expect(lockAsync.mock.calls).toEqual([['default'], ['portraitUp']]);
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
