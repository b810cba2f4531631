import { createSnapshotStore } from '../bluetooth/snapshotStore.js';
import { describeSecond } from './describeSecond.js';
import { advanceExplore, startExplore } from './explore.js';
import { getGradePct } from './road.js';
import { advanceSecretStage, startSecretStage } from './secretStage.js';

/**
 * @import { GameRoute } from './routes/types.js'
 * @import { Game } from './types.js'
 */

/** The journal's own interval, so that a checkpoint shares its write with the samples. */
const CHECKPOINT_INTERVAL_S = 5;

const RULES_BY_MODE = {
  secret: { start: startSecretStage, advance: advanceSecretStage },
  explore: { start: startExplore, advance: advanceExplore },
};

/**
 * @typedef {object} LiveGame
 * @property {GameRoute} route
 * @property {(listener: () => void) => () => void} subscribe
 * @property {() => Game} getSnapshot
 * @property {(change: (game: Game) => Game) => void} applyMove Stores the result at once.
 * @property {() => () => void} subscribeToRide Plays until the function that it returns is called.
 */

// Secret Stage leaves the slope alone, because it would give the route away. So does the FTP
// test's effort, whose result must not depend on the road.
function findRoadGradePct(game, route, { isTestStep }) {
  const isOnRoad = game.mode === 'explore' && game.finishS === null && !isTestStep;
  return isOnRoad ? getGradePct(route, game.distanceM) : null;
}

/**
 * Plays a game beside a ride, and keeps it in the ride's journal. A restored ride continues the
 * game that it holds.
 *
 * @param {import('../recording/ride.js').Ride} ride
 * @param {{ mode: Game['mode'], route: GameRoute }} choice
 * @returns {LiveGame}
 */
export function createLiveGame(ride, { mode, route }) {
  const { start, advance } = RULES_BY_MODE[mode];
  let game = ride.getSavedGame() ?? start(route, ride.getSnapshot().plannedS);
  let savedRoadGradePct = null;
  const { subscribe, getSnapshot, publish } = createSnapshotStore(() => game);

  function saveCheckpoint() {
    const snapshot = ride.getSnapshot();
    // A write would bring back the journal of a ride that was saved or discarded.
    if (snapshot.status === 'ended') return;
    savedRoadGradePct = findRoadGradePct(game, route, snapshot);
    ride.saveGame(game, savedRoadGradePct);
  }

  function needsCheckpoint(snapshot) {
    const savedGame = ride.getSavedGame();
    if (!savedGame || findRoadGradePct(game, route, snapshot) !== savedRoadGradePct) return true;
    // A ride pauses before it is saved, so this also stores the final second.
    if (snapshot.status !== 'riding') return game !== savedGame;
    const countIntervals = ({ elapsedS }) => Math.floor(elapsedS / CHECKPOINT_INTERVAL_S);
    return countIntervals(game) > countIntervals(savedGame);
  }

  function advanceToRideTime() {
    const snapshot = ride.getSnapshot();
    while (game.elapsedS < snapshot.durationS) {
      game = advance(game, route, describeSecond(ride.setup, snapshot, game.elapsedS));
    }
    if (needsCheckpoint(snapshot)) saveCheckpoint();
    publish();
  }

  return {
    route,
    subscribe,
    getSnapshot,
    applyMove(change) {
      game = change(game);
      saveCheckpoint();
      publish();
    },
    subscribeToRide() {
      advanceToRideTime();
      return ride.subscribe(advanceToRideTime);
    },
  };
}
