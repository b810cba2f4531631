import { createContext, useContext, useSyncExternalStore } from 'react';

export const RideContext = createContext(null);

/** @returns {import('../../recording/ride').Ride} */
export function useRide() {
  return useContext(RideContext);
}

/**
 * Re-renders the caller only when the selected value changes.
 *
 * @template Value
 * @param {(snapshot: import('../../recording/types').RideSnapshot) => Value} selectValue Returns a
 *   primitive, or an object that the snapshot holds.
 * @returns {Value}
 */
export function useRideValue(selectValue) {
  const { subscribe, getSnapshot } = useRide();
  return useSyncExternalStore(subscribe, () => selectValue(getSnapshot()));
}
