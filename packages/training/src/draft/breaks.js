import { toDay } from '../dates.js';
import { compareStrings } from '../values.js';
import { createCause } from './edits.js';
import { revertCause } from './revertCause.js';

/** @import { DateRange, Reason } from '../types.js' */
/** @import { Draft } from './draft.js' */

/**
 * An illness or time off.
 *
 * @typedef {DateRange & { type: 'illness' | 'timeOff', cause: string, firstDay: number, lastDay: number }} Break
 * @typedef {Break & { totalDayCount: number, keyFromDay: number }} Illness `totalDayCount` adds up
 *   recent illnesses, and `keyFromDay` is the first day that may hold a key session.
 */

export const EASY_DAYS_AFTER_ILLNESS = 2;

/** Time off of this many days does the job of a recovery week. */
export const RECOVERY_BREAK_DAY_COUNT = 5;

/** After a longer break, the plan starts again from present fitness. */
export const MAX_SHORT_BREAK_DAY_COUNT = 10;

const MAX_DAYS_WITHOUT_KEY_SESSION = 7;
const RELAPSE_DAY_COUNT = 14;

function createBreak(type, { startDate, dayCount }) {
  const firstDay = toDay(startDate);
  const cause = createCause(type, startDate);
  return { type, cause, startDate, dayCount, firstDay, lastDay: firstDay + dayCount - 1 };
}

/**
 * @param {DateRange[]} ranges
 * @param {DateRange} range Replaces the one with the same start; a `dayCount` of 0 removes it.
 * @returns {DateRange[]} In date order.
 */
export function putRange(ranges, { startDate, dayCount }) {
  const otherRanges = ranges.filter((range) => range.startDate !== startDate);
  if (dayCount === 0) return otherRanges;
  return [...otherRanges, { startDate, dayCount }].sort((left, right) =>
    compareStrings(left.startDate, right.startDate),
  );
}

/**
 * @param {Draft} draft
 * @returns {Break[]} In date order.
 */
export function listTimeOff(draft) {
  return draft.plan.timeOff.map((range) => createBreak('timeOff', range));
}

/**
 * @param {Draft} draft
 * @returns {Illness[]} In date order.
 */
export function listIllnesses(draft) {
  let totalDayCount = 0;
  let lastIllDay = -Infinity;
  return draft.plan.illnesses.map((range) => {
    const illness = createBreak('illness', range);
    if (illness.firstDay - lastIllDay > RELAPSE_DAY_COUNT) totalDayCount = 0;
    // Reports may overlap, and a day counts once.
    totalDayCount += Math.max(0, illness.lastDay - Math.max(lastIllDay, illness.firstDay - 1));
    lastIllDay = Math.max(lastIllDay, illness.lastDay);
    const waitDayCount = Math.max(
      EASY_DAYS_AFTER_ILLNESS,
      Math.min(totalDayCount, MAX_DAYS_WITHOUT_KEY_SESSION),
    );
    return { ...illness, totalDayCount, keyFromDay: illness.lastDay + 1 + waitDayCount };
  });
}

/**
 * @param {Draft} draft
 * @returns {Break[]} The illnesses and time off after which the plan starts from present fitness.
 */
export function listLongBreaks(draft) {
  return [...listIllnesses(draft), ...listTimeOff(draft)]
    .filter(({ dayCount }) => dayCount > MAX_SHORT_BREAK_DAY_COUNT)
    .sort((left, right) => left.lastDay - right.lastDay);
}

/**
 * @param {Draft} draft
 * @param {number} day
 * @returns {Break | undefined}
 */
export function findTimeOff(draft, day) {
  return listTimeOff(draft).find(({ firstDay, lastDay }) => day >= firstDay && day <= lastDay);
}

/**
 * @param {Draft} draft
 * @param {number} day
 * @returns {{ stage: 'ill' | 'easy' | 'noKey', illness: Illness } | null} The strictest stage of
 *   an illness that applies on `day`.
 */
export function findIllnessStage(draft, day) {
  const startedIllnesses = listIllnesses(draft)
    .filter(({ firstDay }) => firstDay <= day)
    .reverse();
  const stages = [
    { stage: 'ill', illness: startedIllnesses.find(({ lastDay }) => day <= lastDay) },
    {
      stage: 'easy',
      illness: startedIllnesses.find(({ lastDay }) => day <= lastDay + EASY_DAYS_AFTER_ILLNESS),
    },
    { stage: 'noKey', illness: startedIllnesses.find(({ keyFromDay }) => day < keyFromDay) },
  ];
  return stages.find(({ illness }) => illness) ?? null;
}

/**
 * Gives back what an illness or time off has changed. The caller updates the list of ranges.
 *
 * @param {Draft} draft
 * @param {Break} range
 * @param {Reason} reason
 */
export function withdrawBreak(draft, { cause }, reason) {
  revertCause(draft, cause, reason);
  draft.plan.handledBreakCauses = draft.plan.handledBreakCauses.filter((other) => other !== cause);
}
