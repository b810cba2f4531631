import { useTranslation } from 'react-i18next';
import { describeApiError } from '../../api';
import { ErrorText } from '../../components/ErrorText';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

/**
 * Why the last purchase or restore has not unlocked anything.
 *
 * @param {{ task: ReturnType<typeof import('./useBillingTask').useBillingTask> }} props
 */
export function BillingOutcome({ task: { error, outcome, isPaid } }) {
  const { t } = useTranslation();
  if (error) {
    return <ErrorText>{isPaid ? t('paywall.unconfirmed') : describeApiError(error)}</ErrorText>;
  }
  if (outcome === 'nothingToRestore') return <ErrorText>{t('paywall.nothingToRestore')}</ErrorText>;
  if (outcome !== 'pending') return null;
  return (
    <Stack role="alert">
      <Text variant="strong" color="accent" align="center">
        {t('paywall.pendingTitle')}
      </Text>
      <Text variant="caption" align="center">
        {t('paywall.pendingBody')}
      </Text>
    </Stack>
  );
}
