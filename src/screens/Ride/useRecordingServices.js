import { useEffect } from 'react';
import { useServices } from '../../platform/services';

/** @param {Promise<unknown>} request To the system. The recording goes on if it is refused. */
export const ignoreRefusal = (request) => void Promise.allSettled([request]);

/** Keeps the screen on and the audio ready. Unmounting also stops the foreground service. */
export function useRecordingServices() {
  const { audio, foregroundService, keepAwake } = useServices();
  useEffect(() => {
    ignoreRefusal(keepAwake.activate());
    ignoreRefusal(audio.prepare());
    return () => {
      ignoreRefusal(keepAwake.deactivate());
      ignoreRefusal(foregroundService.stop());
      audio.release();
    };
  }, [audio, foregroundService, keepAwake]);
}
