import { toDate, toDay, toWeekStartDay, WEEK_DAY_COUNT } from '../dates.js';
import { findIllnessStage, findTimeOff, listIllnesses } from '../draft/breaks.js';
import { getDayLimitS, listRides, listSessions } from '../draft/draft.js';

import { estimateWeekS } from '../load/fitness.js';
import {
  FINAL_LONG_RIDE_PCT,
  findFinalLongRide,
  getEventPct,
  getFinalLongRideTargetS,
} from '../taper/finalLongRide.js';
import { projectRaceDayForm } from '../taper/raceDayForm.js';
import { FORM_BAND } from '../taper/solveTaper.js';
import { DURATION_STEP_S, HOUR_S } from '../units.js';
import { isInRange, sumField } from '../values.js';
import { getFinalLongRideDay, isTaperOnly, RACE_WEEK_DAY_COUNT } from './calendar.js';
import { getPlannedSessionId } from './placeSession.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { Reason } from '../types.js' */

/** A goal is a stretch when it far exceeds the longest ride or the largest week before it. */
const MAX_EVENT_SHARE_OF_PEAK_WEEK = 1.25;

const RIDER_CHANGE_CODES = [
  'shortenedByRider',
  'easedByRider',
  'movedByRider',
  'swappedByMove',
  'easedForSpacing',
  'replacedByKeySession',
];

/**
 * @param {Draft} draft
 * @returns {Reason[]} What the rider should know about the plan as it stands.
 */
export function findWarnings(draft) {
  const { ftpCheck } = draft.plan;
  const ftpWarnings = ftpCheck ? [{ code: 'ftpCheckSuggested', facts: ftpCheck }] : [];
  if (draft.today > draft.goalDay) return ftpWarnings;

  const finalRide = findFinalLongRide(draft);
  const factsByCode = {
    illnessNearGoal: checkIllnessNearGoal(draft),
    taperOnly: isTaperOnly(draft) && { dayCount: draft.goalDay - draft.startDay },
    goalIsStretch: checkStretch(draft),
    finalLongRideShort: draft.rules.taper.hasDressRehearsal && checkFinalLongRide(draft, finalRide),
    finalWeekExceedsHours: finalRide && checkFinalWeekHours(draft, finalRide),
    formOutOfBand: checkForm(draft),
  };
  const warnings = Object.entries(factsByCode)
    .filter(([, facts]) => facts)
    .map(([code, facts]) => ({ code, facts }));
  return [...warnings, ...ftpWarnings];
}

function checkIllnessNearGoal(draft) {
  const { goalDay } = draft;
  const illness = listIllnesses(draft)
    .filter(({ firstDay }) => firstDay <= goalDay)
    .filter(
      ({ lastDay, keyFromDay }) => lastDay >= goalDay - RACE_WEEK_DAY_COUNT || keyFromDay > goalDay,
    )
    .pop();
  if (!illness) return null;
  return {
    endDate: toDate(illness.lastDay),
    daysBeforeGoal: Math.max(0, goalDay - illness.lastDay),
    illDayCount: illness.totalDayCount,
  };
}

function checkStretch(draft) {
  const { longestSessionS, startFitness } = draft.plan.settings;
  let longestRideS = longestSessionS;
  let peakWeekS = Math.round(estimateWeekS(startFitness, draft.rules));
  for (let day = toWeekStartDay(draft.startDay); day < draft.goalDay; day += WEEK_DAY_COUNT) {
    const rides = listRides(draft, day, Math.min(day + WEEK_DAY_COUNT, draft.goalDay) - 1);
    peakWeekS = Math.max(peakWeekS, sumField(rides, 'durationS'));
    for (const { durationS } of rides) longestRideS = Math.max(longestRideS, durationS);
  }
  const { eventShare, sufficientS } = draft.rules.taper.minLongestRide;
  const isStretch =
    longestRideS < Math.min(draft.finishS * eventShare, sufficientS) ||
    draft.finishS > peakWeekS * MAX_EVENT_SHARE_OF_PEAK_WEEK;
  return isStretch ? { estFinishS: draft.finishS, longestRideS, peakWeekS } : null;
}

function checkFinalLongRide(draft, ride) {
  const reachedPct = ride ? getEventPct(draft, ride) : 0;
  if (reachedPct >= FINAL_LONG_RIDE_PCT) return null;
  const day = ride ? toDay(ride.date) : getFinalLongRideDay(draft);
  return {
    reachedPct,
    targetPct: FINAL_LONG_RIDE_PCT,
    cause: findShortfallCause(draft, ride, day),
    durationS: ride?.durationS ?? 0,
    targetDurationS: getFinalLongRideTargetS(draft),
    date: toDate(day),
  };
}

function findShortfallCause(draft, ride, day) {
  const reason = draft.plan.reasonBySessionId[ride?.id ?? getPlannedSessionId(day)];
  if (ride?.isComeback || findIllnessStage(draft, day)) return 'illness';
  if (findTimeOff(draft, day)) return 'timeOff';
  if (RIDER_CHANGE_CODES.includes(reason?.code)) return 'riderChoice';
  if (ride) {
    return ride.durationS + DURATION_STEP_S > getDayLimitS(draft, day) ? 'dayLimit' : 'longestRide';
  }
  const sessions = listSessions(draft, day, day);
  if (sessions.some(({ status, isPinned }) => status === 'skipped' || isPinned)) {
    return 'riderChoice';
  }
  return day < draft.today ? 'dayPassed' : 'longestRide';
}

function checkFinalWeekHours(draft, ride) {
  const { hoursPerWeek } = draft.plan.settings;
  const weekStartDay = toWeekStartDay(toDay(ride.date));
  const rides = listRides(draft, weekStartDay, weekStartDay + WEEK_DAY_COUNT - 1);
  const durationS = sumField(rides, 'durationS');
  if (durationS <= hoursPerWeek * HOUR_S) return null;
  return { weekStartDate: toDate(weekStartDay), durationS, hoursPerWeek };
}

function checkForm(draft) {
  const form = projectRaceDayForm(draft);
  if (isInRange(form, FORM_BAND)) return null;
  return { form, ...FORM_BAND, direction: form < FORM_BAND.min ? 'low' : 'high' };
}
