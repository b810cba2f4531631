import {
  addActivity,
  buildActivity,
  calculatePowerCurve,
  findFtpOn,
  findSessionOfActivity,
} from '@peakward/training';
import {
  deleteActivityByAlias,
  listActivitiesBetween,
  listMergeCandidates,
  saveActivityAlias,
  upsertActivity,
} from '../repositories/activities.js';
import { listFtpEntries } from '../repositories/ftpEntries.js';
import { addRoute, getRecording, saveSamples } from '../repositories/recordings.js';
import { getLocalDate, MINUTE_MS } from '../time.js';

/** @import { RiderTransaction } from '../types.js' */

// A phone whose clock runs a little fast must not lose a ride that it has just recorded.
const CLOCK_SKEW_TOLERANCE_MS = 15 * MINUTE_MS;

// A short commute on the same day is not the session that the rider marked done.
const MIN_RECORDED_DURATION_SHARE = 0.5;

/**
 * @param {{ start: string }} input
 * @param {Date} now
 * @returns {boolean}
 */
export function isInFuture({ start }, now) {
  return new Date(start) - now > CLOCK_SKEW_TOLERANCE_MS;
}

// The start of a session marked done by hand is a guess, so the duplicate rule cannot match it.
function isRecordingOf(manual, recorded) {
  return (
    manual.source === 'manual' &&
    recorded.source !== 'manual' &&
    Boolean(manual.sessionId) &&
    (recorded.sessionId ?? manual.sessionId) === manual.sessionId &&
    recorded.sport === manual.sport &&
    recorded.durationS >= manual.durationS * MIN_RECORDED_DURATION_SHARE
  );
}

async function buildWithLoad({ client, user }, plan, { input, date, samples }) {
  return buildActivity(input, {
    date,
    ftpW: findFtpOn(await listFtpEntries(client, user.id), date),
    session: plan && findSessionOfActivity(plan, { ...input, date }),
    samples,
    athlete: user,
  });
}

async function mergeAndSave(transaction, plan, { input, date, samples, route }) {
  const { client, user } = transaction;
  const candidates = await listMergeCandidates(client, user.id, input);
  // An edit comes without the samples that the activity already has.
  const keepsSamples = !samples && candidates.some(({ id }) => id === input.id);
  const loadSamples = keepsSamples
    ? (await getRecording(client, { userId: user.id, activityId: input.id })).samples
    : samples;
  const incoming = await buildWithLoad(transaction, plan, { input, date, samples: loadSamples });
  const { activity, isIncomingRicher } = addActivity(candidates, incoming);

  await upsertActivity(client, user.id, activity);
  await saveActivityAlias(client, user.id, { aliasId: input.id, activityId: activity.id });
  const key = { userId: user.id, activityId: activity.id };
  if (samples && isIncomingRicher) {
    // Running power is not comparable with cycling power.
    const hasCurve = activity.sport === 'cycle' && samples.powerW !== null;
    await saveSamples(client, key, {
      samples,
      powerCurve: hasCurve ? calculatePowerCurve(samples) : null,
    });
  }
  if (route) await addRoute(client, key, route);
  return { activity, isMerged: activity.id !== input.id };
}

async function replaceManualRecord(transaction, plan, { manual, input, ...recording }) {
  const { client, user } = transaction;
  await deleteActivityByAlias(client, user.id, manual.id);
  const { activity } = await mergeAndSave(transaction, plan, {
    ...recording,
    input: { ...input, sessionId: manual.sessionId },
  });
  await saveActivityAlias(client, user.id, { aliasId: manual.id, activityId: activity.id });
  return { activity, isMerged: true };
}

/**
 * Stores an activity with its load, or merges it into the record of the same ride. The caller
 * reconciles the plan.
 *
 * @param {RiderTransaction} transaction
 * @param {object | null} plan
 * @param {{ input: object, samples?: object | null, route?: string | null }} incoming `input` is the
 *   engine's `ActivityInput`.
 * @returns {Promise<{ activity: object, isMerged: boolean }>} The activity as it is stored.
 */
export async function storeActivity(transaction, plan, { input, samples = null, route = null }) {
  const { client, user } = transaction;
  const date = getLocalDate(new Date(input.start), user.timeZone);
  const incoming = { input, date, samples, route };
  const sameDay = await listActivitiesBetween(client, user.id, { firstDate: date, lastDate: date });

  const manual = sameDay.find((stored) => isRecordingOf(stored, input));
  if (manual) return replaceManualRecord(transaction, plan, { ...incoming, manual });

  // A phone that was offline marks a session done after its recording has been imported.
  const completingId = plan?.activityIdBySessionId[input.sessionId];
  const recorded = sameDay.find((stored) => stored.id === completingId);
  if (recorded && isRecordingOf(input, recorded)) {
    await saveActivityAlias(client, user.id, { aliasId: input.id, activityId: recorded.id });
    return { activity: recorded, isMerged: true };
  }
  return mergeAndSave(transaction, plan, incoming);
}
