import { projectState } from '../draft/projection.js';
import { getForm } from '../load/fitness.js';
import { roundNumber } from '../units.js';
import { FORM_BAND, isSolveAhead, previewSolvedForm } from './solveTaper.js';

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
  if (form < FORM_BAND.min && isSolveAhead(draft) && !draft.isLocked) {
    form = previewSolvedForm(draft);
  }
  if (form < FORM_BAND.min) return Math.min(roundNumber(form), FORM_BAND.min - 1);
  return form > FORM_BAND.max ? Math.max(roundNumber(form), FORM_BAND.max + 1) : roundNumber(form);
}
