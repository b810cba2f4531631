import { toDate, toDay, toWeekStartDay, WEEK_DAY_COUNT } from '../../dates.js';
import { findActiveSession, listRides } from '../../draft/draft.js';
import { createCause, createSessionId, putSession } from '../../draft/edits.js';
import { projectState } from '../../draft/projection.js';
import { estimateSustainableShare } from '../../load/finishTime.js';
import { getForm } from '../../load/fitness.js';
import { isInRaceWeek } from '../../plan/calendar.js';
import { isHardSession, isKeySession, isOpenRide } from '../../sessions.js';
import { MINUTE_S, roundNumber } from '../../units.js';
import { applyWorkout, createBlankSession } from '../../workouts/buildSession.js';
import { createWorkout } from '../../workouts/library.js';
import { relocateSession } from '../freeDays.js';
import { createError, findDateRefusal, findSpacingRefusal, getNeighborState } from './refusals.js';

/** @import { Draft } from '../../draft/draft.js' */
/** @import { Reason } from '../../types.js' */

const MAX_RACES_PER_WEEK = 2;
const MIN_GOAL_LEAD_DAYS_FOR_SECOND_RACE = 15;
const FIXED_NEIGHBOR_STATES = ['done', 'pinned', 'finalLongRide', 'goalEvent'];

/** Drafting keeps a race a little below the power that could be held alone. */
const RACE_POWER_SHARE = 0.95;

const WARMUP = { workout: createWorkout('raceWarmup', 105, 3, MINUTE_S), durationS: 20 * MINUTE_S };

/**
 * Adds a virtual race with its warm-up, in the place of one hard session of its week.
 *
 * @param {Draft} draft
 * @param {{ race: { id: string, date: string, durationS: number } }} trigger
 * @returns {Reason | null}
 */
export function addRace(draft, { race }) {
  const day = toDay(race.date);
  const weekStartDay = toWeekStartDay(day);
  const rides = listRides(draft, weekStartDay, weekStartDay + WEEK_DAY_COUNT - 1);
  const replaced = findSessionToReplace(rides, day);
  const refusal =
    findRaceDateRefusal(draft, race) ??
    findFrequencyRefusal(draft, day, rides, replaced) ??
    findSpacingRefusal(draft, { id: null, kind: 'race' }, day, FIXED_NEIGHBOR_STATES);
  if (refusal) return refusal;

  const cause = createCause('race', race.id);
  draft.activeCauses.add(cause);
  const replace = (session) =>
    putSession(
      draft,
      { ...session, status: 'replaced' },
      { code: 'replacedByRace', facts: { kind: session.kind, raceDate: race.date }, cause },
    );
  replace(replaced);
  const conflict = findOccupantRefusal(draft, day);
  if (conflict) return conflict;

  const occupant = findActiveSession(draft, day);
  const edit = { code: 'movedToMakeRoom', facts: { movedKind: 'race' }, cause };
  if (occupant && !(isKeySession(occupant) && relocateSession(draft, occupant, edit))) {
    replace(occupant);
  }
  putRaceSessions(draft, race, replaced, cause);
  return null;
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

function findRaceDateRefusal(draft, { id, date }) {
  const day = toDay(date);
  if ([...draft.sessionById.values()].some(({ raceEntryId }) => raceEntryId === id)) {
    return createError('duplicateRace', { raceId: id });
  }
  if (isInRaceWeek(draft, day) && day >= draft.today) {
    return createError('raceInRaceWeek', { date, goalDate: toDate(draft.goalDay) });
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

  const daysToGoal = draft.goalDay - day;
  if (daysToGoal > 0 && daysToGoal < MIN_GOAL_LEAD_DAYS_FOR_SECOND_RACE) {
    return createError('secondRaceNearGoal', { daysToGoal });
  }
  const form = getForm(projectState(draft, day));
  return form > 0 ? null : createError('secondRaceNeedsForm', { form: roundNumber(form) });
}

function findOccupantRefusal(draft, day) {
  const occupant = findActiveSession(draft, day);
  if (!occupant) return null;
  const { date, kind, status, raceEntryId } = occupant;
  if (raceEntryId !== null) return createError('dateHoldsRace', { date });
  if (status === 'done') return createError('dateHoldsFinishedRide', { date });
  const isFixed = isKeySession(occupant) && getNeighborState(occupant) !== null;
  return isFixed ? createError('dateHoldsSession', { date, kind }) : null;
}

function putRaceSessions(draft, { id, date, durationS }, replaced, cause) {
  const createSession = (prefix) => ({
    ...createBlankSession(createSessionId(draft, `${prefix}-${id}`), date),
    isPinned: true,
    raceEntryId: id,
  });
  const pctFtp = Math.round(estimateSustainableShare(durationS) * RACE_POWER_SHARE * 100);
  const race = { ...createSession('race'), replacedSessionId: replaced.id };
  putSession(
    draft,
    applyWorkout(race, createWorkout('virtualRace', pctFtp), Math.round(durationS)),
    {
      code: 'raceAdded',
      facts: {
        raceDate: date,
        durationS,
        replacedKind: replaced.kind,
        replacedDate: replaced.date,
      },
      cause,
    },
  );
  putSession(draft, applyWorkout(createSession('warmup'), WARMUP.workout, WARMUP.durationS), {
    code: 'raceWarmupAdded',
    facts: { raceDate: date, durationS: WARMUP.durationS },
    cause,
  });
}
