import { calculateTargetPace } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { formatPaceValue, getUnitLabel } from '../format';
import { PCT_BY_TRAINING_PACE } from '../plan/trainingPaces';
import { HeroCard } from './Card';
import { Stat, StatRow } from './Stat';
import { Text } from './Text';

const PACE_NAMES = ['easy', 'threshold', 'interval'];

/**
 * The three training paces that a threshold pace gives.
 *
 * @param {{ thresholdPaceSPerKm: number, units: 'metric' | 'imperial' }} props
 */
export function PaceStats({ thresholdPaceSPerKm, units }) {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Text role="heading" variant="eyebrow" color="accent">
        {t('running.paces.titleWithUnit', { unit: getUnitLabel('distance', units) })}
      </Text>
      <StatRow>
        {PACE_NAMES.map((name) => (
          <Stat
            key={name}
            label={t(`running.paces.${name}`)}
            value={formatPaceValue(
              calculateTargetPace(PCT_BY_TRAINING_PACE[name], thresholdPaceSPerKm),
              units,
            )}
          />
        ))}
      </StatRow>
    </HeroCard>
  );
}
