import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useDevices } from '../../hooks/useDevices';
import { restoreRide } from '../../store';

/**
 * Looks for a ride that the app was killed during, whenever the screen gains focus.
 *
 * @returns {{ ride: import('../../recording/ride').Ride | null, reloadRide: () => Promise<void> }}
 */
export function useUnfinishedRide() {
  const dispatch = useDispatch();
  const devices = useDevices();
  const [ride, setRide] = useState(null);

  // A journal that cannot be read stays on disk for the next attempt.
  const reloadRide = useCallback(
    () => dispatch(restoreRide(devices)).then(setRide, () => setRide(null)),
    [devices, dispatch],
  );

  useFocusEffect(
    useCallback(() => {
      reloadRide();
      return () => setRide(null);
    }, [reloadRide]),
  );

  return { ride, reloadRide };
}
