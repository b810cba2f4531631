import { clampNumber } from '@peakward/training';
import { openJournal, readJournal } from './journal.js';
import { addOutdoorResults } from './outdoor/results.js';
import { createRecorder } from './recorder.js';
import { listRideIds, readRide, saveFinishedRide } from './rideFiles.js';
import { applyEvent, createRideState } from './rideState.js';
import { buildFinishedRide } from './rideViews.js';
import { SETTING_RANGES } from './targets.js';

/** @import { FileStorage, FinishedRide, RideCue, RideSetup, RideSnapshot } from './types.js' */

const TEST_WORKOUT_IDS = ['ftpTest', 'paceTest'];

/**
 * @typedef {object} RideDependencies
 * @property {string} riderId
 * @property {FileStorage} fileStorage
 * @property {import('../bluetooth/deviceManager.js').DeviceManager} devices
 * @property {{ now: () => number }} clock
 * @property {import('./gps/types.js').LocationService} [location] For an outdoor ride.
 * @property {(cue: RideCue) => void} [onCue]
 */

/**
 * @typedef {object} Ride
 * @property {RideSetup} setup
 * @property {(listener: () => void) => () => void} subscribe
 * @property {() => RideSnapshot} getSnapshot
 * @property {() => void} resume Also starts the ride.
 * @property {() => void} pause
 * @property {() => void} skipStep
 * @property {(durationS: number) => void} extendStep
 * @property {(mode: 'erg' | 'gradient') => void} setMode
 * @property {(deltaPct: number) => void} changeIntensity Scales the steps' targets.
 * @property {(deltaW: number) => void} changePower On a free ride, and after the last step.
 * @property {(deltaPct: number) => void} changeGrade In gradient mode.
 * @property {(game: object, roadGradePct: number | null) => void} saveGame Into the journal.
 * @property {() => object | undefined} getSavedGame
 * @property {() => Promise<FinishedRide>} finish Saves the ride as a file, once. If it rejects,
 *   the ride is paused and intact.
 * @property {() => Promise<void>} discard
 * @property {() => void} close Stops recording, and leaves the journal for `findUnfinishedRide`.
 */

function assembleRide(state, journal, dependencies) {
  const recorder = createRecorder({ ...dependencies, state, journal });
  const { subscribe, getSnapshot, resume, pause, applyCommand } = recorder;
  let saving = null;

  function changeSetting(name, delta, { min, max }) {
    applyCommand(() => [
      'settings',
      { [name]: clampNumber(state.settings[name] + delta, min, max) },
    ]);
  }

  function closeRide() {
    pause();
    recorder.end();
  }

  async function saveRide() {
    pause();
    if (!getSnapshot().canSave) {
      throw new Error(`durationS of ${state.durationS} is too short for an activity.`);
    }
    const finishedRide = state.setup.outdoor
      ? addOutdoorResults(buildFinishedRide(state), state)
      : buildFinishedRide(state);
    await saveFinishedRide(dependencies, finishedRide);
    recorder.end();
    // The ride is safe by now, and `findUnfinishedRide` removes a journal that is left over.
    await Promise.allSettled([journal.remove()]);
    return finishedRide;
  }

  return {
    setup: state.setup,
    subscribe,
    getSnapshot,
    resume,
    pause,
    close: closeRide,
    skipStep: () => applyCommand(() => ['skip']),
    extendStep: (durationS) => applyCommand(() => ['extend', durationS]),
    setMode: (mode) => applyCommand(() => ['settings', { mode }]),
    changeIntensity: (deltaPct) =>
      changeSetting('intensityPct', deltaPct, SETTING_RANGES.intensityPct),
    changePower: (deltaW) => changeSetting('freePowerW', deltaW, SETTING_RANGES.freePowerW),
    changeGrade: (deltaPct) => changeSetting('gradeOffsetPct', deltaPct, SETTING_RANGES.gradePct),
    saveGame(game, roadGradePct) {
      // Not a command, which would run the ERG regulator a second time within its second.
      recorder.recordEvent(['settings', { game, roadGradePct }]);
      journal.flush();
    },
    getSavedGame: () => state.settings.game,
    finish() {
      // A second write would truncate the file, which by then is the ride's only copy.
      saving ??= saveRide().catch((error) => {
        saving = null;
        throw error;
      });
      return saving;
    },
    async discard() {
      closeRide();
      await journal.remove();
    },
  };
}

/**
 * @param {object} options
 * @param {string} options.id Becomes the activity's id, so that it is stored only once.
 * @param {import('../../packages/training/src/types.js').Session | null} [options.session] Null
 *   for a free ride.
 * @param {number | null} [options.ftpW]
 * @param {number | null} [options.weightKg]
 * @param {boolean} [options.isManual] Runs the timer and the steps, and ignores every device.
 * @param {import('./types.js').OutdoorSetup} [options.outdoor] Absent indoors.
 * @param {RideSetup['groupRide']} [options.groupRide]
 * @param {RideDependencies} dependencies
 * @returns {Ride} With the status `ready`.
 */
export function createRide(
  { id, session = null, ftpW = null, weightKg = null, isManual = false, outdoor, groupRide },
  dependencies,
) {
  const setup = {
    id,
    sessionId: session?.id ?? null,
    intervals: session?.intervals ?? [],
    isFtpTest: TEST_WORKOUT_IDS.includes(session?.workout?.id),
    isManual,
    ftpW,
    weightKg,
    outdoor,
    groupRide: groupRide && { id: groupRide.id, name: groupRide.name },
  };
  const journal = openJournal(dependencies, id);
  journal.addEntry(['setup', setup]);
  return assembleRide(createRideState(setup), journal, dependencies);
}

/**
 * Restores a ride that the app was killed during, and removes journals with nothing to restore.
 * Call it only while no ride is open.
 *
 * @param {RideDependencies} dependencies
 * @returns {Promise<Ride | null>} With the status `paused`.
 */
export async function findUnfinishedRide(dependencies) {
  for (const rideId of await listRideIds(dependencies, 'journals')) {
    const { setup, events, nextSequence } = await readJournal(dependencies, rideId);
    const journal = openJournal(dependencies, rideId, nextSequence);
    const hasSamples = setup !== null && events.some(([type]) => type === 'sample');
    if (hasSamples && !(await readRide(dependencies, 'finished', rideId))) {
      const state = createRideState(setup);
      events.forEach((event) => applyEvent(state, event));
      return assembleRide(state, journal, dependencies);
    }
    await journal.remove();
  }
  return null;
}
