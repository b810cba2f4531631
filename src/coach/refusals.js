import { t } from '../i18n';
import { translateCode } from './facts';
import { describeSettingsError } from './settingsErrors';

/** @import { Rider, VariantSelector } from './facts' */

/** @type {Record<string, VariantSelector>} */
const SELECTOR_BY_CODE = {
  sessionNotOpen: ({ status }) => ({ context: status }),
  spacingConflict: ({ neighborState }) => ({ context: neighborState }),
  invalidSettings: ({ errors }, rider) => ({ firstError: describeSettingsError(errors[0], rider) }),
};

/**
 * @param {{ code: string, facts: object }} error From the engine.
 * @param {Rider} rider
 * @returns {string} Why the plan cannot do what the rider asked.
 */
export function describeRefusal(error, rider) {
  return translateCode('refusals', error, rider, SELECTOR_BY_CODE);
}

/**
 * @param {{ code: string, facts?: object }} error From the engine.
 * @returns {string} Two to five words for a drop target.
 */
export function describeRefusalBriefly({ code, facts }) {
  return t([`coach.briefRefusals.${code}`, 'coach.briefRefusals.unknown'], {
    context: facts?.neighborKind,
  });
}
