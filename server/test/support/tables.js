/**
 * @param {import('pg').Pool} pool
 * @returns {Promise<string[]>} The tables that have a `user_id` column.
 */
export async function listRiderTables(pool) {
  const { rows } = await pool.query(
    `SELECT table_name FROM information_schema.columns
     WHERE table_schema = 'public' AND column_name = 'user_id' ORDER BY 1`,
  );
  return rows.map((row) => row.table_name);
}

/**
 * Scans every table of every schema, the job queue's included.
 *
 * @param {import('pg').Pool} pool
 * @param {{ userId: string, email: string }} rider
 * @returns {Promise<Record<string, string[]>>} By table, the rows that mention the id or the address.
 */
export async function findRowsOfRider(pool, { userId, email }) {
  const { rows: tables } = await pool.query(
    `SELECT schemaname, tablename FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const rowsByTable = {};
  for (const { schemaname, tablename } of tables) {
    const { rows } = await pool.query(
      `SELECT stored::text AS text FROM "${schemaname}"."${tablename}" AS stored
       WHERE strpos(stored::text, $1) > 0 OR strpos(stored::text, $2) > 0 ORDER BY 1`,
      [userId, email],
    );
    if (rows.length > 0) rowsByTable[tablename] = rows.map((row) => row.text);
  }
  return rowsByTable;
}
