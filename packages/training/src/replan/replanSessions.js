import { createDraft, indexSession } from '../draft/draft.js';
import { diffPlans, isEquivalentSession } from './diffPlans.js';
import { finishDraft } from './finishDraft.js';
import { recordActivities, settlePlan } from './settlePlan.js';
import { applyTrigger, findTriggerError } from './triggers/index.js';

/** @import { Change, Plan, PlanContext, Reason, Trigger } from '../types.js' */

/**
 * @param {Plan} plan
 * @param {Trigger} trigger
 * @param {PlanContext} context
 * @returns {{ plan: Plan, changes: Change[], error: Reason | null }} Store the plan even without
 *   changes. With an error it is the one that was passed.
 */
export function replanSessions(plan, trigger, context) {
  const triggerError = findTriggerError(plan, trigger, context);
  if (triggerError) return { plan, changes: [], error: triggerError };

  const draft = createDraft(plan, context);
  recordActivities(draft);
  const refusal = applyTrigger(draft, trigger);
  if (refusal) return { plan, changes: [], error: refusal };
  settlePlan(draft);
  keepSentStatuses(draft, plan.sessions);

  // Edits can cancel out, so only a session that ends up different gets its new reason.
  const reasons = { reasonBySessionId: Object.fromEntries(draft.reasonById) };
  const changes = diffPlans(plan, { sessions: [...draft.sessionById.values()], ...reasons });
  for (const { before, after, reason } of changes) {
    draft.plan.reasonBySessionId[(after ?? before).id] = reason;
  }
  const version = plan.version + (changes.length > 0 ? 1 : 0);
  return { plan: { ...finishDraft(draft), version }, changes, error: null };
}

// A rebuild or an undo can arrive at the session that was there, and the copy on the bike computer
// is then still the right one.
function keepSentStatuses(draft, originals) {
  for (const original of originals) {
    const session = draft.sessionById.get(original.id);
    if (session && session.status !== original.status && isEquivalentSession(original, session)) {
      indexSession(draft, original);
    }
  }
}
