import { speak, stop } from 'expo-speech';

/** The system's voice. Texts are spoken one after another. */
export const speech = {
  /** @param {string} text */
  speak: (text) =>
    // With an audio session of its own, iOS lowers the user's music while it speaks.
    speak(text, { language: 'en-GB', useApplicationAudioSession: false }),
  stop: () => stop(),
};
