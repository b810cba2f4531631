import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { LIMITS } from '@peakward/training';
import { runInTransaction } from '../database/transaction.js';
import { ApiError } from '../errors.js';
import { buildCodeMail } from '../mail/codeMail.js';
import { addHit, removeHit } from '../repositories/rateLimits.js';
import { countGuess, deleteCode, getCodeSentAt, replaceCode } from '../repositories/signInCodes.js';
import { addMilliseconds, countSecondsBetween, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time.js';

/** @import { Dependencies } from '../types.js' */

/** @typedef {{ email: string, purpose: 'signIn' | 'deleteAccount' }} CodeRequest A code works only for its purpose. */

const CODE_LENGTH = LIMITS.signInCodeLength.max;
const CODE_LIFETIME_MINUTES = 10;
const MAX_GUESS_COUNT = 5;
const RESEND_AFTER_S = 30;
const HOURLY_CODE_LIMIT_PER_ADDRESS = 10;

function generateCode() {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

// Without the key, a copy of the table would give away each code within a million hashes.
function hashCode({ signInSecret }, { purpose, email, code }) {
  return createHmac('sha256', signInSecret).update(`${purpose}:${email}:${code}`).digest();
}

function getAddressLimitKey(email) {
  return `address:${email}`;
}

// Both limits are checked in one transaction: a refused request neither replaces the valid code
// nor counts towards the address's limit.
function storeCode({ pool, clock }, email, codeHash) {
  return runInTransaction(pool, async (client) => {
    const now = clock.now();
    const resendAfterMs = RESEND_AFTER_S * SECOND_MS;
    const expiresAt = addMilliseconds(now, CODE_LIFETIME_MINUTES * MINUTE_MS);
    const code = { email, codeHash, sentAt: now, expiresAt };
    if (!(await replaceCode(client, code, addMilliseconds(now, -resendAfterMs)))) {
      const resendAt = addMilliseconds(await getCodeSentAt(client, email), resendAfterMs);
      throw new ApiError('resendTooSoon', { retryAfterS: countSecondsBetween(now, resendAt) });
    }

    const key = getAddressLimitKey(email);
    const hits = await addHit(client, { key, now, expiresAt: addMilliseconds(now, HOUR_MS) });
    if (hits.hitCount > HOURLY_CODE_LIMIT_PER_ADDRESS) {
      throw new ApiError('rateLimited', { retryAfterS: countSecondsBetween(now, hits.expiresAt) });
    }
  });
}

/**
 * E-mails a new code. It never reads `users`, so known and unknown addresses get the same answer.
 *
 * @param {Dependencies} dependencies
 * @param {CodeRequest} request `email` is trimmed and in lower case.
 * @returns {Promise<{ resendAfterS: number }>}
 */
export async function sendCode(dependencies, { email, purpose }) {
  const { pool, mailer, logger, config } = dependencies;
  const code = generateCode();
  const codeHash = hashCode(config, { purpose, email, code });
  await storeCode(dependencies, email, codeHash);

  try {
    await mailer.send(
      buildCodeMail({ email, purpose, code, lifetimeMinutes: CODE_LIFETIME_MINUTES }),
    );
  } catch (error) {
    // The error's message may quote the address.
    logger.error({ code: error.code, responseCode: error.responseCode }, 'Code mail failed');
    await deleteCode(pool, codeHash, email);
    await removeHit(pool, getAddressLimitKey(email));
    throw new ApiError('mailUnavailable');
  }
  return { resendAfterS: RESEND_AFTER_S };
}

/**
 * Counts a guess, and deletes the code if the guess is right.
 *
 * @param {Dependencies} dependencies
 * @param {import('pg').PoolClient} client In a transaction, which must commit after a wrong guess too.
 * @param {CodeRequest & { code: string }} attempt
 * @returns {Promise<boolean>}
 */
export async function consumeCode({ clock, config }, client, attempt) {
  const { email } = attempt;
  const guess = { email, now: clock.now(), maxGuessCount: MAX_GUESS_COUNT };
  const codeHash = await countGuess(client, guess);
  if (!codeHash || !timingSafeEqual(codeHash, hashCode(config, attempt))) return false;
  await deleteCode(client, codeHash, email);
  return true;
}
