import { t } from '../i18n';
import { translateCode } from './facts';

/** @import { Rider, VariantSelector } from './facts' */

/** These have the same facts and share their wording; the workout supplies what differs. */
const PROGRESSION_CODES = ['thresholdProgression', 'vo2Progression'];

function getProgressionContext({ workS, targetPctFtp, previousWorkS, previousPctFtp }) {
  if (previousWorkS === null) return 'first';
  if (targetPctFtp > previousPctFtp) return 'morePower';
  if (workS > previousWorkS) return 'moreTime';
  return workS === previousWorkS && targetPctFtp === previousPctFtp ? 'repeat' : '';
}

function selectProgression(facts) {
  return {
    context: getProgressionContext(facts),
    benefit: t([`coach.benefits.${facts.workoutId}`, 'coach.benefits.unknown']),
  };
}

function selectLongRide({ durationS, previousDurationS, eventPct }) {
  if (eventPct >= 100) return { context: 'coversEvent' };
  const isLonger = previousDurationS !== null && durationS > previousDurationS;
  return { context: isLonger ? 'longer' : '' };
}

function selectByNeighbor({ previousKeyKind, nextKeyKind }) {
  if (previousKeyKind) return { context: 'afterKey' };
  return { context: nextKeyKind ? 'beforeKey' : '' };
}

/** @type {Record<string, VariantSelector>} */
const SELECTOR_BY_CODE = {
  progression: selectProgression,
  comebackSession: ({ kind }) => ({ context: kind }),
  longRide: selectLongRide,
  finalLongRide: ({ targetDistanceM }) => ({ context: targetDistanceM ? 'distance' : '' }),
  enduranceRide: selectByNeighbor,
  recoverySpin: selectByNeighbor,
  // After illness or time off, the week before can be the smaller one.
  recoveryWeekRide: ({ previousWeekPct }) => ({
    context: previousWeekPct && previousWeekPct < 100 ? 'compared' : '',
  }),
  raceWeekRide: ({ hoursCutPct }) => ({ context: hoursCutPct > 0 ? 'compared' : '' }),
  afterIllness: ({ durationS }) => ({ context: durationS === 0 ? 'noRiding' : '' }),
  race: ({ replacedKind }) => ({ context: replacedKind ? 'replacing' : '' }),
  goalEvent: ({ distanceM }) => ({ context: distanceM ? 'distance' : '' }),
};

/**
 * @param {{ code: string, facts: object }} explanation From `explainSession`.
 * @param {Rider} rider
 * @returns {string} The text of "Why this today".
 */
export function describeExplanation(explanation, rider) {
  const code = PROGRESSION_CODES.includes(explanation.code) ? 'progression' : explanation.code;
  // These sentences compare powers, which a rider who trains by heart rate reads as % FTP.
  const powerRider = rider.thresholdHr ? { ...rider, ftpW: null, thresholdHr: null } : rider;
  return translateCode('explanations', { ...explanation, code }, powerRider, SELECTOR_BY_CODE);
}
