import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { SectionCard } from '../../components/SectionCard';
import { selectRider } from '../../store';
import { formatMetric, getSpeedMetric } from '../Outdoor/metricText';
import { getSplitSpeedMps, SplitsTable } from './SplitsTable';

/**
 * An activity's splits in the rider's units. It is empty for a distance without any.
 *
 * @param {{ splitsByUnits: import('../../api').Schemas['Splits'], sport: 'run' | 'cycle' }} props
 */
export function SplitsCard({ splitsByUnits, sport }) {
  const { t } = useTranslation();
  const { units } = useSelector(selectRider);
  const splits = splitsByUnits[units];
  if (splits.length === 0) return null;

  const maxSpeedMps = Math.max(...splits.map(getSplitSpeedMps));
  const speed = formatMetric(maxSpeedMps, getSpeedMetric(sport), units);
  return (
    <SectionCard
      eyebrow={t('outdoor.splits.title')}
      title={splits.length > 1 ? t('outdoor.splits.fastest', { speed }) : undefined}
    >
      <SplitsTable splits={splits} sport={sport} units={units} />
    </SectionCard>
  );
}
