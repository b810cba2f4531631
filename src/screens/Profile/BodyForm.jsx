import { LIMITS } from '@peakward/training';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Field } from '../../components/Field';
import { Row, Stack } from '../../components/Stack';
import { NumberInput } from '../../forms/NumberInput';
import { selectUser, toastShown, updateProfile } from '../../store';

const UNIT_SYSTEMS = ['metric', 'imperial'];

/** The rider's FTP, weight and units. */
export function BodyForm() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { units } = useSelector(selectUser);
  const { formState, handleSubmit, reset } = useFormContext();

  const saveValues = handleSubmit((values) => {
    dispatch(updateProfile(values));
    dispatch(toastShown('toast.saved'));
    reset(values);
  });

  return (
    <Card>
      <Stack gap="lg">
        <Field hint={t('profile.ftpHint')}>
          <Row gap="md" align="flex-start">
            <Stack fill>
              <NumberInput
                isOptional
                name="ftpW"
                label={t('form.ftp')}
                measure="power"
                range={LIMITS.ftpW}
              />
            </Stack>
            <Stack fill>
              <NumberInput
                key={units}
                name="weightKg"
                label={t('form.weight')}
                measure="weight"
                range={LIMITS.weightKg}
              />
            </Stack>
          </Row>
        </Field>
        {formState.isDirty ? <Button label={t('common.save')} onPress={saveValues} /> : null}
        <Field label={t('profile.units')}>
          <ChoiceGroup
            label={t('profile.units')}
            options={UNIT_SYSTEMS.map((value) => ({
              value,
              label: t(`profile.unitSystems.${value}`),
            }))}
            value={units}
            onChange={(value) => dispatch(updateProfile({ units: value }))}
          />
        </Field>
      </Stack>
    </Card>
  );
}
