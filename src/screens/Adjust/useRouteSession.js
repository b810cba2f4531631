import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { selectSessionById } from '../../store';

/**
 * @returns {import('@peakward/training').Session} The route's session as it was when the sheet
 *   opened. A replan may remove it while the sheet is still closing.
 */
export function useRouteSession() {
  const { sessionId } = useRoute().params;
  const store = useStore();
  const [session] = useState(() => selectSessionById(store.getState(), sessionId));
  return session;
}
