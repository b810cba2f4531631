import { LIMITS } from '@peakward/training';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Stepper } from '../../components/Stepper';
import { WeekdayPicker } from '../../components/WeekdayPicker';
import { FormControl } from '../FormControl';
import { STEPS_BY_SPORT } from './stepsBySport';
import { useSettingsRule } from './useSettingsRule';

/** The days and hours of a normal week. */
export function AvailabilityFields() {
  const { t } = useTranslation();
  const { hoursStep } = STEPS_BY_SPORT[useWatch({ name: 'sport' })];
  return (
    <Stack gap="md">
      <FormControl
        name="availableDays"
        component={WeekdayPicker}
        rules={useSettingsRule('availableDays')}
      />
      <Card>
        <FormControl
          name="hoursPerWeek"
          component={Stepper}
          variant="display"
          label={t('form.hoursPerWeek')}
          range={LIMITS.hoursPerWeek}
          step={hoursStep}
        />
      </Card>
    </Stack>
  );
}
