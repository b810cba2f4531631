import {
  addActivity,
  addDays,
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
import { savePowerCurve } from '../repositories/powerCurves.js';
import { addRoute, getRecording, saveSamples } from '../repositories/recordings.js';
import { getLocalDate, MINUTE_MS } from '../time.js';
import { combineRecords, findRecordPair } from './manualRecords.js';

/** @import { RiderTransaction } from '../types.js' */

// A phone whose clock runs a little fast must not lose a ride that it has just recorded.
const CLOCK_SKEW_TOLERANCE_MS = 15 * MINUTE_MS;

/**
 * @param {{ start: string }} input
 * @param {Date} now
 * @returns {boolean}
 */
export function isInFuture({ start }, now) {
  return new Date(start) - now > CLOCK_SKEW_TOLERANCE_MS;
}

async function buildWithLoad({ client, user }, plan, { input, samples, edited }) {
  // An edit comes without the samples that the activity already has, and keeps the FTP it used.
  const recording =
    edited && !samples
      ? await getRecording(client, { userId: user.id, activityId: edited.id })
      : { samples };
  const usedFtpW = edited?.date === input.date ? edited.ftpW : null;
  return buildActivity(input, {
    date: input.date,
    ftpW: usedFtpW ?? findFtpOn(await listFtpEntries(client, user.id), input.date),
    session: plan && findSessionOfActivity(plan, input),
    samples: recording.samples,
    athlete: user,
  });
}

// Inserts `input`, or merges it into the stored activity that has its id or is its duplicate.
async function saveRecord(transaction, plan, { input, samples, route }) {
  const { client, user } = transaction;
  const candidates = await listMergeCandidates(client, user.id, input);
  const edited = candidates.find(({ id }) => id === input.id);
  const incoming = await buildWithLoad(transaction, plan, { input, samples, edited });
  const { activity, isIncomingRicher } = addActivity(candidates, incoming);

  await upsertActivity(client, user.id, activity);
  await saveActivityAlias(client, user.id, { aliasId: input.id, activityId: activity.id });
  const key = { userId: user.id, activityId: activity.id };
  if (samples && isIncomingRicher) {
    // Running power is not comparable with cycling power.
    const hasCurve = activity.sport === 'cycle' && samples.powerW !== null;
    await saveSamples(client, key, samples);
    await savePowerCurve(client, key, hasCurve ? calculatePowerCurve(samples) : null);
  }
  if (route) await addRoute(client, key, route);
  return activity;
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
  const incoming = { ...input, date };
  const dateRange = { firstDate: addDays(date, -1), lastDate: addDays(date, 1) };
  const activities = await listActivitiesBetween(client, user.id, dateRange);

  const pair = findRecordPair(incoming, { activities, plan });
  if (!pair) {
    const activity = await saveRecord(transaction, plan, { input: incoming, samples, route });
    return { activity, isMerged: activity.id !== input.id };
  }

  // Whichever of the pair came first, the recording stays and the manual id becomes its alias.
  const isManualStored = pair.manual !== incoming;
  if (isManualStored) await deleteActivityByAlias(client, user.id, pair.manual.id);
  const activity = await saveRecord(transaction, plan, {
    input: combineRecords(pair),
    samples: isManualStored ? samples : null,
    route,
  });
  await saveActivityAlias(client, user.id, { aliasId: pair.manual.id, activityId: activity.id });
  return { activity, isMerged: true };
}
