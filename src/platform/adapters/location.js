import { isInRange } from '@peakward/training';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';

const WATCH_OPTIONS = {
  accuracy: { android: 'high', ios: 'best' },
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  showsBackgroundLocationIndicator: true,
  // The system's dialog would reopen each time that closing it brought the app back.
  showLocationDialog: false,
  forceRequestLocation: true,
};

const ACCESS_BY_IOS_STATUS = { granted: 'granted', disabled: 'off' };
const ALTITUDE_RANGE_M = { min: -500, max: 9000 };

async function getAccess({ canPrompt }) {
  if (Platform.OS === 'ios') {
    return ACCESS_BY_IOS_STATUS[await Geolocation.requestAuthorization('whenInUse')] ?? 'denied';
  }
  // Android 12 and later ignore a request for the precise location alone.
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  if (canPrompt) {
    await PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  }
  return (await PermissionsAndroid.check(ACCESS_FINE_LOCATION)) ? 'granted' : 'denied';
}

// iOS marks a missing value with a negative number, and Android with an accuracy of 0.
function toFix({ coords, timestamp }) {
  const { latitude, longitude, accuracy, altitude, altitudeAccuracy, speed } = coords;
  return {
    latitude,
    longitude,
    timeMs: timestamp,
    accuracyM: accuracy > 0 ? accuracy : Infinity,
    altitudeM: altitudeAccuracy > 0 && isInRange(altitude, ALTITUDE_RANGE_M) ? altitude : null,
    speedMps: speed >= 0 ? speed : null,
  };
}

function getAccessAfterError({ code }) {
  if (code === PositionError.PERMISSION_DENIED) return 'denied';
  // iOS also reports an error when it merely has no position for the moment.
  return Platform.OS === 'android' ? 'off' : 'granted';
}

/** @type {import('../../recording/gps/types').LocationService} */
export const location = {
  subscribe({ onFix, onAccess }) {
    let isSubscribed = true;
    let access = 'unknown';
    let watchId = null;

    function reportAccess(nextAccess) {
      if (nextAccess !== access) onAccess(nextAccess);
      access = nextAccess;
    }

    function handlePosition(position) {
      reportAccess('granted');
      onFix(toFix(position));
    }

    // A watch that failed at its start stays silent, so a change of access needs a new one.
    async function startWatch(options) {
      const nextAccess = await getAccess(options).catch(() => 'denied');
      if (!isSubscribed || nextAccess === access) return;
      Geolocation.clearWatch(watchId);
      watchId = null;
      reportAccess(nextAccess);
      if (nextAccess !== 'granted') return;
      const handleError = (error) => reportAccess(getAccessAfterError(error));
      watchId = Geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
    }

    const handleAppState = (appState) => appState === 'active' && startWatch({ canPrompt: false });
    const subscriptions = [AppState.addEventListener('change', handleAppState)];
    // Android's quick settings switch location on without making the app inactive.
    if (Platform.OS === 'android') {
      subscriptions.push(AppState.addEventListener('focus', () => handleAppState('active')));
    }
    startWatch({ canPrompt: true });

    return function unsubscribe() {
      isSubscribed = false;
      subscriptions.forEach((subscription) => subscription.remove());
      Geolocation.clearWatch(watchId);
      watchId = null;
    };
  },
};
