/** The rider's actions, addressed by date so that a test reads like a calendar. */
import { MINUTE_S } from './calendar.js';
import { applyTrigger } from './season.js';
import { findSessionOn } from './sessions.js';

/** @typedef {import('./season.js').Step} Step */

/**
 * Applies `trigger` to the active session on `date`.
 *
 * @param {Step} step
 * @param {string} date
 * @param {object} trigger A trigger without its `sessionId`.
 */
export function applyToSession(step, date, trigger) {
  return applyTrigger(step, { ...trigger, sessionId: findSessionOn(step.plan, date).id });
}

/**
 * @param {Step} step
 * @param {string} startDate
 * @param {number} dayCount
 */
export function reportIllness(step, startDate, dayCount) {
  return applyTrigger(step, { type: 'reportIllness', startDate, dayCount });
}

/**
 * @param {Step} step
 * @param {string} startDate
 * @param {number} dayCount
 */
export function addTimeOff(step, startDate, dayCount) {
  return applyTrigger(step, { type: 'addTimeOff', startDate, dayCount });
}

/**
 * Adds a 45-minute race with the id `race-<date>`.
 *
 * @param {Step} step
 * @param {string} date
 */
export function addRace(step, date) {
  const race = { id: `race-${date}`, date, durationS: 45 * MINUTE_S };
  return applyTrigger(step, { type: 'addRace', race });
}

/**
 * @param {Step} step
 * @param {string} date The date of the session to skip.
 */
export function skipSession(step, date) {
  return applyToSession(step, date, { type: 'skipSession' });
}

/**
 * @param {Step} step
 * @param {string} fromDate
 * @param {string} toDate
 */
export function moveSession(step, fromDate, toDate) {
  return applyToSession(step, fromDate, { type: 'moveSession', date: toDate });
}

/**
 * @param {Step} step
 * @param {import('../src/types.js').PlanSettings} settings
 */
export function changeSettings(step, settings) {
  return applyTrigger(step, { type: 'changeSettings', settings });
}

/**
 * Restores the plan from before the step's trigger.
 *
 * @param {Step} step
 */
export function undoStep(step) {
  return applyTrigger(step, { type: 'restoreVersion', previousPlan: step.previous.plan });
}
