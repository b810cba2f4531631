import { setWordingSport } from '../i18n/sportWording';
import { selectSport } from './sportSelectors';

/**
 * Switches the app's wording whenever the plan's sport changes, before the screens render again.
 *
 * @param {import('@reduxjs/toolkit').EnhancedStore} store
 * @returns {() => void} Unsubscribes.
 */
export function syncWordingWithSport(store) {
  let sport = selectSport(store.getState());
  setWordingSport(sport);
  return store.subscribe(() => {
    const nextSport = selectSport(store.getState());
    if (nextSport === sport) return;
    sport = nextSport;
    setWordingSport(sport);
  });
}
