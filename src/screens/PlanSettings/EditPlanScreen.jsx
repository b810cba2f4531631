import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { AvailabilityFields } from '../../forms/plan/AvailabilityFields';
import { DayLimitFields } from '../../forms/plan/DayLimitFields';
import { GoalFields } from '../../forms/plan/GoalFields';
import { toFormValues } from '../../forms/plan/planFormValues';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useReplan } from '../../hooks/useReplan';
import { selectPlan, selectUser } from '../../store';
import { buildEditedSettings, isRenameOnly } from './editedSettings';

/**
 * Edits the goal or the normal week, and rebuilds the plan from today.
 *
 * @param {{ navigation: object, route: { params: { section: 'goal' | 'week' } } }} props
 */
export function EditPlanScreen({ navigation, route }) {
  const { section } = route.params;
  const { t } = useTranslation();
  const replan = useReplan({ closes: 'form' });
  const { settings } = useSelector(selectPlan);
  const user = useSelector(selectUser);
  const form = useForm({ defaultValues: toFormValues(settings, user) });
  const { isDirty, defaultValues } = form.formState;
  const isRename = isRenameOnly(defaultValues, useWatch({ control: form.control }));
  const { discardSheet, allowLeaving } = useDiscardGuard(isDirty);

  const saveSettings = form.handleSubmit((values) => {
    allowLeaving();
    replan({
      type: 'changeSettings',
      settings: buildEditedSettings(settings, defaultValues, values),
    });
  });

  return (
    <FormProvider {...form}>
      <Screen
        header={<BackHeader title={t('settings.title')} onBack={navigation.goBack} />}
        footer={
          <Button
            label={t(isRename ? 'settings.rename' : 'settings.rebuild')}
            isDisabled={!isDirty}
            onPress={saveSettings}
          />
        }
      >
        <Stack gap="lg">
          <Headline titleKey={`settings.sections.${section}`} body={t('settings.rebuildHint')} />
          {section === 'goal' ? (
            <GoalFields />
          ) : (
            <>
              <AvailabilityFields />
              <Field label={t('settings.dayLimits')}>
                <DayLimitFields />
              </Field>
            </>
          )}
        </Stack>
      </Screen>
      {discardSheet}
    </FormProvider>
  );
}
