import { useNavigation } from '@react-navigation/native';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { toastShown, updateProfile } from '../../store';

const roundValues = (values) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, Math.round(value)]));

/**
 * A form for a few profile values. Its children are the fields.
 *
 * @param {{ textKey: string, defaultValues: object, toProfile?: (values: object) => object,
 *   children: import('react').ReactNode }} props Without `toProfile`, the fields are profile values.
 */
export function ValuesScreen({ textKey, defaultValues, toProfile = roundValues, children }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const form = useForm({ defaultValues });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.formState.isDirty);

  const saveValues = form.handleSubmit((values) => {
    dispatch(updateProfile(toProfile(values)));
    dispatch(toastShown('toast.saved'));
    allowLeaving();
    navigation.goBack();
  });

  return (
    <FormProvider {...form}>
      <Screen
        header={<BackHeader title={t('profile.title')} onBack={navigation.goBack} />}
        footer={<Button label={t('common.save')} onPress={saveValues} />}
      >
        <Stack gap="lg">
          <Headline titleKey={`${textKey}.title`} body={t(`${textKey}.body`)} />
          {children}
        </Stack>
      </Screen>
      {discardSheet}
    </FormProvider>
  );
}
