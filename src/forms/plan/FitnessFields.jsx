import { LIMITS } from '@peakward/training';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Field } from '../../components/Field';
import { Row, Stack } from '../../components/Stack';
import { Stepper } from '../../components/Stepper';
import { formatHours } from '../../format';
import { FormControl } from '../FormControl';
import { NumberInput } from '../NumberInput';

const RECENT_HOURS_RANGE = { min: 0, max: LIMITS.hoursPerWeek.max };
const LONGEST_RIDE_RANGE_S = { min: 0, max: 12 * 3600 };
const LONGEST_RIDE_STEP_S = 1800;

/** FTP, weight and, for a rider without history, recent riding. */
export function FitnessFields() {
  const { t } = useTranslation();
  const { isFtpKnown, startFitness } = useWatch();
  const ftpOptions = [
    { value: true, label: t('form.ftpKnown') },
    { value: false, label: t('form.ftpLater') },
  ];

  return (
    <Stack gap="lg">
      <Field hint={t(isFtpKnown ? 'form.ftpHint' : 'form.ftpLaterHint')}>
        <FormControl
          name="isFtpKnown"
          component={ChoiceGroup}
          label={t('form.ftp')}
          options={ftpOptions}
        />
      </Field>
      <Row gap="md" align="flex-start">
        {isFtpKnown ? (
          <Stack fill>
            <NumberInput name="ftpW" label={t('form.ftp')} measure="power" range={LIMITS.ftpW} />
          </Stack>
        ) : null}
        <Stack fill>
          <NumberInput
            name="weightKg"
            label={t('form.weight')}
            measure="weight"
            range={LIMITS.weightKg}
          />
        </Stack>
      </Row>
      {startFitness === undefined ? (
        <Stack gap="md">
          <Card>
            <FormControl
              name="recentHours"
              component={Stepper}
              label={t('form.recentHours')}
              range={RECENT_HOURS_RANGE}
            />
          </Card>
          <Card>
            <FormControl
              name="longestSessionS"
              component={Stepper}
              label={t('form.longestRide')}
              range={LONGEST_RIDE_RANGE_S}
              step={LONGEST_RIDE_STEP_S}
              formatValue={formatHours}
            />
          </Card>
        </Stack>
      ) : null}
    </Stack>
  );
}
