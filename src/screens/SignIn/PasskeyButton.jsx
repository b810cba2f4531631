import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { describeApiError } from '../../api';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { useHasPasskeys } from '../../hooks/useHasPasskeys';
import { useTask } from '../../hooks/useTask';
import { signInWithPasskey } from '../../store';

/** Signs a returning rider in without a code. */
export function PasskeyButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { runTask, isBusy, error } = useTask();
  if (!useHasPasskeys()) return null;
  return (
    <>
      <Button
        isCompact
        variant="plain"
        icon={KeyRound}
        label={t('passkeys.signIn')}
        isBusy={isBusy}
        onPress={() => runTask(() => dispatch(signInWithPasskey()))}
      />
      {error ? <ErrorText>{describeApiError(error)}</ErrorText> : null}
    </>
  );
}
