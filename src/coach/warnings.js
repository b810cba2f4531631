import { formatSigned } from '../format';
import { t } from '../i18n';
import { formatFacts, translateCode } from './facts';

/** @import { Rider, VariantSelector } from './facts' */

function selectFinalLongRide(facts, rider) {
  const outcomeKey = facts.durationS > 0 ? 'short' : 'absent';
  return {
    context: facts.cause,
    outcome: t(`coach.finalLongRide.${outcomeKey}`, formatFacts(facts, rider)),
  };
}

/** @type {Record<string, VariantSelector>} */
const SELECTOR_BY_CODE = {
  finalLongRideShort: selectFinalLongRide,
  formOutOfBand: ({ direction, min, max }) => ({
    context: direction,
    min: formatSigned(min),
    max: formatSigned(max),
  }),
  illnessNearGoal: ({ daysBeforeGoal }) => ({ context: daysBeforeGoal === 0 ? 'onTheDay' : '' }),
};

/**
 * @param {{ code: string, facts: object }} warning From `plan.warnings`.
 * @param {Rider} rider
 * @returns {{ title: string, body: string, advice: string }} `advice` is what the rider can do.
 */
export function describeWarning(warning, rider) {
  const translatePart = (section) => translateCode(section, warning, rider, SELECTOR_BY_CODE);
  return {
    title: translatePart('warningTitles'),
    body: translatePart('warningBodies'),
    advice: translatePart('warningAdvice'),
  };
}
