/**
 * @typedef {import('../src/types.js').Clock & {
 *   getOffsetMs: () => number, advance: (durationMs: number) => Promise<void>
 * }} MovableClock
 */

/**
 * A clock that runs at real speed with an offset. The offset is stored in the database, because
 * the plans there would be in the future of a clock that restarted at real time.
 *
 * @param {import('pg').Pool} pool
 * @param {Date | string | number} [startInstant] Replaces the stored offset.
 * @returns {Promise<MovableClock>}
 */
export async function createMovableClock(pool, startInstant) {
  await pool.query('CREATE TABLE IF NOT EXISTS dev_clock AS SELECT 0::float8 AS offset_ms');
  const { rows } = await pool.query('SELECT offset_ms FROM dev_clock');
  let offsetMs = rows[0].offset_ms;

  const now = () => new Date(Date.now() + offsetMs);

  async function advanceClock(durationMs) {
    offsetMs += durationMs;
    await pool.query('UPDATE dev_clock SET offset_ms = $1', [offsetMs]);
  }

  if (startInstant !== undefined) await advanceClock(new Date(startInstant) - now());
  return { now, getOffsetMs: () => offsetMs, advance: advanceClock };
}
