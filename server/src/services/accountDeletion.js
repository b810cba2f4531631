import { runInTransaction } from '../database/transaction.js';
import { ApiError } from '../errors.js';
import { deleteAccountRows, findUserId } from '../repositories/accounts.js';
import { listRiderConnections } from '../repositories/connections.js';
import { insertDeletedSessions } from '../repositories/deletedSessions.js';
import { lockUser } from '../repositories/users.js';
import { revokeConnection } from './connections.js';
import { consumeCode } from './emailCodes.js';

/** @import { Dependencies } from '../types.js' */

/**
 * Deletes the rows first, so that an unreachable provider cannot keep the account alive.
 *
 * @param {Dependencies} dependencies
 * @param {string} userId
 * @returns {Promise<void>}
 */
export async function deleteAccount(dependencies, userId) {
  const connections = await runInTransaction(dependencies.pool, async (client) => {
    const user = await lockUser(client, userId);
    const records = await listRiderConnections(client, userId);
    await insertDeletedSessions(client, userId);
    await deleteAccountRows(client, user);
    return records;
  });
  await Promise.all(connections.map((connection) => revokeConnection(dependencies, connection)));
}

/**
 * Deletes the account of an address whose owner has entered the code, if there is one.
 *
 * @param {Dependencies} dependencies
 * @param {{ email: string, code: string }} attempt
 * @returns {Promise<boolean>} False if the address has no account.
 */
export async function deleteAccountWithCode(dependencies, attempt) {
  const { pool } = dependencies;
  const isValid = await runInTransaction(pool, (client) =>
    consumeCode(dependencies, client, { ...attempt, purpose: 'deleteAccount' }),
  );
  if (!isValid) throw new ApiError('invalidCode');
  const userId = await findUserId(pool, attempt.email);
  if (userId) await deleteAccount(dependencies, userId);
  return userId !== undefined;
}
