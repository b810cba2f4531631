/** @import { CoachMessage } from '@peakward/training/src/coach/types.js' */
/** @import { Database } from '../types.js' */

/** @typedef {{ userId: string, sport: string }} FeedKey */

/**
 * Appends a message that the coach posts unasked. One that exists keeps its position and its ticks.
 *
 * @param {Database} database
 * @param {FeedKey} feed
 * @param {CoachMessage & { createdAt: Date }} message
 * @returns {Promise<void>} Nothing is stored about an activity that has just been deleted.
 */
export async function savePost(database, { userId, sport }, { key, date, createdAt, type, facts }) {
  await database.query(
    `INSERT INTO coach_messages
       (user_id, sport, key, local_date, created_at, type, facts, activity_id, is_asked)
     SELECT $1, $2, $3, $4, $5, $6, $7, $8, false
     WHERE $8::text IS NULL
       OR EXISTS (SELECT FROM activities WHERE user_id = $1 AND id = $8 FOR KEY SHARE)
     ON CONFLICT (user_id, key) DO UPDATE SET facts = excluded.facts, sport = excluded.sport`,
    [userId, sport, key, date, createdAt, type, facts, facts.activityId ?? null],
  );
}

/**
 * Appends an answer. One that exists moves to the end of the feed, and keeps its ticks.
 *
 * @param {Database} database
 * @param {FeedKey} feed
 * @param {CoachMessage & { createdAt: Date }} message
 * @returns {Promise<void>}
 */
export async function saveAnswer(database, { userId, sport }, message) {
  const { key, date, createdAt, type, facts } = message;
  await database.query(
    `INSERT INTO coach_messages (user_id, sport, key, local_date, created_at, type, facts, is_asked)
     VALUES ($1, $2, $3, $4, $5, $6, $7, true)
     ON CONFLICT (user_id, key) DO UPDATE
       SET id = DEFAULT, sport = $2, local_date = $4, created_at = $5, facts = $7, is_asked = true`,
    [userId, sport, key, date, createdAt, type, facts],
  );
}

/**
 * @param {Database} database
 * @param {string} userId
 * @param {string[]} keys
 * @returns {Promise<Map<string, string>>} The facts of each stored one, as JSON text.
 */
export async function getFactsTextByKey(database, userId, keys) {
  const { rows } = await database.query(
    'SELECT key, facts::text FROM coach_messages WHERE user_id = $1 AND key = ANY ($2)',
    [userId, keys],
  );
  return new Map(rows.map(({ key, facts }) => [key, facts]));
}

/**
 * Deletes the messages that the rider's data no longer supports, such as that of a corrected FTP.
 *
 * @param {Database} database
 * @param {FeedKey} feed
 * @param {{ types: string[], firstDate: string, keptKeys: string[] }} selection
 * @returns {Promise<void>}
 */
export async function deleteOtherPosts(
  database,
  { userId, sport },
  { types, firstDate, keptKeys },
) {
  await database.query(
    `DELETE FROM coach_messages WHERE user_id = $1 AND sport = $2 AND type = ANY ($3)
       AND local_date >= $4 AND key <> ALL ($5)`,
    [userId, sport, types, firstDate, keptKeys],
  );
}

/**
 * @param {Database} database
 * @param {FeedKey} feed
 * @param {string} firstEventDate
 * @returns {Promise<Pick<CoachMessage, 'key' | 'type' | 'facts'>[]>}
 */
export async function listBriefings(database, { userId, sport }, firstEventDate) {
  const { rows } = await database.query(
    `SELECT key, type, facts FROM coach_messages
     WHERE user_id = $1 AND sport = $2 AND type = 'briefing' AND facts->>'eventDate' >= $3`,
    [userId, sport, firstEventDate],
  );
  return rows;
}

/**
 * @param {Database} database
 * @param {string} userId
 * @param {string} key
 * @returns {Promise<void>}
 */
export async function deleteMessage(database, userId, key) {
  await database.query('DELETE FROM coach_messages WHERE user_id = $1 AND key = $2', [userId, key]);
}

/**
 * @param {Database} database
 * @param {FeedKey} feed
 * @param {{ beforeKey?: string, limit: number }} page
 * @returns {Promise<object[]>} Newest first.
 */
export async function listFeedMessages(database, { userId, sport }, { beforeKey, limit }) {
  const { rows } = await database.query(
    `SELECT id, key, type, local_date AS date, created_at AS "createdAt", is_asked AS "isAsked",
       facts, checked_items AS "checkedItems"
     FROM coach_messages
     WHERE user_id = $1 AND sport = $2 AND ($3::text IS NULL OR (local_date, created_at, id) < (
       SELECT local_date, created_at, id FROM coach_messages WHERE user_id = $1 AND key = $3))
     ORDER BY local_date DESC, created_at DESC, id DESC LIMIT $4`,
    [userId, sport, beforeKey, limit],
  );
  // pg gives a bigint as text.
  return rows.map((row) => ({ ...row, id: Number(row.id) }));
}

/**
 * @param {Database} database
 * @param {{ userId: string, key: string, item: string, isChecked: boolean }} tick
 * @returns {Promise<boolean>} False if the rider has no such briefing.
 */
export async function saveChecklistTick(database, { userId, key, item, isChecked }) {
  const { rowCount } = await database.query(
    `UPDATE coach_messages SET checked_items = array_remove(checked_items, $3) || $4::text[]
     WHERE user_id = $1 AND key = $2 AND type = 'briefing'`,
    [userId, key, item, isChecked ? [item] : []],
  );
  return rowCount === 1;
}
