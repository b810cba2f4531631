import { LIMITS } from '@peakward/training';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeApiError } from '../../api';
import { courseApi } from '../../api/courseApi';
import { Button } from '../../components/Button';
import { TextField } from '../../components/Field';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';

/** @param {{ navigation: object, route: { params: { courseId: string, name: string } } }} props */
export function RenameCourseScreen({ navigation, route }) {
  const { courseId, name } = route.params;
  const { t } = useTranslation();
  const [renameCourse] = courseApi.endpoints.renameCourse.useMutation();
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues: { name } });
  const { field, fieldState } = useController({
    control,
    name: 'name',
    rules: { validate: (value) => value.trim() !== '' || t('course.manage.nameRequired') },
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(formState.isDirty);

  const saveName = handleSubmit(async (values) => {
    const { error } = await renameCourse({ courseId, body: { name: values.name.trim() } });
    if (error) {
      setError('name', { message: describeApiError(error) });
      return;
    }
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <>
      <Screen
        header={<BackHeader title={t('course.manage.rename')} onBack={navigation.goBack} />}
        footer={
          <Button
            label={t('common.save')}
            isBusy={formState.isSubmitting}
            isDisabled={!formState.isDirty}
            onPress={saveName}
          />
        }
      >
        <Headline titleKey="course.manage.renameHeadline" />
        <TextField
          ref={field.ref}
          autoFocus
          label={t('course.manage.name')}
          maxLength={LIMITS.nameLength.max}
          autoCapitalize="words"
          returnKeyType="done"
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={saveName}
          error={fieldState.error?.message}
        />
      </Screen>
      {discardSheet}
    </>
  );
}
