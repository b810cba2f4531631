import { isInRange, LIMITS, predictRaceS } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { formatClock } from '../../format';
import { DurationInput } from '../DurationInput';
import { toThresholdPace } from './paceValues';
import { RaceDistanceInput } from './RaceDistanceInput';

/** The distance and time of a race or an all-out run. */
export function ResultFields() {
  const { t } = useTranslation();

  function checkTime(_durationS, values) {
    const { resultDistanceM } = values;
    // The distance field reports its own error.
    if (!isInRange(resultDistanceM, LIMITS.runResultDistanceM) || toThresholdPace(values)) {
      return true;
    }
    const formatBound = (bound) =>
      formatClock(predictRaceS(resultDistanceM, LIMITS.thresholdPaceSPerKm[bound]));
    return t('running.result.outOfRange', { min: formatBound('min'), max: formatBound('max') });
  }

  return (
    <>
      <RaceDistanceInput
        name="resultDistanceM"
        label={t('running.result.distance')}
        range={LIMITS.runResultDistanceM}
      />
      <DurationInput name="resultDurationS" check={checkTime} />
    </>
  );
}
