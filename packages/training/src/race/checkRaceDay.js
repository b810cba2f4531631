import { toDate, toDay, toWeekStartDay, WEEK_DAY_COUNT } from '../dates.js';
import { getSessions, listRides } from '../draft/draft.js';
import { projectState } from '../draft/projection.js';
import { getForm } from '../load/fitness.js';
import { isInRaceWeek } from '../plan/calendar.js';
import {
  createError,
  findDateRefusal,
  findSpacingRefusal,
  getNeighborState,
} from '../replan/triggers/refusals.js';
import { isActiveSession, isHardSession, isKeySession, isOpenRide } from '../sessions.js';
import { roundNumber } from '../units.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { Reason, Session } from '../types.js' */

const MAX_RACES_PER_WEEK = 2;
const MIN_GOAL_LEAD_DAYS_FOR_SECOND_RACE = 15;
const FIXED_NEIGHBOR_STATES = ['done', 'pinned', 'finalLongRide', 'goalEvent'];

/**
 * Decides whether a race can go on `day`, without editing `draft`.
 *
 * @param {Draft} draft
 * @param {number} day
 * @returns {{ refusal: Reason | null, replacedSession: Session | null }} Exactly one is null.
 */
export function checkRaceDay(draft, day) {
  const weekStartDay = toWeekStartDay(day);
  const rides = listRides(draft, weekStartDay, weekStartDay + WEEK_DAY_COUNT - 1);
  const sessionToReplace = findSessionToReplace(rides, day);
  const refusal =
    findRaceDateRefusal(draft, day) ??
    findFrequencyRefusal(draft, day, rides, sessionToReplace) ??
    findSpacingRefusal(draft, { id: null, kind: 'race' }, day, FIXED_NEIGHBOR_STATES) ??
    findOccupantRefusal(draft, day, sessionToReplace);
  return { refusal, replacedSession: refusal ? null : sessionToReplace };
}

// The session on the same date, else the nearest, else the earlier. The sharpener is never one.
function findSessionToReplace(rides, day) {
  const getDistance = ({ date }) => Math.abs(toDay(date) - day);
  const [nearest] = rides
    .filter((ride) => isHardSession(ride) && isOpenRide(ride))
    .filter(({ kind, role }) => kind !== 'race' && role !== 'sharpener')
    .sort(
      (left, right) =>
        getDistance(left) - getDistance(right) || toDay(left.date) - toDay(right.date),
    );
  return nearest;
}

function findRaceDateRefusal(draft, day) {
  if (isInRaceWeek(draft, day) && day >= draft.today) {
    return createError('raceInRaceWeek', { date: toDate(day), goalDate: toDate(draft.goalDay) });
  }
  return findDateRefusal(draft, day, true);
}

function findFrequencyRefusal(draft, day, rides, replaced) {
  const races = rides.filter(({ kind }) => kind === 'race');
  if (races.length >= MAX_RACES_PER_WEEK) {
    return createError('raceLimitReached', { maxRaceCount: MAX_RACES_PER_WEEK });
  }
  if (!replaced) {
    return createError('noHardSessionLeft', { weekStartDate: toDate(toWeekStartDay(day)) });
  }
  if (races.length === 0) return null;
  if (races[0].date === toDate(day)) return createError('dateHoldsRace', { date: toDate(day) });

  const daysToGoal = draft.goalDay - day;
  if (daysToGoal > 0 && daysToGoal < MIN_GOAL_LEAD_DAYS_FOR_SECOND_RACE) {
    return createError('secondRaceNearGoal', { daysToGoal });
  }
  const form = getForm(projectState(draft, day));
  return form > 0 ? null : createError('secondRaceNeedsForm', { form: roundNumber(form) });
}

function findOccupantRefusal(draft, day, replaced) {
  const occupants = getSessions(draft, day).filter(
    (session) => isActiveSession(session) && session !== replaced,
  );
  const occupant = occupants.find(isKeySession) ?? occupants[0];
  if (!occupant) return null;
  const { date, kind, status, raceEntryId } = occupant;
  if (raceEntryId !== null) return createError('dateHoldsRace', { date });
  if (status === 'done') return createError('dateHoldsFinishedRide', { date });
  const isFixed = isKeySession(occupant) && getNeighborState(occupant) !== null;
  return isFixed ? createError('dateHoldsSession', { date, kind }) : null;
}
