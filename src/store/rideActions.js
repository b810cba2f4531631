import { applyGoalEstimate } from '@peakward/training';
import { nanoid } from '@reduxjs/toolkit';
import { courseApi } from '../api/courseApi';
import { analyzeRide } from '../recording/analyzeRide';
import { createRide, findUnfinishedRide } from '../recording/ride';
import { reportDismissed, selectReports } from './feedbackSlice';
import { selectOutdoorSetup } from './outdoorSelectors';
import { selectPlan, selectUser } from './riderSlice';
import { rideSummarized, selectRideSummary } from './rideSlice';
import { queueRide } from './rideUploadActions';
import { selectSessionById } from './selectors';

/** @import { DeviceManager } from '../bluetooth/deviceManager' */

const HAPTIC_BY_CUE = {
  countdown: 'playSelection',
  stepStart: 'playWarning',
  workoutComplete: 'playSuccess',
};

function buildDependencies(state, { audio, clock, fileStorage, haptics, location }, devices) {
  function onCue(cue) {
    haptics[HAPTIC_BY_CUE[cue]]();
    // Another app may hold the audio session, and a missed beep must not stop the ride.
    Promise.allSettled([audio.playCue(cue)]);
  }
  return { riderId: selectUser(state).id, clock, devices, fileStorage, location, onCue };
}

// The goal is recorded with the time and target that the screens before it showed.
function selectSessionToRecord(state, sessionId) {
  const session = selectSessionById(state, sessionId);
  if (session?.role !== 'goalEvent') return session;
  const { goalEvent } = selectPlan(state).settings;
  const selectCourseQuery = courseApi.endpoints.getCourse.select({ courseId: goalEvent.courseId });
  const course = selectCourseQuery(state).data;
  return applyGoalEstimate(session, { goalEvent, profile: selectUser(state), course });
}

/**
 * The thunk resolves with a new `Ride`, which keeps the session as it is now.
 *
 * @param {{
 *   sessionId?: string, isManual?: boolean, outdoor?: { sport: 'run' | 'cycle', hasGps: boolean },
 *   groupRide?: object
 * }} options A free ride has no `sessionId`.
 * @param {DeviceManager} devices
 */
export const prepareRide =
  ({ sessionId, isManual, outdoor: outdoorChoice, groupRide }, devices) =>
  async (_dispatch, getState, services) => {
    const { ftpW, weightKg } = selectUser(getState());
    const session = groupRide?.session ?? selectSessionToRecord(getState(), sessionId);
    const dependencies = buildDependencies(getState(), services, devices);
    const outdoor = outdoorChoice && selectOutdoorSetup(getState(), outdoorChoice);
    return createRide(
      { id: nanoid(), session, ftpW, weightKg, isManual, outdoor, groupRide },
      dependencies,
    );
  };

/**
 * The thunk resolves with the `Ride` that the app was killed during, or with null.
 *
 * @param {DeviceManager} devices
 */
export const restoreRide = (devices) => (_dispatch, getState, services) =>
  findUnfinishedRide(buildDependencies(getState(), services, devices));

// Midnight marks a session as missed while it is being ridden, and that report waits for the ride.
const dismissMissedReports = (sessionId) => (dispatch, getState) => {
  if (selectSessionById(getState(), sessionId)?.status !== 'done') return;
  const isMissed = ({ after }) => after?.id === sessionId && after.status === 'missed';
  for (const { id, changes } of selectReports(getState())) {
    if (changes?.some(isMissed)) dispatch(reportDismissed(id));
  }
};

/**
 * Saves a ride and stores its summary. If the thunk rejects, the ride is paused and intact.
 *
 * @param {import('../recording/ride').Ride} ride
 */
export const finishRide =
  (ride) =>
  async (dispatch, getState, { haptics }) => {
    const finishedRide = await ride.finish();
    // A double tap finishes the ride twice.
    if (selectRideSummary(getState())?.rideId === finishedRide.input.id) return;

    const { activity, report } = dispatch(queueRide(finishedRide));
    const { input, samples, steps, unmeasuredS, outdoor } = finishedRide;
    dispatch(dismissMissedReports(input.sessionId));
    const analysis = analyzeRide(activity, samples, selectUser(getState()).thresholdHr);
    const { isFtpTest } = ride.setup;
    haptics.playSuccess();
    dispatch(
      rideSummarized({
        rideId: input.id,
        activity,
        snapshot: ride.getSnapshot(),
        steps,
        unmeasuredS,
        outdoor,
        isFtpTest,
        report,
        ...analysis,
      }),
    );
  };
