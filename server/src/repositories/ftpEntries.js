/** @import { Database } from '../types.js' */

/** @typedef {{ date: string, ftpW: number }} FtpEntry */

/**
 * @param {Database} database
 * @param {string} userId
 * @param {FtpEntry} entry Replaces an earlier one of the same date.
 * @returns {Promise<void>}
 */
export async function saveFtpEntry(database, userId, { date, ftpW }) {
  await database.query(
    `INSERT INTO ftp_entries (user_id, local_date, ftp_w) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, local_date) DO UPDATE SET ftp_w = $3`,
    [userId, date, ftpW],
  );
}

/**
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<FtpEntry[]>} Oldest first.
 */
export async function listFtpEntries(database, userId) {
  const { rows } = await database.query(
    `SELECT local_date AS date, ftp_w AS "ftpW" FROM ftp_entries WHERE user_id = $1
     ORDER BY local_date`,
    [userId],
  );
  return rows;
}
