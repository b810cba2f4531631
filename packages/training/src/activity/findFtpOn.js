/** @import { LocalDate } from '../types.js' */

/**
 * @param {{ date: LocalDate, ftpW: number }[]} entries Oldest first.
 * @param {LocalDate} date
 * @returns {number | null} The FTP in force on `date`. The first entry also covers earlier dates.
 */
export function findFtpOn(entries, date) {
  const entry = entries.filter((candidate) => candidate.date <= date).pop() ?? entries[0];
  return entry?.ftpW ?? null;
}
