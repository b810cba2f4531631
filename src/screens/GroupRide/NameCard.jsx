import { LIMITS } from '@peakward/training';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeApiError } from '../../api';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/Field';
import { Text } from '../../components/Text';

/**
 * Asks for the name that the other riders see. The server remembers it.
 *
 * @param {import('./Lobby').LobbyProps & { onSaved?: () => void }} props
 */
export function NameCard({ connection, self, onSaved }) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { displayName: self.displayName ?? '' },
  });
  const { max } = LIMITS.nameLength;
  const { field, fieldState } = useController({
    control,
    name: 'displayName',
    rules: {
      validate: {
        required: (text) => text.trim() !== '' || t('groupRide.name.required'),
        length: (text) => text.trim().length <= max || t('groupRide.name.tooLong', { max }),
      },
    },
  });

  const submit = handleSubmit((values) =>
    connection
      .send('rename', values)
      .then(onSaved, (error) => setError('displayName', { message: describeApiError(error) })),
  );

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('groupRide.name.title')}
      </Text>
      <TextField
        label={t('groupRide.name.label')}
        hint={t('groupRide.name.hint')}
        error={fieldState.error?.message}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="done"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submit}
      />
      <Button
        isCompact
        variant="tinted"
        label={t('common.save')}
        isBusy={formState.isSubmitting}
        onPress={submit}
      />
    </Card>
  );
}
