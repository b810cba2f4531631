import { convertToTss, deriveIntensityFactor } from '../load/intensity.js';
import { calculateMeanPct } from '../load/runningPace.js';
import { isHardSession, isKeySession } from '../sessions.js';
import { toSessionFacts } from './sharedFacts.js';

/** @import { Activity, Plan } from '../types.js' */
/** @import { CoachMessage } from './types.js' */

/**
 * @typedef {object} Bests
 * @property {number} activityCount
 * @property {number} longestS
 * @property {(number | null)[]} powersW For each of `RECORD_DURATIONS_S`.
 */

export const RECORD_DURATIONS_S = [5, 60, 300, 1200];

/** With fewer activities to compare with, almost every one would be a record. */
const MIN_EARLIER_ACTIVITY_COUNT = 5;
const MIN_LONGEST_GAIN_S = 300;

/** Shares of the plan, within which a key session hit its targets. */
const TARGET_BAND = { minLoadPct: 85, maxLoadPct: 120, minIntensityPct: 95 };

/** The other methods derive the load from the plan or the time, which proves nothing about targets. */
const MEASURED_LOAD_METHODS = ['power', 'pace', 'heartRate'];

const toPct = (part, whole) => Math.round((part / whole) * 100);

function classifyCompletion(session, { loadPct, intensityPct }) {
  if (loadPct < TARGET_BAND.minLoadPct) return 'short';
  if (isHardSession(session) && intensityPct < TARGET_BAND.minIntensityPct) return 'soft';
  return loadPct > TARGET_BAND.maxLoadPct ? 'over' : 'hit';
}

// A load from pace reflects the mean speed, and is below `plannedTss` for a run done as written.
function calculateExpectedTss({ durationS, plannedTss, intervals }, loadMethod) {
  return loadMethod === 'pace'
    ? convertToTss(durationS, calculateMeanPct(intervals) / 100)
    : plannedTss;
}

function compareWithPlan(plan, { id, durationS, tss, loadMethod }) {
  const session = plan.sessions.find(
    (candidate) => plan.activityIdBySessionId[candidate.id] === id,
  );
  const hasTargets = session && isKeySession(session) && session.kind !== 'race';
  if (!hasTargets || !MEASURED_LOAD_METHODS.includes(loadMethod)) return null;
  const expectedTss = calculateExpectedTss(session, loadMethod);
  const shares = {
    loadPct: toPct(tss, expectedTss),
    intensityPct: toPct(
      deriveIntensityFactor(durationS, tss),
      deriveIntensityFactor(session.durationS, expectedTss),
    ),
  };
  return {
    verdict: classifyCompletion(session, shares),
    ...shares,
    session: toSessionFacts(session),
  };
}

function listRecords(powersW, bests) {
  return RECORD_DURATIONS_S.map((effortS, index) => ({
    effortS,
    powerW: powersW[index],
    previousPowerW: bests.powersW[index],
  })).filter(({ powerW, previousPowerW }) => previousPowerW && powerW > previousPowerW);
}

function buildActivityMessage(plan, { activity, powersW }, bests) {
  const { id, date, durationS, tss } = activity;
  const hasHistory = bests.activityCount >= MIN_EARLIER_ACTIVITY_COUNT;
  const records = hasHistory ? listRecords(powersW, bests) : [];
  const isLongest = hasHistory && durationS >= bests.longestS + MIN_LONGEST_GAIN_S;
  const comparison = compareWithPlan(plan, activity);
  if (!comparison && !isLongest && records.length === 0) return null;
  return {
    key: `activity:${id}`,
    type: 'activity',
    date,
    facts: {
      activityId: id,
      durationS,
      doneTss: Math.round(tss),
      previousLongestS: isLongest ? bests.longestS : null,
      records,
      comparison,
    },
  };
}

function updateBests(bests, { activity, powersW }) {
  return {
    activityCount: bests.activityCount + 1,
    longestS: Math.max(bests.longestS, activity.durationS),
    powersW: bests.powersW.map((bestW, index) => Math.max(bestW, powersW[index] ?? 0) || null),
  };
}

/**
 * @param {Plan} plan
 * @param {{ activity: Activity, powersW: (number | null)[] }[]} entries Oldest first, each with its
 *   best power for `RECORD_DURATIONS_S`.
 * @param {Bests} earlierBests Of all activities before the first entry.
 * @returns {CoachMessage[]} For each that set a record, was the longest, or was a key session.
 */
export function listActivityMessages(plan, entries, earlierBests) {
  const messages = [];
  let bests = earlierBests;
  for (const entry of entries) {
    messages.push(buildActivityMessage(plan, entry, bests));
    bests = updateBests(bests, entry);
  }
  return messages.filter(Boolean);
}
