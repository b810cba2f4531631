/** Invariants 1 to 4: what may differ between two calls of the engine. */
import { isDeepStrictEqual } from 'node:util';
import { getWeekday } from '../calendar.js';
import { applyTrigger, RECONCILE, startSeason } from '../season.js';
import { formatSession } from '../sessions.js';

/** @typedef {import('../season.js').Step} Step */

const indexById = (sessions) => new Map(sessions.map((session) => [session.id, session]));
const isEqualExcept = (field, left, right) =>
  isDeepStrictEqual({ ...left, [field]: null }, { ...right, [field]: null });

// Each plan is the output of one step and the input of the next, and is large.
const jsonByPlan = new WeakMap();

function stringifyPlan(plan) {
  if (!jsonByPlan.has(plan)) jsonByPlan.set(plan, JSON.stringify(plan));
  return jsonByPlan.get(plan);
}

/**
 * Invariant 1: equal inputs give equal output, in any order of activities.
 *
 * @param {Step} step
 */
export function* checkDeterminism({ plan, changes, error, previous, trigger, context }) {
  const reorderedContext = { ...context, activities: [...context.activities].reverse() };
  const replay = previous
    ? applyTrigger(
        { ...previous, plan: JSON.parse(stringifyPlan(previous.plan)) },
        trigger,
        reorderedContext,
      )
    : startSeason(plan.settings, reorderedContext);
  const isSame =
    stringifyPlan(replay.plan) === stringifyPlan(plan) &&
    JSON.stringify([replay.changes, replay.error]) === JSON.stringify([changes, error]);
  if (!isSame) {
    yield 'a replay through JSON with reversed activities gave a different result';
  }
}

/**
 * Invariant 1: session ids are unique and stable.
 *
 * @param {Step} step
 */
export function* checkSessionIds({ plan, changes }) {
  if (indexById(plan.sessions).size !== plan.sessions.length) yield 'session ids are not unique';
  const additions = changes.filter(({ before }) => !before);
  for (const { before } of changes.filter(({ after }) => !after)) {
    if (additions.some(({ after }) => isEqualExcept('id', before, after))) {
      yield `${formatSession(before)} changed only its id`;
    }
  }
}

// A replaced session that is restored to a day that the rider has since given up is then dropped.
function mustRemainVisible({ status, date }, { settings }) {
  const isAvailable = settings.availableDays.includes(getWeekday(date));
  return status === 'missed' || (status === 'replaced' && isAvailable);
}

/**
 * Invariant 2: past sessions change only in status; missed and replaced ones stay visible.
 *
 * @param {Step} step
 */
export function* checkHistory({ plan, previous, context }) {
  if (!previous) return;
  const previousById = indexById(previous.plan.sessions);
  const currentById = indexById(plan.sessions);
  for (const before of previous.plan.sessions) {
    const after = currentById.get(before.id);
    if (before.date < context.today && !isEqualExcept('status', before, after)) {
      yield `past session ${formatSession(before)} was edited or removed`;
    } else if (!after && mustRemainVisible(before, plan)) {
      yield `${formatSession(before)} is no longer visible`;
    }
  }
  for (const after of plan.sessions) {
    if (after.date < context.today && previousById.get(after.id)?.date !== after.date) {
      yield `${formatSession(after)} was added in the past`;
    }
  }
}

/**
 * Invariant 3: `changes` is exactly the difference between the versions, with reasons.
 *
 * @param {Step} step
 */
export function* checkChangeRows({ plan, previous, changes }) {
  if (!previous) return;
  const previousById = indexById(previous.plan.sessions);
  const currentById = indexById(plan.sessions);
  const rowById = new Map(changes.map((row) => [(row.after ?? row.before).id, row]));
  if (rowById.size !== changes.length) yield 'a session has more than one row';

  for (const id of new Set([...previousById.keys(), ...currentById.keys(), ...rowById.keys()])) {
    const before = previousById.get(id) ?? null;
    const after = currentById.get(id) ?? null;
    const row = rowById.get(id);
    const isUnchanged = isDeepStrictEqual(before, after);
    if (!row) {
      const isMarkedDone = after?.status === 'done' && isEqualExcept('status', before, after);
      if (!isUnchanged && !isMarkedDone) yield `${formatSession(after ?? before)} has no row`;
    } else if (isUnchanged || !isDeepStrictEqual([row.before, row.after], [before, after])) {
      yield `the row for ${row.date} does not match the two versions`;
    } else if (!row.reason?.code || !row.reason.facts) {
      yield `the row for ${row.date} has no reason`;
    }
  }
}

/**
 * Invariant 3: `version` rises exactly when there are rows, and a refusal changes nothing.
 *
 * @param {Step} step
 */
export function* checkVersion({ plan, previous, changes, error }) {
  if (!previous) return;
  const expectedVersion = previous.plan.version + (changes.length > 0 ? 1 : 0);
  if (plan.version !== expectedVersion) yield `version is ${plan.version}, not ${expectedVersion}`;
  if (error && !isDeepStrictEqual(plan, previous.plan)) yield `${error.code} changed the plan`;
}

/**
 * Invariant 4: reconciling again changes nothing.
 *
 * @param {Step} step
 */
export function* checkIdempotence(step) {
  const { plan, changes } = applyTrigger(step, RECONCILE);
  if (changes.length > 0) {
    yield `a repeated reconcile changed ${changes[0].date} (${changes[0].reason.code})`;
  } else if (!isDeepStrictEqual(plan, step.plan)) {
    yield 'a repeated reconcile returned a different plan without rows';
  }
}
