import { useEffect, useState, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { createGroupConnection } from '../../groupRide/groupConnection';
import { useServices } from '../../platform/services';
import { selectIsOnline } from '../../store';
import { selectToken } from '../../store/authSlice';

/** @import { GroupConnection, GroupSnapshot } from '../../groupRide/groupConnection' */

/**
 * Stays connected to a group ride while the caller is mounted and the phone is online.
 *
 * @param {string} rideId Read once.
 * @returns {GroupConnection}
 */
export function useGroupConnection(rideId) {
  const { baseUrl } = useServices().http;
  const token = useSelector(selectToken);
  const isOnline = useSelector(selectIsOnline);
  const [connection] = useState(() => createGroupConnection({ baseUrl, rideId }));

  useEffect(() => {
    if (!token || !isOnline) return undefined;
    connection.connect(token);
    return () => void connection.disconnect();
  }, [connection, isOnline, token]);

  return connection;
}

/**
 * @param {GroupConnection} connection
 * @returns {GroupSnapshot}
 */
export function useGroupSnapshot({ subscribe, getSnapshot }) {
  return useSyncExternalStore(subscribe, getSnapshot);
}
