import { toDay } from '../dates.js';
import { HOUR_S, MINUTE_S } from '../units.js';
import { LOAD_METHODS } from './calculateLoad.js';

/** @import { Activity } from '../types.js' */

const MAX_START_DIFFERENCE_S = 60;
const MAX_DURATION_DIFFERENCE_SHARE = 0.05;
const INSTANT_PATTERN =
  /^(\d{4}-\d{2}-\d{2})T(\d{2}):(\d{2})(?::(\d{2}(?:\.\d+)?))?(?:Z|([+-])(\d{2}):?(\d{2}))$/;

const OPTIONAL_FIELDS = [
  'name',
  'elapsedS',
  'distanceM',
  'ascentM',
  'avgPowerW',
  'normPowerW',
  'hrAvg',
  'perceivedEffort',
  'sessionId',
];

const LOAD_FIELDS = ['tss', 'loadMethod', 'isLoadEstimated', 'ftpW'];

// The first criterion on which two records differ decides which supplies the values.
const DETAIL_CRITERIA = [
  (activity) => Number(activity.hasSamples === true),
  rankLoadMethod,
  (activity) => Number(!activity.isLoadEstimated),
  (activity) => Number(activity.normPowerW != null),
  (activity) => OPTIONAL_FIELDS.filter((field) => activity[field] != null).length,
];

/**
 * Stores an activity. The same id replaces the stored record. The same ride from a second source
 * is merged into it: the stored id stays, and the more detailed record supplies the values.
 *
 * @param {Activity[]} activities
 * @param {Activity} activity
 * @returns {{ activities: Activity[], activity: Activity, isIncomingRicher: boolean }} The new list,
 *   the record as stored, and whether its values, and so its samples, are those of `activity`.
 */
export function addActivity(activities, activity) {
  const storedActivity =
    activities.find(({ id }) => id === activity.id) ??
    activities.find((candidate) => isSameRide(candidate, activity));
  if (!storedActivity) {
    return { activities: [...activities, activity], activity, isIncomingRicher: true };
  }

  const isEdit = storedActivity.id === activity.id;
  const isIncomingRicher = isEdit || hasMoreDetail(activity, storedActivity);
  const [primary, secondary] = isIncomingRicher
    ? [activity, storedActivity]
    : [storedActivity, activity];
  const result = isEdit
    ? activity
    : { ...mergeActivities(primary, secondary), id: storedActivity.id };
  return {
    activities: activities.map((candidate) => (candidate === storedActivity ? result : candidate)),
    activity: result,
    isIncomingRicher,
  };
}

function isSameRide(left, right) {
  return (
    left.sport === right.sport &&
    Math.abs(parseInstantS(left.start) - parseInstantS(right.start)) <= MAX_START_DIFFERENCE_S &&
    (isSameDuration(left.durationS, right.durationS) ||
      isSameDuration(left.elapsedS, right.elapsedS))
  );
}

function isSameDuration(leftS, rightS) {
  if (!leftS || !rightS) return false;
  return Math.abs(leftS - rightS) <= Math.max(leftS, rightS) * MAX_DURATION_DIFFERENCE_SHARE;
}

/**
 * @param {string} instant
 * @returns {number} Unix time in seconds. NaN for anything but an ISO 8601 instant, so that such a
 *   record matches no other.
 */
export function parseInstantS(instant) {
  const match = INSTANT_PATTERN.exec(instant);
  if (!match) return NaN;
  const [, date, hour, minute, second = 0, sign, offsetHour = 0, offsetMinute = 0] = match;
  const offsetS = Number(offsetHour) * HOUR_S + Number(offsetMinute) * MINUTE_S;
  const localS = (toDay(date) * 24 + Number(hour)) * HOUR_S + Number(minute) * MINUTE_S;
  return localS + Number(second) + (sign === '-' ? offsetS : -offsetS);
}

function mergeActivities(primary, secondary) {
  const mergedActivity = { ...primary };
  for (const field of OPTIONAL_FIELDS) {
    if (mergedActivity[field] == null && secondary[field] != null) {
      mergedActivity[field] = secondary[field];
    }
  }
  // A record can have samples and still lack the power meter that its duplicate had.
  if (rankLoadMethod(secondary) > rankLoadMethod(primary)) {
    for (const field of LOAD_FIELDS) mergedActivity[field] = secondary[field];
  }
  if (secondary.rideType === 'hard') mergedActivity.rideType = 'hard';
  return mergedActivity;
}

function hasMoreDetail(left, right) {
  const differences = DETAIL_CRITERIA.map((score) => score(left) - score(right));
  return differences.find((difference) => difference !== 0) > 0;
}

function rankLoadMethod({ loadMethod }) {
  return -LOAD_METHODS.indexOf(loadMethod ?? 'duration');
}
