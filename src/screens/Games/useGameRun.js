import { useSelector } from 'react-redux';
import { api } from '../../api';
import { findGameRoute } from '../../games/routes';
import { selectActivityById, selectGameRunById } from '../../store';

/**
 * The game of a ride: from the cache, or from the server if the ride is older than the cache.
 *
 * @param {string} rideId The id under which the ride was recorded, or that of its activity.
 * @returns {{ run: import('../../games/types').GameRun | undefined, isMissing: boolean, query: object }}
 *   Without `run` and `isMissing`, `query` is loading or has failed.
 */
export function useGameRun(rideId) {
  const cachedRun = useSelector((state) => selectGameRunById(state, rideId));
  const isRideCached = useSelector((state) => Boolean(selectActivityById(state, rideId)));
  const skip = Boolean(cachedRun) || isRideCached;
  const query = api.endpoints.getGameRun.useQuery({ runId: rideId }, { skip });
  const fetchedRun = query.currentData?.gameRun;
  const run = cachedRun ?? (findGameRoute(fetchedRun?.routeId) && fetchedRun);
  return { run, isMissing: !run && (skip || query.isSuccess), query };
}
