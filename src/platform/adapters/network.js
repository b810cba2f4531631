import NetInfo from '@react-native-community/netinfo';

// The default reachability probe polls a third party. A failed API call tells the app as much.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the connection once on subscription, then on each change. Unknown counts as online. */
export const network = {
  subscribe: (onChange) =>
    NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
};
