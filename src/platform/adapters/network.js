import NetInfo from '@react-native-community/netinfo';

// The default reachability probe polls a third party. A failed API call tells the app as much.
NetInfo.configure({ reachabilityShouldRun: () => false });

// Both native modules report the type `unknown`, such as Android's USB tethering, as not connected.
const isOnline = ({ type, isConnected }) => type === 'unknown' || isConnected !== false;

/** Reports the connection once on subscription, then on each change. Unknown counts as online. */
export const network = {
  subscribe: (onChange) => NetInfo.addEventListener((state) => onChange(isOnline(state))),
};
