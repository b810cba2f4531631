import { isInRange, LIMITS, predictRaceS } from '@peakward/training';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, TextField } from '../../components/Field';
import { Row, Stack } from '../../components/Stack';
import { formatClock } from '../../format';
import { parseResultTime, toThresholdPace } from './paceValues';
import { RaceDistanceInput } from './RaceDistanceInput';

const MAX_LENGTH_BY_PART = { hours: 1, minutes: 3, seconds: 2 };

/** The distance and time of a race or an all-out run. */
export function ResultFields() {
  const { t } = useTranslation();

  function validateTime(time, values) {
    const durationS = parseResultTime(time);
    if (Number.isNaN(durationS)) return t('running.result.invalid');
    if (durationS === 0) return t('running.result.required');
    // The distance field reports its own error.
    const { resultDistanceM } = values;
    if (!isInRange(resultDistanceM, LIMITS.runResultDistanceM) || toThresholdPace(values)) {
      return true;
    }
    const formatBound = (bound) =>
      formatClock(predictRaceS(resultDistanceM, LIMITS.thresholdPaceSPerKm[bound]));
    return t('running.result.outOfRange', { min: formatBound('min'), max: formatBound('max') });
  }

  const { field, fieldState } = useController({
    name: 'resultTime',
    rules: { validate: validateTime },
  });

  return (
    <>
      <RaceDistanceInput
        name="resultDistanceM"
        label={t('running.result.distance')}
        range={LIMITS.runResultDistanceM}
      />
      <Field error={fieldState.error?.message}>
        <Row gap="sm" align="flex-start">
          {Object.entries(MAX_LENGTH_BY_PART).map(([part, maxLength]) => (
            <Stack key={part} fill>
              <TextField
                label={t(`running.result.parts.${part}`)}
                placeholder="0"
                inputMode="numeric"
                returnKeyType="done"
                maxLength={maxLength}
                value={field.value[part]}
                onChangeText={(text) => field.onChange({ ...field.value, [part]: text })}
              />
            </Stack>
          ))}
        </Row>
      </Field>
    </>
  );
}
