import { useTranslation } from 'react-i18next';
import { List } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { formatClock } from '../../format';
import { getStepZone } from '../../recording/outdoor/stepKinds';
import { useTheme } from '../../theme';
import { formatMetric, formatTargetRange, getSpeedMetric } from '../Outdoor/metricText';
import { getOutdoorStepName } from '../Outdoor/stepText';
import { StepResultRow } from './StepResultRow';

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
  if (stepResults.every(({ average }) => average === null)) return null;

  const metric = setup.outdoor.targetMetric ?? getSpeedMetric(setup.outdoor.sport);
  const rows = steps.map((step, index) => ({ ...step, ...stepResults[index] }));
  const efforts = rows.filter(({ role, range }) => role === 'work' && range);
  const hitCount = efforts.filter(
    (row) => row.targetStatus === 'within' && row.durationS >= row.plannedS,
  ).length;

  return (
    <SectionCard
      eyebrow={t('indoor.summary.steps')}
      title={
        efforts.length > 0
          ? t('indoor.summary.onTarget', { hitCount, count: efforts.length })
          : undefined
      }
      body={t(`outdoor.summary.steps.${metric}`)}
    >
      <List>
        {rows.map((row) => (
          <OutdoorStepRow key={row.index} row={row} setup={setup} metric={metric} />
        ))}
      </List>
    </SectionCard>
  );
}

function OutdoorStepRow({ row, setup, metric }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { index, durationS, plannedS, average, range, targetStatus } = row;
  const { sport, units } = setup.outdoor;
  const times = { time: formatClock(durationS), planned: formatClock(plannedS) };
  const details = [
    durationS < plannedS ? t('outdoor.summary.cutShort', times) : times.time,
    range && formatTargetRange(setup, index),
  ];
  return (
    <StepResultRow
      name={getOutdoorStepName(setup, index)}
      tint={colors.zones[getStepZone(row, sport) - 1]}
      target={details.filter(Boolean).join(' · ')}
      average={average === null ? null : formatMetric(average, metric, units)}
      result={targetStatus ? t(`outdoor.summary.${targetStatus}`, { context: metric }) : null}
      isOnTarget={targetStatus === 'within'}
    />
  );
}
