import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import countdownSound from '../../../assets/sounds/countdown.wav';
import stepStartSound from '../../../assets/sounds/stepStart.wav';
import workoutCompleteSound from '../../../assets/sounds/workoutComplete.wav';

const SOUND_BY_CUE = {
  countdown: countdownSound,
  stepStart: stepStartSound,
  workoutComplete: workoutCompleteSound,
};

const playerByCue = new Map();

/** Short beeps over whatever the rider is listening to. */
export const audio = {
  /** Loads the sounds, so that the first beep is on time. */
  async prepare() {
    await setAudioModeAsync({
      interruptionMode: 'mixWithOthers',
      playsInSilentMode: true,
      shouldPlayInBackground: true,
    });
    for (const [cue, sound] of Object.entries(SOUND_BY_CUE)) {
      if (!playerByCue.has(cue)) playerByCue.set(cue, createAudioPlayer(sound));
    }
  },

  /** @param {import('../../recording/types').RideCue} cue Silent before `prepare` has finished. */
  async playCue(cue) {
    // A player stays at the end of its sound.
    await playerByCue.get(cue)?.seekTo(0);
    playerByCue.get(cue)?.play();
  },

  release() {
    playerByCue.forEach((player) => player.release());
    playerByCue.clear();
  },
};
