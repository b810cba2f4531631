import { toDate, toDay, WEEK_DAY_COUNT } from '../dates.js';
import { getSessions } from '../draft/draft.js';
import { getDayTss, projectStates } from '../draft/projection.js';
import { getForm } from '../load/fitness.js';
import { isActiveSession } from '../sessions.js';
import { findFinalLongRide, getEventPct } from '../taper/finalLongRide.js';
import { projectRaceDayForm } from '../taper/raceDayForm.js';
import { getHoursCutPct, listRaceWeekRides } from '../taper/raceWeekVolume.js';
import { FORM_BAND } from '../taper/solveTaper.js';
import { roundNumber } from '../units.js';
import { sumField } from '../values.js';
import { readPlan } from './readPlan.js';

/** @import { LocalDate, Plan, PlanContext, Session } from '../types.js' */

/**
 * @typedef {object} TaperSummary
 * @property {Session | null} finalLongRide
 * @property {number} finalLongRidePct Its share of the goal event; 0 without one.
 * @property {{ date: LocalDate, tss: number, form: number, sessions: Session[] }[]} days From the
 *   final long ride, else from a week before the goal, with each morning's form and active sessions.
 * @property {number} raceDayForm Whole, and in the band exactly when the plan has no form warning.
 * @property {number} raceDayFitness
 * @property {number} fitnessKeptPct Of the plan's peak.
 * @property {number} hoursCutPct Race week against the last load weeks.
 * @property {number} raceWeekDurationS
 * @property {{ min: number, max: number }} formBand
 */

/**
 * @param {Plan} plan
 * @param {PlanContext} context
 * @returns {TaperSummary}
 */
export function summarizeTaper(plan, context) {
  const draft = readPlan(plan, context);
  const states = projectStates(draft, draft.goalDay);
  const goalState = states[states.length - 1];
  const peakFitness = Math.max(...states.map(({ fitness }) => fitness));
  const finalLongRide = findFinalLongRide(draft);

  const days = [];
  const firstDay = finalLongRide ? toDay(finalLongRide.date) : draft.goalDay - WEEK_DAY_COUNT;
  for (let day = firstDay; day <= draft.goalDay; day += 1) {
    days.push({
      date: toDate(day),
      tss: getDayTss(draft, day),
      form: roundNumber(getForm(states[Math.max(0, day - draft.startDay)]), 1),
      sessions: getSessions(draft, day).filter(isActiveSession),
    });
  }
  return {
    finalLongRide,
    finalLongRidePct: finalLongRide ? getEventPct(draft, finalLongRide) : 0,
    days,
    raceDayForm: projectRaceDayForm(draft),
    raceDayFitness: roundNumber(goalState.fitness, 1),
    fitnessKeptPct: peakFitness > 0 ? Math.round((goalState.fitness / peakFitness) * 100) : 100,
    hoursCutPct: getHoursCutPct(draft),
    raceWeekDurationS: sumField(listRaceWeekRides(draft), 'durationS'),
    formBand: { ...FORM_BAND },
  };
}
