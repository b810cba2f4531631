import { addDays, countDaysBetween, LIMITS } from '@peakward/training';
import Mountain from 'lucide-react-native/icons/mountain';
import Route from 'lucide-react-native/icons/route';
import Target from 'lucide-react-native/icons/target';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { DateField } from '../../components/DateField';
import { Field, TextField } from '../../components/Field';
import { Row, Stack } from '../../components/Stack';
import { selectToday } from '../../store';
import { FormControl } from '../FormControl';
import { NumberInput } from '../NumberInput';
import { RaceDistanceInput } from '../running/RaceDistanceInput';
import { isGoalTimed } from './planFormValues';
import { useSettingsRule } from './useSettingsRule';

const ICON_BY_GOAL_TYPE = { road: Route, gravel: Mountain, custom: Target };
const FOCUSES = ['endurance', 'climbing', 'speed', 'punch'];
const MEASURES = ['distance', 'duration'];

/** The goal event's name, date, type and size. */
export function GoalFields() {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const values = useWatch();
  const name = useController({ name: 'goalEvent.name', rules: useSettingsRule('goalEvent.name') });
  const dateRules = useSettingsRule('goalEvent.date');
  const isRun = values.sport === 'run';
  const leadDayCount = countDaysBetween(today, values.goalEvent.date);

  const typeOptions = Object.entries(ICON_BY_GOAL_TYPE).map(([value, icon]) => ({
    value,
    icon,
    label: t(`form.goalTypes.${value}`),
  }));

  return (
    <Stack gap="lg">
      {isRun ? (
        <RaceDistanceInput
          name="goalEvent.distanceM"
          label={t('running.raceDistance')}
          range={LIMITS.runGoalDistanceM}
        />
      ) : (
        <Field label={t('form.goalType')}>
          <FormControl
            name="goalEvent.type"
            component={ChoiceGroup}
            label={t('form.goalType')}
            options={typeOptions}
          />
        </Field>
      )}
      <TextField
        ref={name.field.ref}
        label={t('form.goalName')}
        placeholder={t('form.goalNamePlaceholder')}
        maxLength={LIMITS.nameLength.max}
        autoCapitalize="words"
        value={name.field.value}
        onChangeText={name.field.onChange}
        error={name.fieldState.error?.message}
      />
      <FormControl
        name="goalEvent.date"
        component={DateField}
        rules={dateRules}
        label={t('form.goalDate')}
        hint={t('form.goalLead', { count: leadDayCount })}
        minimumDate={addDays(today, LIMITS.goalLeadDays.min)}
        maximumDate={addDays(today, LIMITS.goalLeadDays.max)}
      />
      {isRun ? null : <RideSizeFields values={values} />}
    </Stack>
  );
}

function RideSizeFields({ values }) {
  const { t } = useTranslation();
  const focusOptions = FOCUSES.map((value) => ({ value, label: t(`form.focuses.${value}`) }));
  const measureOptions = MEASURES.map((value) => ({ value, label: t(`form.measures.${value}`) }));
  return (
    <>
      {values.goalEvent.type === 'custom' ? (
        <>
          <Field label={t('form.focus')}>
            <FormControl
              name="goalEvent.focus"
              component={ChoiceGroup}
              label={t('form.focus')}
              options={focusOptions}
            />
          </Field>
          <Field label={t('form.measure')}>
            <FormControl
              name="goalMeasure"
              component={ChoiceGroup}
              label={t('form.measure')}
              options={measureOptions}
            />
          </Field>
        </>
      ) : null}
      <Row gap="md" align="flex-start">
        <Stack fill>
          {isGoalTimed(values) ? (
            <NumberInput
              key="duration"
              name="goalEvent.estFinishS"
              label={t('form.duration')}
              measure="hours"
              range={LIMITS.goalDurationS}
            />
          ) : (
            <NumberInput
              key="distance"
              name="goalEvent.distanceM"
              label={t('form.distance')}
              measure="distance"
              range={LIMITS.goalDistanceM}
            />
          )}
        </Stack>
        <Stack fill>
          <NumberInput
            isOptional
            name="goalEvent.ascentM"
            label={t('form.ascent')}
            measure="ascent"
            range={LIMITS.goalAscentM}
          />
        </Stack>
      </Row>
    </>
  );
}
