import { useEffect, useState } from 'react';
import { useServices } from '../../platform/services';
import { createGpsReceiver } from '../../recording/gps/receiver';

/** A lost signal sends no update of its own. */
const POLL_INTERVAL_MS = 2000;

/**
 * Asks for the location permission, and runs GPS while the caller is mounted, so that it has a
 * position by the start.
 *
 * @param {'run' | 'cycle'} sport
 * @returns {Pick<import('../../recording/gps/receiver').GpsState, 'signal' | 'reading'>}
 */
export function useGpsPreview(sport) {
  const { clock, location } = useServices();
  const [state, setState] = useState({ signal: 'unknown', reading: null });

  useEffect(() => {
    const gps = createGpsReceiver(sport, { clock, location });
    const readState = () => setState(gps.getState());
    const unsubscribe = gps.subscribe(readState);
    const timer = setInterval(readState, POLL_INTERVAL_MS);
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, [clock, location, sport]);

  return state;
}
