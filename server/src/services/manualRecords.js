import { addActivity } from '@peakward/training';
import { SECOND_MS } from '../time.js';

/**
 * A ride that was entered by hand, and its recording. Both are `ActivityInput`s with a `date`.
 *
 * @typedef {{ manual: object, recorded: object }} RecordPair
 */

// A short commute on the same day is not the session that the rider marked done.
const MIN_SESSION_DURATION_SHARE = 0.5;
const MIN_SIMILAR_DURATION_SHARE = 0.8;

function isManual({ source }) {
  return source === 'manual';
}

function getEndMs({ start, elapsedS, durationS }) {
  return Date.parse(start) + (elapsedS ?? durationS) * SECOND_MS;
}

function hasOverlap({ manual, recorded }) {
  return (
    Date.parse(manual.start) < getEndMs(recorded) && Date.parse(recorded.start) < getEndMs(manual)
  );
}

function hasSimilarDuration({ manual, recorded }) {
  const durationsS = [manual.durationS, recorded.durationS];
  return Math.min(...durationsS) >= Math.max(...durationsS) * MIN_SIMILAR_DURATION_SHARE;
}

function getStartDifferenceMs({ manual, recorded }) {
  return Math.abs(Date.parse(manual.start) - Date.parse(recorded.start));
}

// A start that was entered by hand is a guess, so the engine's duplicate rule cannot match it.
function isSameRide(pair) {
  const { manual, recorded, recordedSessionId } = pair;
  if (manual.sport !== recorded.sport) return false;

  const isSameDay = manual.date === recorded.date;
  if (manual.sessionId) {
    if (recorded.durationS < manual.durationS * MIN_SESSION_DURATION_SHARE) return false;
    if (recordedSessionId) return isSameDay && recordedSessionId === manual.sessionId;
  }
  return hasOverlap(pair) || (isSameDay && hasSimilarDuration(pair));
}

function listPairsOfManual(manual, { activities, plan }) {
  const matches = Object.entries(plan?.activityIdBySessionId ?? {});
  const findCompletedSessionId = ({ id }) =>
    matches.find(([, activityId]) => activityId === id)?.[0];
  return activities
    .filter((activity) => !isManual(activity))
    .map((recorded) => ({
      manual,
      recorded,
      recordedSessionId: recorded.sessionId ?? findCompletedSessionId(recorded),
    }));
}

function listPairsOfRecording(recorded, { activities }) {
  // A second copy of a stored recording must not replace a second manual ride of that day.
  const recordings = activities.filter((activity) => !isManual(activity));
  const isDuplicate = addActivity(recordings, recorded).activity.id !== recorded.id;
  if (isDuplicate) return [];

  // The plan has not matched this recording yet, so it may be of any session that was marked done.
  return activities.filter(isManual).map((manual) => ({
    manual,
    recorded,
    recordedSessionId: recorded.sessionId ?? manual.sessionId,
  }));
}

/**
 * Pairs a new manual record with its stored recording, or a new recording with its manual record.
 *
 * @param {object} incoming An `ActivityInput` with its `date`.
 * @param {{ activities: object[], plan: object | null }} stored `activities` are near that date.
 * @returns {RecordPair | null} Of several, the pair whose starts are closest.
 */
export function findRecordPair(incoming, stored) {
  // An edit changes only the activity that it names.
  if (stored.activities.some(({ id }) => id === incoming.id)) return null;

  const listPairs = isManual(incoming) ? listPairsOfManual : listPairsOfRecording;
  const [closest = null] = listPairs(incoming, stored)
    .filter(isSameRide)
    .sort((left, right) => getStartDifferenceMs(left) - getStartDifferenceMs(right));
  return closest;
}

/**
 * @param {RecordPair} pair
 * @returns {object} The recording, with what only the rider could say about it.
 */
export function combineRecords({ manual, recorded }) {
  return {
    ...recorded,
    name: recorded.name ?? manual.name,
    perceivedEffort: recorded.perceivedEffort ?? manual.perceivedEffort,
    sessionId: recorded.sessionId ?? manual.sessionId,
  };
}
