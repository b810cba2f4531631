import { LIMITS, RACE_PROFILES } from '@peakward/training';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { describeRefusalBriefly } from '../../coach';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { DateField } from '../../components/DateField';
import { Field, TextField } from '../../components/Field';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Stepper } from '../../components/Stepper';
import { formatDuration, toInstant } from '../../format';
import { FormControl } from '../../forms/FormControl';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useReplan } from '../../hooks/useReplan';
import { useReplanPreview } from '../../hooks/useReplanPreview';
import { useServices } from '../../platform/services';
import { selectPlan, selectToday } from '../../store';
import { selectRaceRoom } from '../Races/selectRaceRoom';
import { RacePreview } from './RacePreview';
import { buildManualTrigger, buildRaceValues } from './raceTriggers';

const DURATION_STEP_S = 300;
const KINDS = [...RACE_PROFILES, 'group'];

/**
 * Adds a race by hand, which needs no platform and no connection.
 *
 * @param {{ navigation: object, route: { params: { date: string } } }} props
 */
export function AddRaceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const today = useSelector(selectToday);
  const { endDate } = useSelector(selectPlan);
  const replan = useReplan({ closes: 'form' });
  const [raceId] = useState(nanoid);
  const form = useForm({ defaultValues: buildRaceValues(route.params.date, clock.now()) });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.formState.isDirty);
  // The name is left out, so that typing it does not replan.
  const [date, startTime, durationS, kind] = useWatch({
    control: form.control,
    name: ['date', 'startTime', 'durationS', 'kind'],
  });
  const preview = useReplanPreview(
    buildManualTrigger(raceId, { name: '', date, startTime, durationS, kind }),
  );
  const room = useSelector((state) => selectRaceRoom(state, date));

  const validateStart = (time, values) =>
    Date.parse(toInstant(values.date, time)) > clock.now() || t('races.add.startPassed');

  const submit = form.handleSubmit((values) => {
    allowLeaving();
    replan(buildManualTrigger(raceId, values));
  });

  return (
    <FormProvider {...form}>
      <Screen
        header={<BackHeader title={t('races.addByHand')} onBack={navigation.goBack} />}
        footer={
          <Button
            label={preview.error ? describeRefusalBriefly(preview.error) : t('races.add.confirm')}
            isDisabled={Boolean(preview.error)}
            onPress={submit}
          />
        }
      >
        <Stack gap="lg">
          <Headline titleKey="races.add.headline" body={t('races.add.body')} />
          <NameField />
          <FormControl
            name="date"
            component={DateField}
            label={t('races.add.date')}
            minimumDate={today}
            maximumDate={endDate}
          />
          {preview.error ? <RacePreview preview={preview} room={room} /> : null}
          <FormControl
            name="startTime"
            component={DateField}
            rules={{ validate: validateStart }}
            mode="time"
            label={t('races.add.start')}
          />
          <Card>
            <FormControl
              name="durationS"
              component={Stepper}
              label={t('races.add.duration')}
              range={LIMITS.raceDurationS}
              step={DURATION_STEP_S}
              formatValue={formatDuration}
            />
          </Card>
          <Field label={t('races.add.kind')}>
            <FormControl
              name="kind"
              component={ChoiceGroup}
              label={t('races.add.kind')}
              options={KINDS.map((value) => ({ value, label: t(`races.add.kinds.${value}`) }))}
            />
          </Field>
          {preview.error ? null : <RacePreview preview={preview} room={room} />}
        </Stack>
      </Screen>
      {discardSheet}
    </FormProvider>
  );
}

function NameField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    name: 'name',
    rules: { validate: (name) => name.trim() !== '' || t('races.add.nameMissing') },
  });
  return (
    <TextField
      ref={field.ref}
      label={t('races.add.name')}
      placeholder={t('races.add.namePlaceholder')}
      maxLength={LIMITS.nameLength.max}
      autoCapitalize="words"
      returnKeyType="done"
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
