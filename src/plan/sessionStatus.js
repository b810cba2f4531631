/**
 * @param {import('@peakward/training').Session} session
 * @returns {boolean} The session is still to be ridden.
 */
export function isOpenSession(session) {
  return session.status === 'planned' || session.status === 'sent';
}

/**
 * @param {import('@peakward/training').Session} session
 * @param {string} today
 * @returns {boolean} The rider may move, shorten or skip it. Races keep their date and length.
 */
export function isAdjustableSession(session, today) {
  const isRace = session.kind === 'race' || session.raceEntryId !== null;
  return isOpenSession(session) && session.date >= today && session.durationS > 0 && !isRace;
}

/**
 * @param {import('@peakward/training').Session} session
 * @returns {boolean} It was ridden and belongs to a progression, which a rating can steer.
 */
export function isRateableSession(session) {
  return session.status === 'done' && session.workout?.step != null;
}
