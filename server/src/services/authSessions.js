import { createHash, randomBytes } from 'node:crypto';
import { ApiError } from '../errors.js';
import {
  deleteSession,
  extendSession,
  findUnexpiredSession,
  insertSession,
  listUnexpiredHashes,
} from '../repositories/authSessions.js';
import { isDeletedSession } from '../repositories/deletedSessions.js';
import { findOrCreateUser } from '../repositories/users.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import { markRiderSeen } from './dailyCheck.js';
import { toPublicUser } from './publicUser.js';

/** @import { Database, Dependencies, User } from '../types.js' */

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME_MS = 180 * DAY_MS;
// Sliding the expiry on every request would add a write to every read.
const RENEWAL_INTERVAL_MS = DAY_MS;

/**
 * A 256-bit random token cannot be guessed from its hash, so the hash needs no key.
 *
 * @param {string} token
 * @returns {Buffer}
 */
export function hashToken(token) {
  return createHash('sha256').update(token).digest();
}

// `isAccountDeleted` makes the phone erase its cache and outbox, which an expiry never does.
async function buildUnauthorizedError(database, tokenHash) {
  const isAccountDeleted = await isDeletedSession(database, tokenHash);
  return new ApiError('unauthorized', isAccountDeleted ? { isAccountDeleted } : {});
}

/**
 * Signs in the owner of a verified address, who becomes a user on the first sign-in.
 *
 * @param {Database} database
 * @param {{ email: string, timeZone: string, units: string }} identity
 * @param {Date} now
 * @returns {Promise<{ token: string, user: User }>}
 */
export async function openAuthSession(database, identity, now) {
  const user = await findOrCreateUser(database, { ...identity, createdAt: now });
  return issueAuthSession(database, user, now);
}

/**
 * @param {Database} database
 * @param {import('../types.js').UserRecord} user
 * @param {Date} now
 * @returns {Promise<{ token: string, user: User }>}
 */
export async function issueAuthSession(database, user, now) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await insertSession(database, {
    tokenHash: hashToken(token),
    userId: user.id,
    expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS),
  });
  return { token, user: toPublicUser(user, now) };
}

/**
 * Checks a token, slides its expiry, and marks its rider as seen.
 *
 * @param {Dependencies} dependencies
 * @param {string} token
 * @returns {Promise<string>} The id of the token's user.
 */
export async function authenticateToken(dependencies, token) {
  const { pool, clock } = dependencies;
  const now = clock.now();
  const tokenHash = hashToken(token);
  const session = await findUnexpiredSession(pool, tokenHash, now);
  if (!session) throw await buildUnauthorizedError(pool, tokenHash);

  const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
  if (expiresAt - session.expiresAt >= RENEWAL_INTERVAL_MS) {
    await extendSession(pool, tokenHash, expiresAt);
  }
  await markRiderSeen(dependencies, session);
  return session.userId;
}

/**
 * @param {Dependencies} dependencies
 * @param {string} token
 * @returns {Promise<void>}
 */
export async function revokeAuthSession({ pool }, token) {
  await deleteSession(pool, hashToken(token));
}

/**
 * @param {Dependencies} dependencies
 * @param {string[]} tokens
 * @returns {Promise<string[]>} Those that are neither revoked nor expired.
 */
export async function filterValidTokens({ pool, clock }, tokens) {
  const hashes = tokens.map(hashToken);
  const validHashes = new Set(await listUnexpiredHashes(pool, hashes, clock.now()));
  return tokens.filter((_token, index) => validHashes.has(hashes[index].toString('hex')));
}
