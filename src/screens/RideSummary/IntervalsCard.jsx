import { useTranslation } from 'react-i18next';
import { List } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { formatClock, formatSigned } from '../../format';
import { TARGET_TOLERANCE_SHARE } from '../../recording/targets';
import { getZoneColor } from '../../theme';
import { getStepName } from '../Ride/stepText';
import { StepResultRow } from './StepResultRow';

const isOnTarget = ({ avgPowerW, targetPowerW }) =>
  avgPowerW !== null && Math.abs(avgPowerW / targetPowerW - 1) <= TARGET_TOLERANCE_SHARE;
const isCutShort = ({ durationS, plannedS }) => durationS < plannedS;

/**
 * Each ridden step against its target.
 *
 * @param {{ steps: import('../../recording/types').RiddenStep[] }} props
 */
export function IntervalsCard({ steps }) {
  const { t } = useTranslation();
  const efforts = steps.filter((step) => step.role === 'work' && !step.isTestStep);
  const hitCount = efforts.filter((step) => isOnTarget(step) && !isCutShort(step)).length;

  return (
    <SectionCard
      eyebrow={t('indoor.summary.steps')}
      title={
        efforts.length > 0
          ? t('indoor.summary.onTarget', { hitCount, count: efforts.length })
          : undefined
      }
      body={t('indoor.summary.stepsBody')}
    >
      <List>
        {steps.map((step, index) => (
          <StepRow
            key={step.index}
            step={step}
            name={step.isTestStep ? t('indoor.steps.test') : getStepName(steps, index)}
          />
        ))}
      </List>
    </SectionCard>
  );
}

function StepRow({ step, name }) {
  const { t } = useTranslation();
  const { durationS, plannedS, targetPctFtp, targetPowerW, avgPowerW, isTestStep } = step;
  const formatWatts = (value) => t('common.watts', { value });
  const target = t(isCutShort(step) ? 'indoor.summary.stepCutShort' : 'indoor.summary.stepTarget', {
    time: formatClock(durationS),
    planned: formatClock(plannedS),
    power: formatWatts(targetPowerW),
  });

  const hasResult = avgPowerW !== null && !isTestStep;
  const result = isOnTarget(step)
    ? t('indoor.summary.stepOnTarget')
    : formatWatts(formatSigned(avgPowerW - targetPowerW));

  return (
    <StepResultRow
      name={name}
      tint={getZoneColor(targetPctFtp)}
      target={isTestStep ? formatClock(durationS) : target}
      average={avgPowerW === null ? null : formatWatts(avgPowerW)}
      result={hasResult ? result : null}
      isOnTarget={isOnTarget(step)}
    />
  );
}
