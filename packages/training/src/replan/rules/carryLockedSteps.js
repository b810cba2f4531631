import { createCause } from '../../draft/edits.js';
import { carryStep } from '../progression.js';

/** @import { Draft } from '../../draft/draft.js' */

/**
 * Once the rider subscribes, hard sessions lost to illness before that pass their steps on too.
 *
 * @param {Draft} draft
 */
export function carryLockedSteps(draft) {
  for (const dropped of draft.plan.unhandledDrops) {
    const isStillLost = draft.sessionById.get(dropped.id)?.role === 'illness';
    if (isStillLost) carryStep(draft, dropped, createCause('drop', dropped.id));
  }
  draft.plan.unhandledDrops = [];
}
