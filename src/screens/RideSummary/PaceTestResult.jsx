import { estimateThresholdPace } from '@peakward/training';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { formatPace } from '../../format';
import { selectRider } from '../../store';
import { PaceEstimateBanner } from '../Progress/PaceEstimateBanner';

/**
 * The outcome of a runner's test.
 *
 * @param {{
 *   activity: import('@peakward/training').Activity,
 *   effort: import('../../recording/outdoor/results').OutdoorResults['testEffort']
 * }} props
 */
export function PaceTestResult({ activity, effort }) {
  const { t } = useTranslation();
  const { thresholdPaceSPerKm, units } = useSelector(selectRider);
  const estimate = effort && estimateThresholdPace([{ ...activity, ...effort }]);
  if (!estimate) {
    return (
      <Banner
        tone="caution"
        icon={Timer}
        title={t('running.test.missingTitle')}
        body={t('running.test.missingBody')}
      />
    );
  }
  if (estimate.thresholdPaceSPerKm !== thresholdPaceSPerKm) {
    return <PaceEstimateBanner estimate={estimate} bodyKey="running.test.estimateBody" />;
  }
  return (
    <Banner
      tone="good"
      icon={Timer}
      title={t('running.test.confirmedTitle', { pace: formatPace(thresholdPaceSPerKm, units) })}
      body={t('running.test.confirmedBody')}
    />
  );
}
