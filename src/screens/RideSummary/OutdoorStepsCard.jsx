import { useTranslation } from 'react-i18next';
import { formatClock } from '../../format';
import { getStepZone } from '../../recording/outdoor/stepKinds';
import { useTheme } from '../../theme';
import { formatMetric, formatTargetRange, getSpeedMetric } from '../Outdoor/metricText';
import { getOutdoorStepName } from '../Outdoor/stepText';
import { StepsCard } from './StepsCard';

/**
 * Each step of an outdoor session against its target. It is empty if nothing measured the steps.
 *
 * @param {{
 *   steps: import('../../recording/types').RiddenStep[],
 *   results: import('../../recording/outdoor/results').OutdoorResults
 * }} props
 */
export function OutdoorStepsCard({ steps, results: { setup, stepResults } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (stepResults.every(({ average }) => average === null)) return null;

  const { sport, units, targetMetric } = setup.outdoor;
  const metric = targetMetric ?? getSpeedMetric(sport);

  function buildStepResult(step, { average, range, targetStatus }) {
    const { index, durationS, plannedS } = step;
    const isCutShort = durationS < plannedS;
    const times = { time: formatClock(durationS), planned: formatClock(plannedS) };
    const details = [
      isCutShort ? t('outdoor.summary.cutShort', times) : times.time,
      range && formatTargetRange(setup, index),
    ];
    return {
      index,
      name: getOutdoorStepName(setup, index),
      tint: colors.zones[getStepZone(step, sport) - 1],
      target: details.filter(Boolean).join(' · '),
      average: average === null ? null : formatMetric(average, metric, units),
      verdict: targetStatus ? t(`outdoor.summary.${targetStatus}`, { context: metric }) : null,
      isEffort: step.role === 'work' && Boolean(range),
      isOnTarget: targetStatus === 'within',
      isCutShort,
    };
  }

  const results = steps.map((step, index) => buildStepResult(step, stepResults[index]));
  return <StepsCard results={results} body={t(`outdoor.summary.steps.${metric}`)} />;
}
