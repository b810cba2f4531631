import { Platform, Vibration } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

const PULSE_MS = 400;
const PULSE_GAP_MS = 200;

// An iOS pattern lists only the waits, because each of its pulses lasts about `PULSE_MS`.
function buildPattern(pulseCount) {
  const waitsMs = [0, ...Array(pulseCount - 1).fill(PULSE_GAP_MS)];
  return Platform.OS === 'android'
    ? waitsMs.flatMap((waitMs) => [waitMs, PULSE_MS])
    : waitsMs.map((waitMs) => waitMs && waitMs + PULSE_MS);
}

/** The system's haptic patterns. */
export const haptics = {
  playSelection: () => trigger('selection'),
  playSuccess: () => trigger('notificationSuccess'),
  playWarning: () => trigger('notificationWarning'),
  /** @param {number} pulseCount Uses the motor, as iOS plays no haptic while the screen is locked. */
  vibrate: (pulseCount) => Vibration.vibrate(buildPattern(pulseCount)),
};
