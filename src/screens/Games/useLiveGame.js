import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';
import { createLiveGame } from '../../games/liveGame';
import { findGameRoute, GAME_ROUTES } from '../../games/routes';
import { convertRouteText } from '../../games/routes/convertRouteText';
import { pickSecretRoute } from '../../games/secretStage';
import { selectGameRuns, selectRider } from '../../store';

/** @import { LiveGame } from '../../games/liveGame' */

export const GameContext = createContext(null);

function openGame(ride, choice, state) {
  const savedGame = ride.getSavedGame();
  const { mode, routeId } = savedGame ?? choice ?? {};
  const route =
    mode === 'secret' && !savedGame
      ? pickSecretRoute(GAME_ROUTES, selectGameRuns(state), Math.random())
      : findGameRoute(routeId);
  if (!route) return null;
  return createLiveGame(ride, { mode, route: convertRouteText(route, selectRider(state).units) });
}

/**
 * Plays the chosen game, or the one that a restored ride holds, while the caller is mounted.
 *
 * @param {import('../../recording/ride').Ride} ride
 * @param {{ mode: 'secret' | 'explore', routeId: string }} [choice] Secret Stage picks its own route.
 * @returns {LiveGame | null}
 */
export function useLiveGame(ride, choice) {
  const store = useStore();
  const [game] = useState(() => openGame(ride, choice, store.getState()));
  useEffect(() => game?.subscribeToRide(), [game]);
  return game;
}

/** @returns {LiveGame} */
export function useGame() {
  return useContext(GameContext);
}

/**
 * Re-renders the caller only when the selected value changes.
 *
 * @template Value
 * @param {(game: object, route: import('../../games/routes/types').GameRoute) => Value} selectValue
 *   Returns a primitive, or an object that the game or the route holds.
 * @returns {Value}
 */
export function useGameValue(selectValue) {
  const { subscribe, getSnapshot, route } = useGame();
  return useSyncExternalStore(subscribe, () => selectValue(getSnapshot(), route));
}
