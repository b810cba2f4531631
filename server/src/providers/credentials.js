import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { CredentialsRejectedError } from './errors.js';

/** @import { ConnectionKey } from '../types.js' */

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

// Authenticating the owner makes a ciphertext useless in any other row.
function toAssociatedData({ userId, providerId }) {
  return Buffer.from(`${userId}/${providerId}`);
}

/**
 * @param {Buffer} key 32 bytes.
 * @param {ConnectionKey} owner
 * @param {object} credentials
 * @returns {Buffer} The IV, the authentication tag and the ciphertext.
 */
export function encryptCredentials(key, owner, credentials) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, iv).setAAD(toAssociatedData(owner));
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(credentials)), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]);
}

/**
 * @param {Buffer} key
 * @param {ConnectionKey} owner
 * @param {Buffer} encrypted
 * @returns {object}
 * @throws {CredentialsRejectedError} If `key` or `owner` is not the one that encrypted them.
 */
export function decryptCredentials(key, owner, encrypted) {
  const decipher = createDecipheriv(ALGORITHM, key, encrypted.subarray(0, IV_BYTES))
    .setAAD(toAssociatedData(owner))
    .setAuthTag(encrypted.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
  try {
    const ciphertext = encrypted.subarray(IV_BYTES + TAG_BYTES);
    return JSON.parse(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
  } catch (cause) {
    throw new CredentialsRejectedError('The stored credentials cannot be decrypted.', { cause });
  }
}
