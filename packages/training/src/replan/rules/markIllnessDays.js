import { toDate } from '../../dates.js';
import {
  EASY_DAYS_AFTER_ILLNESS,
  findIllnessStage,
  findTimeOff,
  listIllnesses,
} from '../../draft/breaks.js';
import { findActiveSession, getDayLimitS, getEndDay, isAvailableDay } from '../../draft/draft.js';
import { createCause, createSessionId, putSession } from '../../draft/edits.js';
import { findIntroductoryWorkout } from '../../plan/introduction.js';
import { getPlannedSessionId } from '../../plan/placeSession.js';
import { isActiveSession } from '../../sessions.js';
import { floorToMinutes } from '../../units.js';
import { applyWorkout, createBlankSession } from '../../workouts/buildSession.js';
import { carryStep } from '../progression.js';
import { withdrawRaceOn } from '../races.js';

/** @import { Draft } from '../../draft/draft.js' */

const MARKER_ROLES = ['illness', 'afterIllness'];

/**
 * The ill days and the 2 after become recovery, rest days included. Ill days carry no riding, and
 * the other two at most a short spin. Without a subscription only the ill days are marked.
 *
 * @param {Draft} draft
 */
export function markIllnessDays(draft) {
  const easyDayCount = draft.isLocked ? 0 : EASY_DAYS_AFTER_ILLNESS;
  for (const illness of listIllnesses(draft)) {
    const lastDay = Math.min(illness.lastDay + easyDayCount, getEndDay(draft));
    for (let day = Math.max(illness.firstDay, draft.today); day <= lastDay; day += 1) {
      if (day !== draft.goalDay) markDay(draft, day);
    }
  }
}

function markDay(draft, day) {
  const { stage, illness } = findIllnessStage(draft, day);
  withdrawRaceOn(draft, day, 'illness', illness.cause);
  const session = findActiveSession(draft, day);
  const role = stage === 'ill' ? 'illness' : 'afterIllness';
  const durationS = stage === 'ill' ? 0 : getSpinS(draft, day, session);
  if (session?.status === 'done' || (session?.role === role && session.durationS === durationS)) {
    return;
  }

  const date = toDate(day);
  const id = session?.id ?? createSessionId(draft, findMarkerId(draft, day));
  const blankSession = { ...createBlankSession(id, date), role };
  const workout = findIntroductoryWorkout(draft, day) ?? draft.rules.workouts.recovery;
  putSession(draft, durationS > 0 ? applyWorkout(blankSession, workout, durationS) : blankSession, {
    ...describeDay(draft, { stage, illness, day, durationS }),
    cause: illness.cause,
    isDerived: true,
  });
  if (session?.workout?.step == null) return;
  if (draft.isLocked) draft.plan.unhandledDrops = [...draft.plan.unhandledDrops, session];
  else carryStep(draft, session, createCause('drop', id));
}

// A day that is marked again after a rebuild keeps its id, so that it is no change.
function findMarkerId(draft, day) {
  const date = toDate(day);
  const marker = draft.plan.sessions.find(
    (session) =>
      session.date === date && isActiveSession(session) && MARKER_ROLES.includes(session.role),
  );
  return marker?.id ?? getPlannedSessionId(day);
}

// A day that had no ride gets none.
function getSpinS(draft, day, session) {
  if (!session || !isAvailableDay(draft, day) || findTimeOff(draft, day)) return 0;
  const { spinS } = draft.rules.maxEasyDayS;
  return floorToMinutes(Math.min(spinS, session.durationS, getDayLimitS(draft, day)));
}

function describeDay(draft, { stage, illness, day, durationS }) {
  const { startDate, dayCount, firstDay, lastDay } = illness;
  const facts = { startDate, dayCount, date: toDate(day) };
  if (stage === 'ill') {
    return {
      code: 'illnessRest',
      facts: { ...facts, dayIndex: day - firstDay, isAdaptationLocked: draft.isLocked },
    };
  }
  return {
    code: 'illnessEasyDay',
    facts: {
      ...facts,
      dayIndex: day - lastDay - 1,
      easyDayCount: EASY_DAYS_AFTER_ILLNESS,
      durationS,
    },
  };
}
