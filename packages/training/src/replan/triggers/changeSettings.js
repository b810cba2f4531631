import { getCourseChangeFacts } from '../../course/goalCourse.js';
import { toDate, toDay, toWeekStartDay, WEEK_DAY_COUNT } from '../../dates.js';
import { listIllnesses, listTimeOff } from '../../draft/breaks.js';
import { getEndDay, listSessions, setSettings } from '../../draft/draft.js';
import { LIMIT_CAUSE, putSession, removeSession } from '../../draft/edits.js';
import { projectState } from '../../draft/projection.js';
import { revertCause } from '../../draft/revertCause.js';
import { buildGoalSession, GOAL_SESSION_ID } from '../../plan/buildGoalSession.js';
import {
  EASY_DAYS_AFTER_GOAL,
  RACE_WEEK_DAY_COUNT,
  rescheduleWeeks,
  REST_DAYS_AFTER_GOAL,
} from '../../plan/calendar.js';
import { findSettingsErrors } from '../../plan/findSettingsErrors.js';
import { getHorizonDay } from '../../plan/planMaintenance.js';
import { rebuildSessions } from '../../plan/rebuildSessions.js';
import { isOpenRide } from '../../sessions.js';
import { RULES_BY_SPORT } from '../../sports/sportRules.js';
import { roundNumber } from '../../units.js';
import { isDeepEqual } from '../../values.js';
import { getFocus } from '../../workouts/progressions.js';
import { withdrawRaceOn } from '../races.js';
import { createError } from './refusals.js';

/** @import { Draft } from '../../draft/draft.js' */
/** @import { PlanSettings, Reason } from '../../types.js' */

const TAPER_ROLES = ['finalLongRide', 'sharpener', 'openers'];

/**
 * Stores new settings, and rebuilds from today if they affect the sessions. History, pins, races,
 * illness and time off stay.
 *
 * @param {Draft} draft
 * @param {{ settings: PlanSettings }} trigger
 * @returns {Reason | null}
 */
export function changeSettings(draft, { settings }) {
  const refusal = findSettingsRefusal(draft, settings);
  if (refusal) return refusal;

  const previous = draft.plan.settings;
  if ((settings.ftpW ?? null) !== (previous.ftpW ?? null)) draft.plan.ftpCheck = null;
  setSettings(draft, settings);
  const changedFields = listChangedFields(previous, settings);
  if (changedFields.length === 0) return null;

  const edit = {
    code: 'settingsChanged',
    facts: {
      changedFields,
      hoursPerWeek: settings.hoursPerWeek,
      dayCount: settings.availableDays.length,
      goalDate: settings.goalEvent.date,
      previousGoalDate: previous.goalEvent.date,
      fitness: roundNumber(projectState(draft, draft.today).fitness),
      ...getCourseChangeFacts(previous, settings, { changedFields, finishS: draft.finishS }),
    },
  };
  // The absence rules apply again to the new sessions, so that they can still be given back.
  const causes = [...listIllnesses(draft), ...listTimeOff(draft)].map(({ cause }) => cause);
  for (const cause of [LIMIT_CAUSE, ...causes]) revertCause(draft, cause, edit);
  for (const cause of causes) draft.activeCauses.add(cause);
  if (changedFields.includes('goalDate')) clearForNewGoalDate(draft, edit);
  if (isOpenRide(draft.sessionById.get(GOAL_SESSION_ID))) {
    putSession(draft, buildGoalSession(draft), edit);
  }

  rescheduleWeeks(draft);
  const lastDay = moveHorizon(draft, edit);
  rebuildSessions(draft, { firstDay: Math.max(draft.today, draft.startDay), lastDay, edit });
  return null;
}

/**
 * @param {PlanSettings} previous
 * @param {PlanSettings} next May be any value.
 * @returns {boolean} Whether they differ in the goal's name and in nothing else.
 */
export function isGoalRename(previous, next) {
  const name = next?.goalEvent?.name;
  const renamedSettings = { ...previous, goalEvent: { ...previous.goalEvent, name } };
  return name !== previous.goalEvent.name && isDeepEqual(renamedSettings, next);
}

function findSettingsRefusal(draft, settings) {
  const goalDate = toDate(draft.goalDay);
  const isSameGoalDate = settings.goalEvent?.date === goalDate;
  const errors = findSettingsErrors(settings, toDate(draft.today)).filter(
    ({ field }) => !(isSameGoalDate && field === 'goalEvent.date'),
  );
  const { sport } = draft.plan.settings;
  if (errors.length === 0 && settings.sport !== sport) {
    errors.push({ field: 'sport', code: 'sportFixed', facts: { sport } });
  }
  if (errors.length > 0) return createError('invalidSettings', { errors });
  const hasGoalPassed = !isOpenRide(draft.sessionById.get(GOAL_SESSION_ID));
  return hasGoalPassed && !isSameGoalDate ? createError('goalPassed', { goalDate }) : null;
}

function listChangedFields(previous, next) {
  const [before, after] = [previous, next].map(selectPlanningInputs);
  return Object.keys(before).filter((field) => !isDeepEqual(before[field], after[field]));
}

// Targets are shares of threshold, so FTP, pace and weight matter only through the estimated finish.
function selectPlanningInputs(settings) {
  const { hoursPerWeek, availableDays, maxDurationSByWeekday, goalEvent } = settings;
  return {
    hoursPerWeek,
    availableDays: [...availableDays].sort(),
    maxDurationSByWeekday: Array.from(
      { length: WEEK_DAY_COUNT },
      (_, weekday) => maxDurationSByWeekday?.[weekday] ?? null,
    ),
    goalDate: goalEvent.date,
    goalEvent: [
      getFocus(goalEvent),
      goalEvent.distanceM ?? null,
      RULES_BY_SPORT[settings.sport].estimateFinishS(settings),
    ],
  };
}

// Pins give way to the goal and the rest after it, races also to race week, and what was moved
// within the old taper is an ordinary session now.
function clearForNewGoalDate(draft, edit) {
  const { goalDay, today } = draft;
  const firstDay = Math.max(today, goalDay - RACE_WEEK_DAY_COUNT);
  for (let day = firstDay; day <= goalDay + EASY_DAYS_AFTER_GOAL; day += 1) {
    withdrawRaceOn(draft, day, 'goalChanged');
  }
  for (const session of listSessions(draft, today, getEndDay(draft)).filter(isOpenRide)) {
    if (session.id === GOAL_SESSION_ID) continue;
    const day = toDay(session.date);
    const isAtGoal = day >= goalDay && day <= goalDay + REST_DAYS_AFTER_GOAL;
    if (isAtGoal || (!session.isPinned && session.movedFromDate !== null)) {
      removeSession(draft, session.id, edit);
    } else if (TAPER_ROLES.includes(session.role)) {
      putSession(draft, { ...session, role: null, targetDistanceM: null }, edit);
    }
  }
}

// Returns the new last day, which still covers every pin.
function moveHorizon(draft, edit) {
  const laterSessions = listSessions(draft, getHorizonDay(draft) + 1, getEndDay(draft));
  const lastPin = laterSessions.filter((session) => session.isPinned && isOpenRide(session)).pop();
  const lastDay = lastPin
    ? toWeekStartDay(toDay(lastPin.date)) + WEEK_DAY_COUNT - 1
    : getHorizonDay(draft);
  for (const { id, status } of listSessions(draft, lastDay + 1, getEndDay(draft))) {
    if (status === 'planned' || status === 'sent') removeSession(draft, id, edit);
  }
  draft.plan.endDate = toDate(lastDay);
  return lastDay;
}
