import { LIMITS } from '@peakward/training';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { Row, Stack } from '../../components/Stack';
import { NumberInput } from '../../forms/NumberInput';
import { selectSport, toastShown, updateProfile } from '../../store';

/** The rider's FTP and weight. */
export function BodyForm() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isRunner = useSelector(selectSport) === 'run';
  const { formState, handleSubmit, reset } = useFormContext();
  const { dirtyFields, isDirty } = formState;

  // An unchanged field may be outdated by a sync, and must not overwrite the newer value.
  const saveValues = handleSubmit((values) => {
    const changes = Object.entries(values).filter(([name]) => dirtyFields[name]);
    dispatch(updateProfile(Object.fromEntries(changes)));
    dispatch(toastShown('toast.saved'));
    reset(values);
  });

  return (
    <Card>
      <Stack gap="lg">
        <Field hint={isRunner ? undefined : t('profile.ftpHint')}>
          <Row gap="md" align="flex-start">
            {isRunner ? null : (
              <Stack fill>
                <NumberInput
                  isOptional
                  name="ftpW"
                  label={t('form.ftp')}
                  measure="power"
                  range={LIMITS.ftpW}
                />
              </Stack>
            )}
            <Stack fill>
              <NumberInput
                name="weightKg"
                label={t('form.weight')}
                measure="weight"
                range={LIMITS.weightKg}
              />
            </Stack>
          </Row>
        </Field>
        {isDirty ? <Button label={t('common.save')} onPress={saveValues} /> : null}
      </Stack>
    </Card>
  );
}
