import { RACE_DISTANCES_M } from '@peakward/training';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Field } from '../../components/Field';
import { NumberInput } from '../NumberInput';

const CUSTOM_DISTANCE_KEY = 'other';

const findDistanceKey = (distanceM) =>
  Object.keys(RACE_DISTANCES_M).find((key) => RACE_DISTANCES_M[key] === distanceM) ??
  CUSTOM_DISTANCE_KEY;

/**
 * One of the standard race distances, or any other as a number.
 *
 * @param {{ name: string, label: string, range: { min: number, max: number } }} props
 */
export function RaceDistanceInput({ name, label, range }) {
  const { t } = useTranslation();
  const { setValue, clearErrors } = useFormContext();
  const distanceM = useWatch({ name });
  const [distanceKey, setDistanceKey] = useState(findDistanceKey(distanceM));
  const options = [...Object.keys(RACE_DISTANCES_M), CUSTOM_DISTANCE_KEY].map((value) => ({
    value,
    label: t(`running.distances.${value}`),
  }));

  function chooseDistance(key) {
    if (key === distanceKey) return;
    setDistanceKey(key);
    setValue(name, RACE_DISTANCES_M[key] ?? null, { shouldDirty: true });
    clearErrors(name);
  }

  return (
    <>
      <Field label={label}>
        <ChoiceGroup
          label={label}
          options={options}
          value={distanceKey}
          onChange={chooseDistance}
        />
      </Field>
      {distanceKey === CUSTOM_DISTANCE_KEY ? (
        <NumberInput name={name} label={t('form.distance')} measure="distance" range={range} />
      ) : null}
    </>
  );
}
