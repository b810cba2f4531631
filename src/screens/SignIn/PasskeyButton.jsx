import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { describeApiError } from '../../api';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { useHasPasskeys } from '../../hooks/useHasPasskeys';
import { signInWithPasskey } from '../../store';

/**
 * Signs a returning rider in without a code.
 *
 * @param {{ task: ReturnType<typeof import('../../hooks/useTask').useTask> }} props The screen owns
 *   `task`, since it makes room for the error.
 */
export function PasskeyButton({ task: { runTask, isBusy, error } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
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
