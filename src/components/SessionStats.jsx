import {
  calculateIntensityFactor,
  calculateRunDistanceM,
  getWorkoutSport,
} from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { formatDistanceValue, formatHours, formatNumber, getUnitLabel } from '../format';
import { Stat, StatRow } from './Stat';

/**
 * The planned time, load and intensity of a session. A run with pace targets has its distance in
 * place of the intensity.
 *
 * @param {{ session: import('@peakward/training').Session, thresholdPaceSPerKm?: number | null,
 *   units?: 'metric' | 'imperial' }} props
 */
export function SessionStats({ session, thresholdPaceSPerKm, units }) {
  const { t } = useTranslation();
  const sport = getWorkoutSport(session.workout);
  const distanceM =
    sport === 'run' && thresholdPaceSPerKm
      ? (session.targetDistanceM ?? calculateRunDistanceM(session.intervals, thresholdPaceSPerKm))
      : null;
  return (
    <StatRow>
      <Stat label={t('session.time')} value={formatHours(session.durationS)} />
      <Stat label={t('session.load')} value={formatNumber(session.plannedTss)} term="tss" />
      {distanceM ? (
        <Stat
          label={t('ride.distanceStat', { unit: getUnitLabel('distance', units) })}
          value={formatDistanceValue(distanceM, units, sport)}
        />
      ) : (
        <Stat
          label={t('session.intensity')}
          value={calculateIntensityFactor(session.intervals).toFixed(2)}
          term="intensity"
        />
      )}
    </StatRow>
  );
}
