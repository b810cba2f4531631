import { projectState } from '../draft/projection.js';
import { getForm } from '../load/fitness.js';
import { roundNumber } from '../units.js';
import { isSolveAhead, previewSolvedForm, TARGET_FORM } from './solveTaper.js';

/** @import { Draft } from '../draft/draft.js' */

/**
 * The form to expect on the morning of the goal. While a solve of the taper still lies ahead, that
 * is the form which the solve would reach.
 *
 * @param {Draft} draft
 * @returns {number} A whole number, rounded so that it is in the band exactly when the form is.
 */
export function projectRaceDayForm(draft) {
  let form = getForm(projectState(draft, draft.goalDay));
  if (form < TARGET_FORM && isSolveAhead(draft) && !draft.isLocked) {
    form = previewSolvedForm(draft);
  }
  const { min, max } = draft.rules.taper.formBand;
  if (form < min) return Math.min(roundNumber(form), min - 1);
  return form > max ? Math.max(roundNumber(form), max + 1) : roundNumber(form);
}
