import { runInTransaction } from '../database/transaction.js';
import { ApiError } from '../errors.js';
import { openAuthSession } from './authSessions.js';
import { consumeCode } from './emailCodes.js';

/**
 * @param {import('../types.js').Dependencies} dependencies
 * @param {{ email: string, code: string, timeZone: string, units: string }} attempt
 * @returns {Promise<{ token: string, user: import('../types.js').User }>}
 */
export async function signInWithCode(dependencies, { code, ...identity }) {
  const { pool, clock } = dependencies;
  const attempt = { email: identity.email, code, purpose: 'signIn' };
  const session = await runInTransaction(pool, async (client) => {
    // Throwing here would roll back the counted guess.
    if (!(await consumeCode(dependencies, client, attempt))) return null;
    return openAuthSession(client, identity, clock.now());
  });
  if (!session) throw new ApiError('invalidCode');
  return session;
}
