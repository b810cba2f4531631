import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Stat } from '../../components/Stat';
import {
  formatClock,
  formatDistanceValue,
  formatHours,
  formatNumber,
  getUnitLabel,
} from '../../format';
import { selectRider } from '../../store';
import { StatGrid } from './StatGrid';

/** From an hour, the seconds do not fit the column on a small phone. */
const MAX_CLOCK_S = 3600;

/**
 * The time, load and, if it has one, distance of a ride.
 *
 * @param {{ activity: import('@peakward/training').Activity }} props
 */
export function ActivityStats({ activity }) {
  const { t } = useTranslation();
  const { units } = useSelector(selectRider);
  const { sport, durationS, tss, isLoadEstimated, distanceM } = activity;
  const stats = [
    sport === 'run' && durationS < MAX_CLOCK_S
      ? { label: t('rides.comparison.time'), value: formatClock(durationS) }
      : { label: t('session.time'), value: formatHours(durationS) },
    {
      label: t(isLoadEstimated ? 'ride.estimatedLoad' : 'session.load'),
      value: formatNumber(tss),
      term: 'tss',
    },
    distanceM && {
      label: t('ride.distanceStat', { unit: getUnitLabel('distance', units) }),
      value: formatDistanceValue(distanceM, units, sport),
    },
  ];
  return (
    <StatGrid>
      {stats.filter(Boolean).map((stat) => (
        <Stat key={stat.label} {...stat} />
      ))}
    </StatGrid>
  );
}
