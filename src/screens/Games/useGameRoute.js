import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { findGameRoute } from '../../games/routes';
import { convertRouteText } from '../../games/routes/convertRouteText';
import { selectRider } from '../../store';

/**
 * @param {string} routeId
 * @returns {import('../../games/routes/types').GameRoute} With its texts in the rider's units.
 */
export function useGameRoute(routeId) {
  const { units } = useSelector(selectRider);
  return useMemo(() => convertRouteText(findGameRoute(routeId), units), [routeId, units]);
}
