import {
  addDays,
  buildBriefing,
  buildReplanMessage,
  buildWeekAhead,
  getReplanKey,
  isObsoleteBriefing,
  listActivityMessages,
  listDueEvents,
  listFtpMessages,
  listWeekReviews,
} from '@peakward/training';
import { getBestsBefore, listActivitiesWithBests } from '../repositories/activityBests.js';
import {
  deleteMessage,
  deleteOtherPosts,
  getFactsTextByKey,
  listBriefings,
  savePost,
} from '../repositories/coachMessages.js';
import { listFtpEntries } from '../repositories/ftpEntries.js';
import { findVersionDetail, listVersionSummaries } from '../repositories/planVersions.js';
import { getLocalDate } from '../time.js';
import { loadCoachInput } from './coachInput.js';

/** @import { CurrentPlan, UserRecord } from '../types.js' */

const BACKLOG_DAY_COUNT = 28;
const MAX_BACKLOG_VERSION_COUNT = 100;

/** That of the time zone in which a day starts first, so a review precedes all else of its Monday. */
const EARLIEST_UTC_OFFSET = '+14:00';

async function listNewReplanPosts(database, { userId, current, summaries, firstDate }) {
  const { planId, plan } = current;
  const recentSummaries = summaries.filter(
    ({ appliedOn, cause }) => appliedOn >= firstDate && cause.type !== 'createPlan',
  );
  if (recentSummaries.length === 0) return [];
  const keys = recentSummaries.map(({ version }) => getReplanKey(planId, version));
  const storedFactsByKey = await getFactsTextByKey(database, userId, keys);

  const posts = [];
  for (const { version, createdAt } of recentSummaries.toReversed()) {
    if (storedFactsByKey.has(getReplanKey(planId, version))) continue;
    const detail = await findVersionDetail(database, { userId, planId }, version);
    posts.push({ ...buildReplanMessage({ planId, settings: plan.settings }, detail), createdAt });
  }
  return posts;
}

function listActivityPosts(plan, entries, earlierBests) {
  const startById = new Map(entries.map(({ activity }) => [activity.id, activity.start]));
  return listActivityMessages(plan, entries, earlierBests).map((message) => ({
    ...message,
    createdAt: new Date(startById.get(message.facts.activityId)),
  }));
}

function listReviewPosts(input, firstDate) {
  return listWeekReviews(input, firstDate).map((message) => ({
    ...message,
    createdAt: new Date(`${message.date}T00:00${EARLIEST_UTC_OFFSET}`),
  }));
}

// The week ahead stays as it was said: the messages of its replans follow it.
function isOutdated({ type, facts }, storedFactsText) {
  if (storedFactsText === undefined) return true;
  return type !== 'weekAhead' && storedFactsText !== JSON.stringify(facts);
}

async function deleteObsoleteBriefings(database, feed, plan) {
  for (const briefing of await listBriefings(database, feed, plan.startDate)) {
    if (isObsoleteBriefing(briefing, plan)) {
      await deleteMessage(database, feed.userId, briefing.key);
    }
  }
}

/**
 * Posts what has happened since the feed was last read, and corrects recent messages whose data has
 * changed. It takes no lock on the rider, and each write can be repeated.
 *
 * @param {import('pg').PoolClient} client
 * @param {{ user: UserRecord, current: CurrentPlan, now: Date }} rider
 * @returns {Promise<void>}
 */
export async function updatePosts(client, { user, current, now }) {
  const { plan } = current;
  const today = getLocalDate(now, user.timeZone);
  const feed = { userId: user.id, sport: plan.settings.sport };
  const backlogDate = addDays(today, -BACKLOG_DAY_COUNT);
  const firstDate = backlogDate > plan.startDate ? backlogDate : plan.startDate;
  const planKey = { userId: user.id, planId: current.planId };
  const [input, entries, earlierBests, summaries, ftpEntries] = await Promise.all([
    loadCoachInput(client, { user, plan, today }),
    listActivitiesWithBests(client, feed, firstDate),
    getBestsBefore(client, feed, firstDate),
    listVersionSummaries(client, planKey, { limit: MAX_BACKLOG_VERSION_COUNT }),
    listFtpEntries(client, user.id),
  ]);

  const posts = [
    ...listReviewPosts(input, firstDate),
    ...listActivityPosts(plan, entries, earlierBests),
    ...(await listNewReplanPosts(client, { userId: user.id, current, summaries, firstDate })),
    ...(feed.sport === 'cycle' ? listFtpMessages(ftpEntries, firstDate) : []),
    buildWeekAhead(input),
    ...listDueEvents(plan, today).map((event) => buildBriefing(input, event)),
  ].filter(Boolean);

  const keys = posts.map(({ key }) => key);
  const factsTextByKey = await getFactsTextByKey(client, user.id, keys);
  for (const post of posts) {
    if (!isOutdated(post, factsTextByKey.get(post.key))) continue;
    await savePost(client, feed, { createdAt: now, ...post });
  }
  await deleteOtherPosts(client, feed, {
    types: ['activity', 'ftpChange'],
    firstDate,
    keptKeys: keys,
  });
  await deleteObsoleteBriefings(client, feed, plan);
}
