import { LIMITS } from '@peakward/training';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { api, describeApiError } from '../../api';
import { Button } from '../../components/Button';
import { TextField } from '../../components/Field';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { signIn, toastShown } from '../../store';
import { typography } from '../../theme';
import { useCountdown } from './useCountdown';

const CODE_LENGTH = LIMITS.signInCodeLength.max;

/**
 * Takes the e-mailed code, and signs in as soon as it is complete.
 *
 * @param {{ navigation: object, route: { params: { email: string, resendAfterS: number } } }} props
 */
export function CodeScreen({ navigation, route }) {
  const { email, resendAfterS } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const [isVerifying, setIsVerifying] = useState(false);
  const [remainingS, restartCountdown] = useCountdown(resendAfterS);
  const [requestCode, { isLoading: isResending }] = api.endpoints.requestSignInCode.useMutation();

  async function verifyCode(completeCode) {
    setIsVerifying(true);
    try {
      await dispatch(signIn({ email, code: completeCode }));
    } catch (error) {
      setErrorMessage(describeApiError(error));
      setIsVerifying(false);
    }
  }

  function changeCode(text) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (isVerifying || digits === code) return;
    setCode(digits);
    setErrorMessage(null);
    if (digits.length === CODE_LENGTH) verifyCode(digits);
  }

  async function resendCode() {
    const { data, error } = await requestCode({ body: { email } });
    setErrorMessage(error ? describeApiError(error) : null);
    if (error) return;
    setCode('');
    restartCountdown(data.resendAfterS);
    dispatch(toastShown('toast.codeSent'));
  }

  // The buttons scroll with the field: in a footer, they and the keyboard would cover it on a small phone.
  return (
    <Screen header={<BackHeader title={t('signIn.header')} onBack={navigation.goBack} />}>
      <Stack gap="xl">
        <Headline titleKey="signIn.codeTitle" body={t('signIn.codeBody', { email })} />
        <TextField
          autoFocus
          label={t('signIn.code')}
          error={errorMessage}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChangeText={changeCode}
          style={styles.code}
        />
        <Stack gap="xs">
          <Button
            label={t('signIn.verify')}
            isBusy={isVerifying}
            isDisabled={code.length < CODE_LENGTH}
            onPress={() => verifyCode(code)}
          />
          <Button
            isCompact
            variant="plain"
            label={remainingS > 0 ? t('signIn.resendIn', { remainingS }) : t('signIn.resend')}
            isBusy={isResending}
            isDisabled={remainingS > 0}
            onPress={resendCode}
          />
        </Stack>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: typography.title.fontFamily,
    fontSize: 34,
    letterSpacing: 12,
    minHeight: 76,
    textAlign: 'center',
  },
});
