import { ApiError } from '../errors.js';
import { decryptCredentials, encryptCredentials } from '../providers/credentials.js';
import { CredentialsRejectedError } from '../providers/errors.js';
import { updateConnection } from '../repositories/connections.js';

/** @import { Provider, ProviderAccount } from '../providers/types.js' */
/** @import { ConnectionRecord } from '../repositories/connections.js' */
/** @import { Dependencies } from '../types.js' */

/**
 * @param {Dependencies} dependencies
 * @param {string} providerId
 * @returns {Provider}
 * @throws {ApiError} `providerNotConfigured`.
 */
export function getProvider({ providers }, providerId) {
  if (!providers[providerId]) throw new ApiError('providerNotConfigured');
  return providers[providerId];
}

/**
 * @param {Dependencies} dependencies
 * @param {ConnectionRecord} connection
 * @returns {ProviderAccount}
 * @throws {CredentialsRejectedError}
 */
export function openAccount({ pool, config }, connection) {
  const { credentialsKey } = config;
  const account = {
    credentials: decryptCredentials(credentialsKey, connection, connection.encryptedCredentials),
    async saveCredentials(credentials) {
      const encryptedCredentials = encryptCredentials(credentialsKey, connection, credentials);
      await updateConnection(pool, connection, { encryptedCredentials });
      account.credentials = credentials;
    },
  };
  return account;
}

/**
 * Runs `work` against a provider. A failure sets the connection's status to expired or error.
 *
 * @param {Dependencies} dependencies
 * @param {ConnectionRecord} connection
 * @param {(provider: Provider, account: ProviderAccount) => Promise<void>} work
 * @returns {Promise<boolean>} False for expired credentials. Any other failure rejects.
 */
export async function runWithAccount(dependencies, connection, work) {
  try {
    const provider = getProvider(dependencies, connection.providerId);
    await work(provider, openAccount(dependencies, connection));
    return true;
  } catch (error) {
    const isExpired = error instanceof CredentialsRejectedError;
    const status = isExpired ? 'expired' : 'error';
    await updateConnection(dependencies.pool, connection, { status, isSyncing: false });
    if (isExpired) return false;
    throw error;
  }
}
