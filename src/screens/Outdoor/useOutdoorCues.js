import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../../platform/services';
import { createCueDetector } from '../../recording/outdoor/cueDetector';
import { selectOutdoorOptions } from '../../store';
import { describeCue } from './cueText';

/** Told apart by feel. Every other cue is one pulse. */
const PULSE_COUNT_BY_CUE = { step: 2, complete: 3 };

/**
 * Speaks and vibrates a ride's cues. It listens to the ride itself, because a locked phone may not
 * render.
 *
 * @param {import('../../recording/ride').Ride} ride
 */
export function useOutdoorCues(ride) {
  const store = useStore();
  const { haptics, speech } = useServices();

  useEffect(() => {
    const detectCues = createCueDetector(ride.setup);

    function announceCues() {
      const snapshot = ride.getSnapshot();
      const cues = detectCues(snapshot);
      if (cues.length === 0) return;
      haptics.vibrate(Math.max(...cues.map((cue) => PULSE_COUNT_BY_CUE[cue] ?? 1)));
      if (!selectOutdoorOptions(store.getState()).hasVoice) return;
      // Steps that are skipped in quick succession must not queue up.
      if (cues.includes('step')) speech.stop();
      speech.speak(cues.map((cue) => describeCue(cue, ride.setup, snapshot)).join(' '));
    }

    announceCues();
    const unsubscribe = ride.subscribe(announceCues);
    return () => {
      unsubscribe();
      speech.stop();
    };
  }, [haptics, ride, speech, store]);
}
