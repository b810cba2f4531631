import { formatClock, formatSigned } from '../../format';
import { t } from '../../i18n';
import { TARGET_TOLERANCE_SHARE } from '../../recording/targets';
import { getZoneColor } from '../../theme';
import { getStepName } from '../Ride/stepText';
import { StepsCard } from './StepsCard';

const formatWatts = (value) => t('common.watts', { value });

/**
 * Each step of an indoor session against its target. It is empty if no step has power.
 *
 * @param {object} props
 * @param {import('../../recording/types').RiddenStep[]} props.steps
 * @param {import('@peakward/training').Interval[]} props.intervals The whole session, so that an
 *   effort keeps its number in a ride that ended early.
 */
export function IntervalsCard({ steps, intervals }) {
  if (steps.every(({ avgPowerW }) => avgPowerW === null)) return null;
  const results = steps.map((step) => buildStepResult(step, intervals));
  return <StepsCard results={results} body={t('indoor.summary.stepsBody')} />;
}

function buildStepResult(step, intervals) {
  const { index, durationS, plannedS, targetPowerW, avgPowerW, isTestStep } = step;
  const hasVerdict = avgPowerW !== null && !isTestStep;
  const isOnTarget = hasVerdict && Math.abs(avgPowerW / targetPowerW - 1) <= TARGET_TOLERANCE_SHARE;
  const isCutShort = durationS < plannedS;
  const target = t(isCutShort ? 'indoor.summary.stepCutShort' : 'indoor.summary.stepTarget', {
    time: formatClock(durationS),
    planned: formatClock(plannedS),
    power: formatWatts(targetPowerW),
  });
  const verdict = isOnTarget
    ? t('indoor.summary.stepOnTarget')
    : formatWatts(formatSigned(avgPowerW - targetPowerW));

  return {
    index,
    name: isTestStep ? t('indoor.steps.test') : getStepName(intervals, index),
    tint: getZoneColor(step.targetPctFtp),
    target: isTestStep ? formatClock(durationS) : target,
    average: avgPowerW === null ? null : formatWatts(avgPowerW),
    verdict: hasVerdict ? verdict : null,
    isEffort: step.role === 'work' && !isTestStep,
    isOnTarget,
    isCutShort,
  };
}
