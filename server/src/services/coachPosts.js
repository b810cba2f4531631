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

/** @import { CurrentPlan, Database, UserRecord } from '../types.js' */

const BACKLOG_DAY_COUNT = 28;
const MAX_BACKLOG_VERSION_COUNT = 100;

/** That of the time zone in which a day starts first, so a review precedes all else of its Monday. */
const EARLIEST_UTC_OFFSET = '+14:00';

async function listNewReplanPosts(database, { userId }, { planId, plan }, firstDate) {
  const planKey = { userId, planId };
  const summaries = await listVersionSummaries(database, planKey, {
    limit: MAX_BACKLOG_VERSION_COUNT,
  });
  const keys = summaries.map(({ version }) => getReplanKey(planId, version));
  const stored = await getFactsTextByKey(database, userId, keys);
  const newSummaries = summaries
    .filter(({ appliedOn, cause }) => appliedOn >= firstDate && cause.type !== 'createPlan')
    .filter(({ version }) => !stored.has(getReplanKey(planId, version)));

  const posts = [];
  for (const { version, createdAt } of newSummaries.toReversed()) {
    const detail = await findVersionDetail(database, planKey, version);
    posts.push({ ...buildReplanMessage({ planId, settings: plan.settings }, detail), createdAt });
  }
  return posts;
}

async function listActivityPosts(database, feed, plan, firstDate) {
  const entries = await listActivitiesWithBests(database, feed, firstDate);
  const earlierBests = await getBestsBefore(database, feed, firstDate);
  const startById = new Map(entries.map(({ activity }) => [activity.id, activity.start]));
  return listActivityMessages(plan, entries, earlierBests).map((message) => ({
    ...message,
    createdAt: new Date(startById.get(message.facts.activityId)),
  }));
}

async function listFtpPosts(database, { userId, sport }, firstDate) {
  if (sport !== 'cycle') return [];
  return listFtpMessages(await listFtpEntries(database, userId), firstDate);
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
 * @param {Database} database
 * @param {{ user: UserRecord, current: CurrentPlan, now: Date }} rider
 * @returns {Promise<void>}
 */
export async function updatePosts(database, { user, current, now }) {
  const { plan } = current;
  const today = getLocalDate(now, user.timeZone);
  const feed = { userId: user.id, sport: plan.settings.sport };
  const backlogDate = addDays(today, -BACKLOG_DAY_COUNT);
  const firstDate = backlogDate > plan.startDate ? backlogDate : plan.startDate;
  const input = await loadCoachInput(database, { user, plan, today });

  const posts = [
    ...listReviewPosts(input, firstDate),
    ...(await listActivityPosts(database, feed, plan, firstDate)),
    ...(await listNewReplanPosts(database, feed, current, firstDate)),
    ...(await listFtpPosts(database, feed, firstDate)),
    buildWeekAhead(input),
    ...listDueEvents(plan, today).map((event) => buildBriefing(input, event)),
  ].filter(Boolean);

  const keys = posts.map(({ key }) => key);
  const factsTextByKey = await getFactsTextByKey(database, user.id, keys);
  for (const post of posts) {
    if (!isOutdated(post, factsTextByKey.get(post.key))) continue;
    await savePost(database, feed, { createdAt: now, ...post });
  }
  await deleteOtherPosts(database, feed, {
    types: ['activity', 'ftpChange'],
    firstDate,
    keptKeys: keys,
  });
  await deleteObsoleteBriefings(database, feed, plan);
}
