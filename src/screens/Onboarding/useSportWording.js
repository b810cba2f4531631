import { useLayoutEffect } from 'react';
import { useStore } from 'react-redux';
import { setWordingSport } from '../../i18n/sportWording';
import { selectSport } from '../../store';

/**
 * Selects the translations of `sport`, which no plan has yet, until the calling screen unmounts.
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
