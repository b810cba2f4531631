import { toDay } from '../dates.js';
import { LIMIT_CAUSE, putSession } from '../draft/edits.js';
import { trimRides } from '../draft/trimRides.js';
import { distributeTime } from '../plan/distributeTime.js';
import { isAdjustableRide } from '../sessions.js';
import { sumField } from '../values.js';
import { resizeSession } from '../workouts/buildSession.js';
import {
  findMeanLoadWeekS,
  findRaceWeekRideLimitS,
  getRaceWeekBudgetS,
  getRaceWeekRideCapS,
  listRaceWeekRides,
  MAX_RACE_WEEK_SHARE,
  MIN_RACE_WEEK_SHARE,
} from './raceWeekVolume.js';

/** @import { Draft } from '../draft/draft.js' */

/**
 * Keeps race week a taper when the weeks before it turn out smaller than planned.
 *
 * @param {Draft} draft
 */
export function limitRaceWeek(draft) {
  const meanWeekS = findMeanLoadWeekS(draft);
  const capS = getRaceWeekRideCapS(draft, meanWeekS);
  const reason = { code: 'raceWeekLimit', facts: { meanWeekS: Math.round(meanWeekS) } };
  const listPlannedRides = () => listRaceWeekRides(draft).filter(({ isPinned }) => !isPinned);
  const listAdjustableRides = () =>
    listPlannedRides().filter((ride) => isAdjustableRide(ride) && toDay(ride.date) >= draft.today);

  for (const ride of listAdjustableRides().filter(({ durationS }) => durationS > capS)) {
    resizeRide(draft, ride, capS, reason);
  }
  const rideCount = listPlannedRides().length;
  trimRides(draft, listAdjustableRides(), {
    reason,
    isMet: () => sumField(listPlannedRides(), 'durationS') <= meanWeekS * MAX_RACE_WEEK_SHARE,
    // Frequency matters more than duration here, so every ride is shortened before any is dropped.
    isProtected: () => false,
    canDrop: ({ role }) => role === null,
  });
  // A replan never adds load, so only a race week that has just been planned is filled up again.
  if (draft.isTaperDue && listPlannedRides().length < rideCount) {
    lengthenRides(draft, listAdjustableRides().filter(isAsPlanned), meanWeekS, reason);
  }
}

function isAsPlanned({ role, isComeback, movedFromDate }) {
  return role !== 'afterIllness' && !isComeback && movedFromDate === null;
}

// In a small week, one dropped ride is up to half the time, which is far more than had to go.
function lengthenRides(draft, rides, meanWeekS, reason) {
  const spareS =
    getRaceWeekBudgetS(meanWeekS, MIN_RACE_WEEK_SHARE) -
    sumField(listRaceWeekRides(draft), 'durationS');
  const slots = rides.map((ride) => {
    const limitS = findRaceWeekRideLimitS(
      draft,
      { day: toDay(ride.date), role: ride.role },
      meanWeekS,
    );
    return { ride, minS: ride.durationS, maxS: Math.max(ride.durationS, limitS), weight: 1 };
  });
  for (const { ride, durationS } of distributeTime(slots, sumField(slots, 'minS') + spareS)) {
    if (durationS > ride.durationS) resizeRide(draft, ride, durationS, reason);
  }
}

function resizeRide(draft, ride, toDurationS, { code, facts }) {
  const { kind, date, durationS: fromDurationS } = ride;
  putSession(draft, resizeSession(ride, toDurationS), {
    code,
    facts: { ...facts, kind, date, fromDurationS, toDurationS },
    cause: LIMIT_CAUSE,
  });
}
