import { summarizeSamples } from '@peakward/training';
import { nanoid } from '@reduxjs/toolkit';
import { getSessionTitle } from '../coach';
import { t } from '../i18n';
import { deleteRide, listRideIds, moveRide, readRide } from '../recording/rideFiles';
import { queueActivity } from './activityActions';
import { queueGameRun } from './gameActions';
import { selectPendingCommands } from './outboxSlice';
import { selectUser } from './riderSlice';
import { refusedRidesLoaded } from './rideSlice';
import { selectSessionById } from './selectors';

const getFiles = (state, { fileStorage }) => ({ fileStorage, riderId: selectUser(state).id });

function getAverages(samples) {
  const { avgPowerW, normPowerW, hrAvg } = summarizeSamples(samples);
  return { avgPowerW, normPowerW, hrAvg };
}

/**
 * Shows a finished ride at once, and queues a command that refers to its file. The thunk returns
 * the result of `queueActivity`.
 *
 * @param {import('../recording/types').FinishedRide} ride
 * @param {string} [commandId] The ride's own id, so that the server ignores a second queueing.
 */
export const queueRide =
  ({ input, samples, outdoor, game }, commandId = input.id) =>
  (dispatch, getState) => {
    const session = selectSessionById(getState(), input.sessionId);
    const freeName = t(outdoor ? `outdoor.freeName.${input.sport}` : 'indoor.freeRide');
    const name = input.name ?? (session ? getSessionTitle(session) : freeName);
    const activity = { ...input, name, ...(samples && getAverages(samples)) };
    // The token may have expired during the ride, so the rider comes from the cache.
    const request = { commandId, rideId: input.id, userId: selectUser(getState()).id };
    if (game) dispatch(queueGameRun(input.id, game));
    return dispatch(queueActivity(activity, { samples, request }));
  };

/** Lists the rides that the server refused, which stay on the phone until the rider decides. */
export const loadRefusedRides = () => async (dispatch, getState, services) => {
  const files = getFiles(getState(), services);
  const rideIds = await listRideIds(files, 'refused');
  const rides = await Promise.all(rideIds.map((rideId) => readRide(files, 'refused', rideId)));
  dispatch(refusedRidesLoaded(rides.filter(Boolean).map(({ input }) => input)));
};

/** Queues each finished file that the outbox lacks, as after a kill between the two writes. */
export const queueFinishedRides = () => async (dispatch, getState, services) => {
  const files = getFiles(getState(), services);
  const needsQueueing = (rideId) =>
    selectUser(getState())?.id === files.riderId &&
    selectPendingCommands(getState()).every((command) => command.rideId !== rideId);

  for (const rideId of (await listRideIds(files, 'finished')).filter(needsQueueing)) {
    const ride = await readRide(files, 'finished', rideId);
    if (ride && needsQueueing(rideId)) dispatch(queueRide(ride));
  }
};

/**
 * Sends a ride's command with the samples of its file, then takes the file out of the upload loop.
 * The thunk resolves with the answer of `send`.
 *
 * @param {import('./outboxSlice').Command} command
 * @param {(fields: { samples: object | null }) => Promise<{ data?: object, error?: object }>} send
 */
export const uploadRide =
  ({ rideId, userId }, send) =>
  async (dispatch, _getState, { fileStorage }) => {
    const files = { fileStorage, riderId: userId };
    try {
      // The file is missing if the app was killed just after the server acknowledged it.
      const ride = await readRide(files, 'finished', rideId);
      const answer = await send({ samples: ride?.samples ?? null });
      if (!answer.error) await deleteRide(files, 'finished', rideId);
      else if (answer.error.isRefusal) {
        await moveRide(files, rideId, { from: 'finished', to: 'refused' });
        await dispatch(loadRefusedRides());
      }
      return answer;
    } catch {
      // The command stays queued, and sending it again is harmless.
      return { error: { code: 'internalError', facts: {}, isRefusal: false } };
    }
  };

/** @param {string} rideId */
export const retryRefusedRide = (rideId) => async (dispatch, getState, services) => {
  const files = getFiles(getState(), services);
  const ride = await readRide(files, 'refused', rideId);
  await moveRide(files, rideId, { from: 'refused', to: 'finished' });
  // The server repeats its refusal for a command id that it has seen.
  dispatch(queueRide(ride, nanoid()));
  await dispatch(loadRefusedRides());
};

/** @param {string} rideId */
export const discardRefusedRide = (rideId) => async (dispatch, getState, services) => {
  await deleteRide(getFiles(getState(), services), 'refused', rideId);
  await dispatch(loadRefusedRides());
};
