import { LIMITS } from '@peakward/training';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Field } from '../../components/Field';
import { Row, Stack } from '../../components/Stack';
import { Stepper } from '../../components/Stepper';
import { formatDuration, formatHours } from '../../format';
import { FormControl } from '../FormControl';
import { NumberInput } from '../NumberInput';
import { PaceFields } from '../running/PaceFields';
import { STEPS_BY_SPORT } from './stepsBySport';

const RECENT_HOURS_RANGE = { min: 0, max: LIMITS.hoursPerWeek.max };

/**
 * FTP and weight or a runner's pace and, for someone without history, recent training. A runner can
 * always correct the longest run, since every run of the plan grows from it.
 */
export function FitnessFields() {
  const { sport, startFitness, thresholdPaceSPerKm } = useWatch();
  const needsRecentHours = startFitness === undefined;
  const paceSources = thresholdPaceSPerKm ? ['current', 'result'] : ['result', 'later'];
  return (
    <Stack gap="lg">
      {sport === 'run' ? <PaceFields sources={paceSources} /> : <PowerFields />}
      {needsRecentHours || sport === 'run' ? (
        <RecentTrainingFields sport={sport} needsRecentHours={needsRecentHours} />
      ) : null}
    </Stack>
  );
}

function PowerFields() {
  const { t } = useTranslation();
  const isFtpKnown = useWatch({ name: 'isFtpKnown' });
  const ftpOptions = [
    { value: true, label: t('form.ftpKnown') },
    { value: false, label: t('form.ftpLater') },
  ];
  return (
    <>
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
    </>
  );
}

function RecentTrainingFields({ sport, needsRecentHours }) {
  const { t } = useTranslation();
  const { hoursStep, longestSession } = STEPS_BY_SPORT[sport];
  return (
    <Stack gap="md">
      {needsRecentHours ? (
        <Card>
          <FormControl
            name="recentHours"
            component={Stepper}
            label={t('form.recentHours')}
            range={RECENT_HOURS_RANGE}
            step={hoursStep}
          />
        </Card>
      ) : null}
      <Card>
        <FormControl
          name="longestSessionS"
          component={Stepper}
          label={t('form.longestRide')}
          range={{ min: 0, max: longestSession.maxS }}
          step={longestSession.stepS}
          formatValue={sport === 'run' ? formatDuration : formatHours}
        />
      </Card>
    </Stack>
  );
}
