import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { runInTransaction } from '../database/transaction.js';
import { ApiError } from '../errors.js';
import {
  consumeChallenge,
  findPasskey,
  insertChallenge,
  insertPasskey,
  listRiderPasskeys,
  removePasskey,
  savePasskeyUse,
} from '../repositories/passkeys.js';
import { getUser, lockUser } from '../repositories/users.js';
import { addMilliseconds, MINUTE_MS } from '../time.js';
import { issueAuthSession } from './authSessions.js';

/** @import { Dependencies, User } from '../types.js' */

/** @typedef {import('zod').infer<typeof import('../schemas/passkey.js').passkeyListSchema>} PasskeyList */

const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;
const MAX_PASSKEY_COUNT = 20;
const ANDROID_ORIGIN_PREFIX = 'android:apk-key-hash:';

function getRelyingPartyId({ publicUrl }) {
  if (!publicUrl) throw new ApiError('passkeysNotConfigured');
  return new URL(publicUrl).hostname;
}

function toAndroidOrigin(fingerprint) {
  const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return ANDROID_ORIGIN_PREFIX + hash.toString('base64url');
}

function assertPasskeyCapacity(passkeys) {
  if (passkeys.length >= MAX_PASSKEY_COUNT) throw new ApiError('tooManyPasskeys');
}

async function storeChallenge({ pool, clock }, userId, options) {
  const expiresAt = addMilliseconds(clock.now(), CHALLENGE_LIFETIME_MS);
  await insertChallenge(pool, { challenge: options.challenge, userId, expiresAt });
  return options;
}

// The library throws a plain Error for each kind of mismatch.
async function verifyCredential({ pool, clock, config, logger }, verify, { userId, ...options }) {
  const expectedRPID = getRelyingPartyId(config);
  const result = await verify({
    ...options,
    expectedRPID,
    expectedOrigin: [`https://${expectedRPID}`, ...config.androidFingerprints.map(toAndroidOrigin)],
    expectedChallenge: (challenge) =>
      consumeChallenge(pool, { challenge, userId, now: clock.now() }),
  }).catch((err) => logger.info({ err }, 'Passkey refused'));
  if (!result?.verified) throw new ApiError('invalidPasskey');
  return result;
}

/**
 * @param {Dependencies} dependencies
 * @param {string} userId
 * @returns {Promise<PasskeyList>}
 */
export async function listPasskeys({ pool }, userId) {
  return { passkeys: await listRiderPasskeys(pool, userId) };
}

/**
 * @param {Dependencies} dependencies
 * @param {string} userId
 * @returns {Promise<object>} WebAuthn creation options.
 */
export async function startPasskeyRegistration(dependencies, userId) {
  const { pool, config } = dependencies;
  const { email } = await getUser(pool, userId);
  const passkeys = await listRiderPasskeys(pool, userId);
  assertPasskeyCapacity(passkeys);
  const options = await generateRegistrationOptions({
    rpName: 'Peakward',
    rpID: getRelyingPartyId(config),
    userID: new TextEncoder().encode(userId),
    userName: email,
    userDisplayName: email,
    timeout: CHALLENGE_LIFETIME_MS,
    excludeCredentials: passkeys.map(({ id }) => ({ id })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return storeChallenge(dependencies, userId, options);
}

/**
 * @param {Dependencies} dependencies
 * @param {{ userId: string, response: object }} registration
 * @returns {Promise<PasskeyList>}
 */
export async function registerPasskey(dependencies, registration) {
  const { pool, clock } = dependencies;
  const { userId } = registration;
  const result = await verifyCredential(dependencies, verifyRegistrationResponse, registration);
  const { credential, origin } = result.registrationInfo;
  const platform = origin.startsWith(ANDROID_ORIGIN_PREFIX) ? 'android' : 'ios';
  const passkey = { ...credential, platform, createdAt: clock.now() };
  await runInTransaction(pool, async (client) => {
    // A rider can hold several challenges, so the count may have grown since this one was issued.
    await lockUser(client, userId);
    assertPasskeyCapacity(await listRiderPasskeys(client, userId));
    if (!(await insertPasskey(client, userId, passkey))) throw new ApiError('invalidPasskey');
  });
  return listPasskeys(dependencies, userId);
}

/**
 * @param {Dependencies} dependencies
 * @param {{ userId: string, passkeyId: string }} key
 * @returns {Promise<PasskeyList>}
 */
export async function deletePasskey(dependencies, { userId, passkeyId }) {
  await removePasskey(dependencies.pool, userId, passkeyId);
  return listPasskeys(dependencies, userId);
}

/**
 * @param {Dependencies} dependencies
 * @returns {Promise<object>} WebAuthn request options. The phone offers whichever passkeys it holds.
 */
export async function startPasskeySignIn(dependencies) {
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(dependencies.config),
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: 'required',
  });
  return storeChallenge(dependencies, null, options);
}

/**
 * @param {Dependencies} dependencies
 * @param {object} response The authenticator's assertion.
 * @returns {Promise<{ token: string, user: User }>}
 */
export async function signInWithPasskey(dependencies, response) {
  const { pool, clock } = dependencies;
  const credential = await findPasskey(pool, response.id);
  if (!credential) throw new ApiError('unknownPasskey');
  const { authenticationInfo } = await verifyCredential(
    dependencies,
    verifyAuthenticationResponse,
    { userId: null, response, credential },
  );
  const now = clock.now();
  await savePasskeyUse(pool, credential.id, {
    counter: authenticationInfo.newCounter,
    usedAt: now,
  });
  return issueAuthSession(pool, await getUser(pool, credential.userId), now);
}
