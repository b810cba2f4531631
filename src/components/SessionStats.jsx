import { calculateIntensityFactor } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { formatHours, formatNumber } from '../format';
import { Stat, StatRow } from './Stat';

/**
 * The planned time, load and intensity of a session.
 *
 * @param {{ session: import('@peakward/training').Session }} props
 */
export function SessionStats({ session }) {
  const { t } = useTranslation();
  return (
    <StatRow>
      <Stat label={t('session.time')} value={formatHours(session.durationS)} />
      <Stat label={t('session.load')} value={formatNumber(session.plannedTss)} term="tss" />
      <Stat
        label={t('session.intensity')}
        value={calculateIntensityFactor(session.intervals).toFixed(2)}
        term="intensity"
      />
    </StatRow>
  );
}
