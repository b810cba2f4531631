import { AppState } from 'react-native';
import { toLocalDate } from '../format';
import { connectionChanged, dateChanged, selectIsOnline, selectToday } from './deviceSlice';
import { refreshRiderState } from './syncActions';

/**
 * Tells the store when the date or the connection changes, and refreshes on return to the app.
 *
 * @param {import('@reduxjs/toolkit').EnhancedStore} store
 * @param {import('../platform/services').Services} services
 * @returns {() => void} Stops watching.
 */
export function watchDevice({ dispatch, getState }, { clock, network }) {
  function updateDate() {
    const today = toLocalDate(clock.now());
    if (today !== selectToday(getState())) dispatch(dateChanged(today));
  }

  const unsubscribeClock = clock.subscribe(updateDate);
  const unsubscribeNetwork = network.subscribe((isOnline) => {
    if (isOnline !== selectIsOnline(getState())) dispatch(connectionChanged(isOnline));
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    updateDate();
    dispatch(refreshRiderState());
  });

  return () => {
    unsubscribeClock();
    unsubscribeNetwork();
    appStateSubscription.remove();
  };
}
