import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { api } from '../../api';

/** @returns {object | undefined} The group ride that the rider is in, reloaded on each focus. */
export function useCurrentGroupRide() {
  const [loadMembership, { data }] = api.endpoints.getCurrentGroupRide.useLazyQuery();
  useFocusEffect(useCallback(() => void loadMembership(), [loadMembership]));
  return data?.membership?.ride;
}
