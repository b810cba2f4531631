import { toDay } from '../dates.js';
import { LIMIT_CAUSE, putSession } from '../draft/edits.js';
import { trimRides } from '../draft/trimRides.js';
import { isAdjustableRide } from '../sessions.js';
import { sumField } from '../values.js';
import { resizeSession } from '../workouts/buildSession.js';
import {
  findMeanLoadWeekS,
  getRaceWeekRideCapS,
  listRaceWeekRides,
  MAX_RACE_WEEK_SHARE,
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
    const { kind, date, durationS } = ride;
    putSession(draft, resizeSession(ride, capS), {
      code: reason.code,
      facts: { ...reason.facts, kind, date, fromDurationS: durationS, toDurationS: capS },
      cause: LIMIT_CAUSE,
    });
  }
  trimRides(draft, listAdjustableRides(), {
    reason,
    isMet: () => sumField(listPlannedRides(), 'durationS') <= meanWeekS * MAX_RACE_WEEK_SHARE,
    // Frequency matters more than duration here, so every ride is shortened before any is dropped.
    isProtected: () => false,
    canDrop: ({ role }) => role === null,
  });
}
