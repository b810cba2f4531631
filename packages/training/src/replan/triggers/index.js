import { isLocalDate } from '../../dates.js';
import { LIMITS } from '../../limits.js';
import { isInRange, isObject } from '../../values.js';
import { addRace } from './addRace.js';
import { addSession } from './addSession.js';
import { addTimeOff } from './addTimeOff.js';
import { changeSettings, isGoalRename } from './changeSettings.js';
import { moveSession } from './moveSession.js';
import { RATINGS, rateSession } from './rateSession.js';
import { reduceIntensity } from './reduceIntensity.js';
import { createError } from './refusals.js';
import { removeRace } from './removeRace.js';
import { reportIllness } from './reportIllness.js';
import { isRestorablePlan, restoreVersion } from './restoreVersion.js';
import { shortenSession } from './shortenSession.js';
import { skipSession } from './skipSession.js';

/** @import { Draft } from '../../draft/draft.js' */
/** @import { Plan, PlanContext, Reason, Trigger } from '../../types.js' */

const isId = (value) => typeof value === 'string' && value !== '';
const isCountIn = (range) => (value) => Number.isInteger(value) && isInRange(value, range);
const isDuration = (value) => isInRange(value, LIMITS.sessionDurationS);
const isRace = (race) =>
  isObject(race) &&
  isId(race.id) &&
  isLocalDate(race.date) &&
  isInRange(race.durationS, LIMITS.raceDurationS);

/** For each type: the function that applies it, and a check for each of its fields. */
const TRIGGERS = new Map(
  Object.entries({
    reconcileActivities: { apply: () => null, fields: {}, isFree: true },
    skipSession: { apply: skipSession, fields: { sessionId: isId } },
    reportIllness: {
      apply: reportIllness,
      fields: { startDate: isLocalDate, dayCount: isCountIn(LIMITS.illnessDayCount) },
      isFree: true,
    },
    addTimeOff: {
      apply: addTimeOff,
      fields: { startDate: isLocalDate, dayCount: isCountIn(LIMITS.timeOffDayCount) },
    },
    moveSession: { apply: moveSession, fields: { sessionId: isId, date: isLocalDate } },
    shortenSession: { apply: shortenSession, fields: { sessionId: isId, durationS: isDuration } },
    reduceIntensity: { apply: reduceIntensity, fields: { sessionId: isId } },
    addSession: { apply: addSession, fields: { date: isLocalDate, durationS: isDuration } },
    rateSession: {
      apply: rateSession,
      fields: { sessionId: isId, rating: (rating) => RATINGS.includes(rating) },
      isFree: true,
    },
    addRace: { apply: addRace, fields: { race: isRace } },
    removeRace: { apply: removeRace, fields: { raceId: isId } },
    changeSettings: { apply: changeSettings, fields: { settings: isObject } },
    restoreVersion: {
      apply: restoreVersion,
      fields: { previousPlan: isRestorablePlan },
      isFree: true,
    },
  }),
);

/**
 * @param {Trigger} trigger
 * @param {Plan} [plan] With it, new settings that only rename the goal are free.
 * @returns {boolean} Whether it needs a subscription.
 */
export function isPaidTrigger(trigger, plan) {
  if (plan && trigger?.type === 'changeSettings') {
    return !isGoalRename(plan.settings, trigger.settings);
  }
  return !TRIGGERS.get(trigger?.type)?.isFree;
}

/**
 * @param {Plan} plan
 * @param {Trigger} trigger May be any value.
 * @param {PlanContext} context
 * @returns {Reason | null} Why it is malformed or needs a subscription.
 */
export function findTriggerError(plan, trigger, { isAdaptationLocked }) {
  const definition = TRIGGERS.get(trigger?.type);
  if (!definition) return createError('invalidTrigger', { field: 'type' });
  const { fields } = definition;
  const field = Object.keys(fields).find((name) => !fields[name](trigger[name]));
  if (field) return createError('invalidTrigger', { field });
  if (isAdaptationLocked && isPaidTrigger(trigger, plan)) {
    return createError('subscriptionRequired', { triggerType: trigger.type });
  }
  return null;
}

/**
 * @param {Draft} draft
 * @param {Trigger} trigger One for which findTriggerError returned null.
 * @returns {Reason | null} The refusal, after which the draft must be discarded.
 */
export function applyTrigger(draft, trigger) {
  if (trigger.type === 'addRace' && !draft.rules.hasVirtualRaces) {
    return createError('racesNeedCycling');
  }
  return TRIGGERS.get(trigger.type).apply(draft, trigger);
}
