import { answerQuestion } from '@peakward/training';
import { runOnClient } from '../database/transaction.js';
import { ApiError } from '../errors.js';
import { listFeedMessages, saveAnswer, saveChecklistTick } from '../repositories/coachMessages.js';
import { findCurrentPlan } from '../repositories/currentPlans.js';
import { getUser } from '../repositories/users.js';
import { loadCoachInput } from './coachInput.js';
import { updatePosts } from './coachPosts.js';
import { runCommand } from './commands.js';

/** @import { Command, Dependencies, RiderState } from '../types.js' */

const PAGE_SIZE = 20;

/**
 * Messages are posted when the first page is read, so no command or import waits for the coach.
 *
 * @param {Dependencies} dependencies
 * @param {{ userId: string, beforeKey?: string }} request
 * @returns {Promise<{ messages: object[], nextBeforeKey: string | null }>} Newest first.
 */
export function listCoachMessages({ pool, clock }, { userId, beforeKey }) {
  return runOnClient(pool, async (client) => {
    const [user, current] = await Promise.all([
      getUser(client, userId),
      findCurrentPlan(client, userId),
    ]);
    if (!current) return { messages: [], nextBeforeKey: null };
    if (!beforeKey) await updatePosts(client, { user, current, now: clock.now() });

    const feed = { userId, sport: current.plan.settings.sport };
    // The extra row shows whether there is a next page.
    const rows = await listFeedMessages(client, feed, { beforeKey, limit: PAGE_SIZE + 1 });
    const messages = rows.slice(0, PAGE_SIZE);
    return { messages, nextBeforeKey: rows.length > PAGE_SIZE ? messages.at(-1).key : null };
  });
}

/**
 * Stores the answer that the phone has shown. The server computes it again and accepts no facts.
 *
 * @param {Dependencies} dependencies
 * @param {Command & { question: string }} command A question without an answer stores nothing.
 * @returns {Promise<RiderState>}
 */
export function askCoach(dependencies, command) {
  return runCommand(dependencies, command, async ({ client, user, now, today }) => {
    const current = await findCurrentPlan(client, user.id);
    if (!current) throw new ApiError('notFound');
    const { plan } = current;
    const input = await loadCoachInput(client, { user, plan, today });
    const answer = answerQuestion(command.question, input);
    if (!answer) return;
    const feed = { userId: user.id, sport: plan.settings.sport };
    await saveAnswer(client, feed, { ...answer, createdAt: now });
  });
}

/**
 * @param {Dependencies} dependencies
 * @param {Command & { key: string, item: string, isChecked: boolean }} command
 * @returns {Promise<RiderState>}
 */
export function tickChecklistItem(dependencies, command) {
  return runCommand(dependencies, command, async ({ client }) => {
    if (!(await saveChecklistTick(client, command))) throw new ApiError('notFound');
  });
}
