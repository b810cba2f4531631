import { useLayoutEffect } from 'react';
import { useStore } from 'react-redux';
import { setWordingSport } from '../../i18n/sportWording';
import { selectSport } from '../../store';

/**
 * Words the app for a sport that no plan has yet, until the calling screen closes.
 *
 * @param {import('@peakward/training').Sport} sport
 */
export function useSportWording(sport) {
  const store = useStore();
  useLayoutEffect(() => {
    setWordingSport(sport);
    return () => setWordingSport(selectSport(store.getState()));
  }, [sport, store]);
}
