import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useDevices } from '../../hooks/useDevices';
import { prepareRide, restoreRide, rideClosed, rideOpened } from '../../store';

/**
 * @typedef {{
 *   sessionId?: string, isManual?: boolean, isRestored?: boolean, outdoor?: object, groupRide?: object
 * }} RideOptions
 */

/**
 * Runs a ride for as long as the caller is mounted. Android may destroy the screens and keep the
 * process, so unmounting closes the ride, and the next launch finds it unfinished.
 *
 * @param {RideOptions} options
 * @returns {import('../../recording/ride').Ride | null} Null until it has loaded.
 */
export function useOpenRide({ sessionId, isManual, isRestored, outdoor, groupRide }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const devices = useDevices();
  const [ride, setRide] = useState(null);

  useEffect(() => {
    dispatch(rideOpened());
    const loadRide = isRestored
      ? restoreRide(devices)
      : prepareRide({ sessionId, isManual, outdoor, groupRide }, devices);
    // A journal that cannot be read stays on disk, and Today offers it again.
    const loading = dispatch(loadRide).catch(() => null);
    loading.then((loadedRide) => {
      if (!loadedRide) navigation.goBack();
      loadedRide?.resume();
      setRide(loadedRide);
    });
    return () => {
      loading.then((loadedRide) => loadedRide?.close());
      dispatch(rideClosed());
    };
  }, [devices, dispatch, groupRide, isManual, isRestored, navigation, outdoor, sessionId]);

  return ride;
}
