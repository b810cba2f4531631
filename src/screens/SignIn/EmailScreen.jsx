import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { api, describeApiError } from '../../api';
import { Button } from '../../components/Button';
import { TextField } from '../../components/Field';
import { Headline } from '../../components/Headline';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTask } from '../../hooks/useTask';
import { selectHasSessionExpired } from '../../store';
import { selectPendingInviteCode } from '../../store/inviteSlice';
import { PasskeyButton } from './PasskeyButton';
import { PeakArtwork } from './PeakArtwork';

// Catches slips before a round trip. The server decides what is a valid address.
const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

// A small phone has room for one message, so a notice takes the place of the welcome.
function selectMessageKey(state) {
  if (selectHasSessionExpired(state)) return 'signIn.expired';
  return selectPendingInviteCode(state) ? 'groupRide.signIn' : 'signIn';
}

/**
 * The first screen: asks for an e-mail address and sends a code to it.
 *
 * @param {{ navigation: object }} props
 */
export function EmailScreen({ navigation }) {
  const { t } = useTranslation();
  const messageKey = useSelector(selectMessageKey);
  const passkeyTask = useTask();
  const [requestCode] = api.endpoints.requestSignInCode.useMutation();
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues: { email: '' } });
  const invalidMessage = t('signIn.invalidEmail');
  const { field, fieldState } = useController({
    control,
    name: 'email',
    rules: { validate: (email) => EMAIL_PATTERN.test(email) || invalidMessage },
  });

  const submit = handleSubmit(async (values) => {
    const email = values.email.trim();
    const { data, error } = await requestCode({ body: { email } });
    // A code sent moments ago is still valid, so the rider goes on to enter it.
    if (data || error.code === 'resendTooSoon') {
      navigation.navigate('Code', {
        email,
        resendAfterS: data?.resendAfterS ?? error.facts.retryAfterS,
      });
      return;
    }
    setError('email', {
      message: error.code === 'invalidRequest' ? invalidMessage : describeApiError(error),
    });
  });

  return (
    <Screen
      header={
        <Row gap="sm">
          <Logo size={36} />
          <Text variant="heading">{t('common.appName')}</Text>
        </Row>
      }
      footer={
        <Stack gap="md">
          <TextField
            label={t('signIn.email')}
            placeholder={t('signIn.emailPlaceholder')}
            hint={t('signIn.emailHint')}
            error={fieldState.error?.message}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={submit}
          />
          <Button label={t('signIn.sendCode')} isBusy={formState.isSubmitting} onPress={submit} />
          <PasskeyButton task={passkeyTask} />
        </Stack>
      }
    >
      <PeakArtwork />
      <Headline
        titleKey={`${messageKey}.title`}
        body={passkeyTask.error ? undefined : t(`${messageKey}.body`)}
      />
    </Screen>
  );
}
