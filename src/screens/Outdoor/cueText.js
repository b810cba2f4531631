import { toDisplayUnit } from '../../format';
import { t } from '../../i18n';
import { LANGUAGE_BY_SPORT } from '../../i18n/sportWording';
import { getTargetRange } from '../../recording/outdoor/targetRange';
import { formatMetricValue } from './metricText';
import { describeStep } from './stepText';

/** @import { RideSetup, RideSnapshot } from '../../recording/types' */

// A voice would read "5:27" as a time of day, and "min" as written.
function formatSpokenDuration(durationS) {
  const totalS = Math.round(durationS);
  const counts = {
    hours: Math.floor(totalS / 3600),
    minutes: Math.floor(totalS / 60) % 60,
    seconds: totalS % 60,
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => t(`outdoor.spoken.${unit}`, { count }))
    .join(' ');
}

function describeTarget(setup, stepIndex) {
  const { targetMetric, units } = setup.outdoor;
  const range = getTargetRange(setup, stepIndex);
  if (!range) return null;
  const middle = (range.min + range.max) / 2;
  const values =
    targetMetric === 'pace'
      ? { pace: formatSpokenDuration(1 / toDisplayUnit(middle, 'distance', units)) }
      : { ...range, middle: Math.round(middle) };
  return t(`outdoor.spoken.targets.${targetMetric}`, { ...values, context: units });
}

function describeSplit({ outdoor: { sport, units } }, { splits }) {
  const { endM, distanceM, durationS } = splits.at(-1);
  return t(`outdoor.spoken.split.${sport}`, {
    context: units,
    number: Math.round(toDisplayUnit(endM, 'distance', units)),
    duration: formatSpokenDuration(durationS),
    speed: formatMetricValue(distanceM / durationS, 'speed', units),
  });
}

/**
 * @param {import('../../recording/outdoor/cueDetector').OutdoorCue} cue
 * @param {RideSetup} setup
 * @param {RideSnapshot} snapshot
 * @returns {string} What the voice says.
 */
export function describeCue(cue, setup, snapshot) {
  const { stepIndex } = snapshot;
  if (cue === 'split') return describeSplit(setup, snapshot);
  if (cue === 'step') {
    const instruction = `${describeStep(setup, stepIndex, formatSpokenDuration)}.`;
    return [instruction, describeTarget(setup, stepIndex)].filter(Boolean).join(' ');
  }
  const { sport, targetMetric } = setup.outdoor;
  return t(`outdoor.spoken.${cue}`, { context: targetMetric, lng: LANGUAGE_BY_SPORT[sport] });
}
