import { toDay, toWeekday, toWeekStartDay, WEEK_DAY_COUNT } from '../dates.js';
import { createDraft, findActiveSession, listRides } from '../draft/draft.js';
import { EASY_DAYS_AFTER_GOAL, getWeek, isInRaceWeek } from '../plan/calendar.js';
import { MAINTENANCE_PCT } from '../plan/planMaintenance.js';
import { chooseLongWeekday } from '../plan/weekTemplate.js';
import { getWorkS, isHardSession, isKeySession } from '../sessions.js';
import { findFinalLongRide, getEventPct } from '../taper/finalLongRide.js';
import { getHoursCutPct } from '../taper/raceWeekVolume.js';
import { sumField } from '../values.js';
import { getFocus, STEP_COUNT } from '../workouts/progressions.js';

/** @import { Plan, Reason } from '../types.js' */

const EXPLAINERS_BY_ROLE = {
  goalEvent: (draft, { targetDistanceM, workout }) => [
    'goalEvent',
    { distanceM: targetDistanceM, targetPctFtp: workout.targetPctFtp },
  ],
  finalLongRide: (draft, session) => [
    'finalLongRide',
    { eventPct: getEventPct(draft, session), targetDistanceM: session.targetDistanceM },
  ],
  sharpener: (draft, session) => ['sharpener', describeWork(session)],
  openers: (draft, { workout }) => ['openers', { repetitionCount: workout.repetitionCount }],
  ftpTest: (draft, session) => ['ftpTest', { testS: getWorkS(session) }],
  illness: () => ['illnessRest', {}],
  afterIllness: () => ['afterIllness', {}],
};

/**
 * "Why this today": a session's job in its phase, for this goal.
 *
 * @param {Plan} plan
 * @param {string} sessionId
 * @returns {Reason} With one of EXPLANATION_CODES.
 */
export function explainSession(plan, sessionId) {
  const draft = createDraft(plan, { today: plan.startDate, activities: [] });
  const session = draft.sessionById.get(sessionId);
  if (!session) return { code: 'unknownSession', facts: { sessionId } };

  const { date, durationS, role } = session;
  const day = toDay(date);
  const [code, facts] = (EXPLAINERS_BY_ROLE[role] ?? explainOrdinarySession)(draft, session, day);
  return {
    code,
    facts: {
      date,
      phase: day > draft.goalDay ? 'maintenance' : getWeek(draft, day).phase,
      daysToGoal: draft.goalDay - day,
      goalType: plan.settings.goalEvent.type,
      durationS,
      ...facts,
    },
  };
}

function explainOrdinarySession(draft, session, day) {
  const { kind, workout } = session;
  const daysSinceGoal = day - draft.goalDay;
  if (kind === 'race') {
    const replacedKind = draft.sessionById.get(session.replacedSessionId)?.kind ?? null;
    return ['race', { replacedKind }];
  }
  if (session.raceEntryId !== null) return ['raceWarmup', {}];
  if (workout.id === 'runWalk') {
    return ['runWalk', { workS: getWorkS(session), repetitionS: workout.repetitionS }];
  }
  if (session.isComeback) return ['comebackSession', { kind, workS: getWorkS(session) }];
  if (daysSinceGoal > EASY_DAYS_AFTER_GOAL) {
    return ['maintenanceRide', { kind, maintenancePct: MAINTENANCE_PCT }];
  }
  if (daysSinceGoal > 0) return ['afterGoalRide', { daysSinceGoal }];
  const { previousGoalDate } = draft.plan;
  if (previousGoalDate && day - toDay(previousGoalDate) <= EASY_DAYS_AFTER_GOAL) {
    return ['afterGoalRide', { daysSinceGoal: day - toDay(previousGoalDate) }];
  }
  if (kind === 'warmup') return ['openers', { repetitionCount: workout.repetitionCount }];
  if (isHardSession(session)) return explainHardSession(draft, session, day);
  if (isInRaceWeek(draft, day)) return ['raceWeekRide', { hoursCutPct: getHoursCutPct(draft) }];
  if (getWeek(draft, day).isRecoveryWeek) {
    const previousWeekPct = toPct(sumWeekS(draft, day), sumWeekS(draft, day - WEEK_DAY_COUNT));
    return ['recoveryWeekRide', { previousWeekPct }];
  }
  if (kind === 'long') return explainLongRide(draft, session, day);
  if (kind === 'tempo') return ['tempoRide', describeWork(session)];
  return explainEasyRide(draft, session, day);
}

function explainHardSession(draft, session, day) {
  const { kind, workout } = session;
  if (workout.step === null) return ['sharpener', describeWork(session)];
  const earlierKeySessions = listRides(draft, draft.startDay, day - 1).filter(isKeySession);
  const previous = earlierKeySessions
    .filter((ride) => ride.kind === kind && ride.workout.step !== null)
    .pop();
  const lastKeySession = earlierKeySessions[earlierKeySessions.length - 1];
  return [
    kind === 'vo2' ? 'vo2Progression' : 'thresholdProgression',
    {
      workoutId: workout.id,
      focus: getFocus(draft.plan.settings.goalEvent),
      step: workout.step,
      stepCount: STEP_COUNT,
      ...describeWork(session),
      previousWorkS: previous ? getWorkS(previous) : null,
      previousPctFtp: previous?.workout.targetPctFtp ?? null,
      previousDate: previous?.date ?? null,
      daysSinceKeySession: lastKeySession ? day - toDay(lastKeySession.date) : null,
    },
  ];
}

function explainLongRide(draft, session, day) {
  const previous = listRides(draft, draft.startDay, day - 1)
    .filter(({ kind, date }) => kind === 'long' && !getWeek(draft, toDay(date)).isRecoveryWeek)
    .pop();
  return [
    'longRide',
    {
      eventPct: getEventPct(draft, session),
      previousDurationS: previous?.durationS ?? null,
      finalLongRideS: findFinalLongRide(draft)?.durationS ?? null,
      workS: getWorkS(session),
      isLongDay: toWeekday(day) === chooseLongWeekday(draft.plan.settings),
    },
  ];
}

function explainEasyRide(draft, { kind, durationS }, day) {
  const findKeyKind = (otherDay) => {
    const session = findActiveSession(draft, otherDay);
    return session && isKeySession(session) ? session.kind : null;
  };
  const neighbors = { previousKeyKind: findKeyKind(day - 1), nextKeyKind: findKeyKind(day + 1) };
  if (kind === 'recovery') return ['recoverySpin', neighbors];
  const weekPct = toPct(durationS, Math.max(durationS, sumWeekS(draft, day)));
  return ['enduranceRide', { weekPct, ...neighbors }];
}

function describeWork(session) {
  return { workS: getWorkS(session), targetPctFtp: session.workout.targetPctFtp };
}

function sumWeekS(draft, day) {
  const weekStartDay = toWeekStartDay(day);
  return sumField(listRides(draft, weekStartDay, weekStartDay + WEEK_DAY_COUNT - 1), 'durationS');
}

function toPct(part, whole) {
  return whole > 0 ? Math.round((part / whole) * 100) : null;
}
