import { isActiveSession, isKeySession, isOpenRide } from '../sessions.js';

/** @import { Activity, Session } from '../types.js' */

/**
 * @typedef {object} DaySummary
 * @property {Session | null} activeSession On a race day, the race.
 * @property {Activity | null} hardActivity The first one.
 * @property {number} tss What was ridden, plus from today on what is still planned.
 * @property {number} longestS The longest of those rides.
 * @property {number} plannedTss Of the active sessions, without the goal event.
 */

/**
 * @param {Session[]} sessions
 * @param {Activity[]} activities
 * @param {boolean} isPast
 * @returns {DaySummary}
 */
export function summarizeDay(sessions, activities, isPast) {
  const summary = { activeSession: null, hardActivity: null, tss: 0, longestS: 0, plannedTss: 0 };
  activities.forEach((activity) => {
    if (activity.rideType === 'hard') summary.hardActivity ??= activity;
    addRide(summary, activity.tss, activity.durationS);
  });
  sessions.forEach((session) => {
    if (!isActiveSession(session)) return;
    if (!summary.activeSession || isKeySession(session)) summary.activeSession = session;
    if (session.role !== 'goalEvent') summary.plannedTss += session.plannedTss;
    if (!isPast && isOpenRide(session)) addRide(summary, session.plannedTss, session.durationS);
  });
  return summary;
}

function addRide(summary, tss, durationS) {
  summary.tss += tss;
  summary.longestS = Math.max(summary.longestS, durationS);
}
