import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { selectUser } from '../../store';
import { BodyForm } from './BodyForm';
import { TrainingValues } from './TrainingValues';

/**
 * The values that targets and loads are computed from.
 *
 * @param {{ navigation: object }} props
 */
export function NumbersScreen({ navigation }) {
  const { t } = useTranslation();
  const { ftpW, weightKg } = useSelector(selectUser);
  const form = useForm({ defaultValues: { ftpW, weightKg } });
  const { discardSheet } = useDiscardGuard(form.formState.isDirty);
  return (
    <FormProvider {...form}>
      <Screen header={<BackHeader title={t('profile.title')} onBack={navigation.goBack} />}>
        <Headline titleKey="numbers.headline" body={t('numbers.body')} />
        <BodyForm />
        <TrainingValues />
      </Screen>
      {discardSheet}
    </FormProvider>
  );
}
