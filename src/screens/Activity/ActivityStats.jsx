import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Stat, StatRow } from '../../components/Stat';
import { formatHours, formatNumber, getUnitLabel, toDisplayUnit } from '../../format';
import { selectRider } from '../../store';

/**
 * The numbers of a ride. Values that it lacks are left out.
 *
 * @param {{ activity: import('@peakward/training').Activity }} props
 */
export function ActivityStats({ activity }) {
  const { t } = useTranslation();
  const { units } = useSelector(selectRider);
  const { durationS, tss, isLoadEstimated, distanceM } = activity;
  return (
    <StatRow>
      <Stat label={t('session.time')} value={formatHours(durationS)} />
      <Stat
        term="tss"
        label={t(isLoadEstimated ? 'ride.estimatedLoad' : 'session.load')}
        value={formatNumber(tss)}
      />
      
      {distanceM ? (
        <Stat
          label={t('ride.distanceStat', { unit: getUnitLabel('distance', units) })}
          value={formatNumber(toDisplayUnit(distanceM, 'distance', units))}
        />
      ) : null}
    </StatRow>
  );
}
