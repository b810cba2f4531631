import { LIMITS } from '@peakward/training';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Field } from '../../components/Field';
import { PaceStats } from '../../components/PaceStats';
import { Stack } from '../../components/Stack';
import { Stepper } from '../../components/Stepper';
import { formatPace } from '../../format';
import { selectRider } from '../../store';
import { FormControl } from '../FormControl';
import { toThresholdPace } from './paceValues';
import { ResultFields } from './ResultFields';

const STEP_S_PER_KM = 5;

/**
 * Where the runner's threshold pace comes from, and the training paces that follow from it.
 *
 * @param {{ sources: import('./paceValues').PaceValues['paceSource'][] }} props
 */
export function PaceFields({ sources }) {
  const { t } = useTranslation();
  const { units } = useSelector(selectRider);
  const values = useWatch();
  const { paceSource } = values;
  const thresholdPaceSPerKm = toThresholdPace(values);
  const pace = values.thresholdPaceSPerKm && formatPace(values.thresholdPaceSPerKm, units);

  return (
    <Stack gap="lg">
      <Field hint={t(`running.paceSourceHints.${paceSource}`)}>
        <FormControl
          name="paceSource"
          component={ChoiceGroup}
          label={t('running.paceSource')}
          options={sources.map((value) => ({
            value,
            label: t(`running.paceSources.${value}`, { pace }),
          }))}
        />
      </Field>
      {paceSource === 'result' ? <ResultFields /> : null}
      {paceSource === 'manual' ? (
        <Card>
          <FormControl
            name="thresholdPaceSPerKm"
            component={Stepper}
            label={t('athlete.pace.label')}
            range={LIMITS.thresholdPaceSPerKm}
            step={STEP_S_PER_KM}
            formatValue={(paceSPerKm) => formatPace(paceSPerKm, units)}
          />
        </Card>
      ) : null}
      {thresholdPaceSPerKm ? (
        <PaceStats thresholdPaceSPerKm={thresholdPaceSPerKm} units={units} />
      ) : null}
    </Stack>
  );
}
