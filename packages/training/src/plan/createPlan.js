import { isLocalDate, toDate } from '../dates.js';
import { createDraft, indexSession } from '../draft/draft.js';
import { finishDraft } from '../replan/finishDraft.js';
import { settlePlan } from '../replan/settlePlan.js';
import { buildGoalSession } from './buildGoalSession.js';
import { listScheduledWeeks } from './calendar.js';
import { findSettingsErrors } from './findSettingsErrors.js';
import { inheritFromPlan } from './inheritFromPlan.js';
import { getHorizonDay } from './planMaintenance.js';
import { rebuildSessions } from './rebuildSessions.js';

/** @import { Plan, PlanContext, PlanSettings } from '../types.js' */

/**
 * @param {PlanSettings} settings
 * @param {PlanContext} context
 * @returns {Plan} Version 1, from `context.today` to some weeks after the goal.
 * @throws {RangeError} For invalid settings, with the result of findSettingsErrors as `errors`.
 */
export function createPlan(settings, context) {
  assertValidInput(settings, context);
  const inherited =
    context.previousPlan && inheritFromPlan(context.previousPlan, settings.sport, context);
  // A rider without a subscription gets the same first plan as any other.
  const draft = createDraft(
    { ...createEmptyPlan(settings, context.today), ...inherited },
    {
      ...context,
      isAdaptationLocked: false,
    },
  );
  const lastDay = getHorizonDay(draft);
  draft.plan.endDate = toDate(lastDay);
  draft.plan.weeks = listScheduledWeeks(draft);
  indexSession(draft, buildGoalSession(draft));
  // A first version has no changes, so this reason is never stored.
  rebuildSessions(draft, {
    firstDay: draft.today,
    lastDay,
    edit: { code: 'planCreated', facts: {} },
  });
  settlePlan(draft);

  // The first version is the baseline: nothing in it has changed, and nothing can be given back.
  return { ...finishDraft(draft), adjustmentsBySessionId: {} };
}

function assertValidInput(settings, { today }) {
  if (!isLocalDate(today)) throw new RangeError(`context.today is not a YYYY-MM-DD date: ${today}`);
  const errors = findSettingsErrors(settings, today);
  if (errors.length === 0) return;
  const details = errors.map(({ field, code }) => `${field} (${code})`).join(', ');
  throw Object.assign(new RangeError(`Invalid plan settings: ${details}`), { errors });
}

function createEmptyPlan(settings, today) {
  return {
    version: 1,
    startDate: today,
    endDate: today,
    startForm: 0,
    previousGoalDate: null,
    settings,
    sessions: [],
    weeks: [],
    warnings: [],
    illnesses: [],
    timeOff: [],
    reasonBySessionId: {},
    activityIdBySessionId: {},
    ratingBySessionId: {},
    adjustmentsBySessionId: {},
    handledActivityIds: [],
    handledBreakCauses: [],
    unhandledMissIds: [],
    unhandledDrops: [],
    ftpCheck: null,
  };
}
