import { countDaysBetween, TRIAL_DAY_COUNT } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { HeroCard } from '../../components/Card';
import { Logo } from '../../components/Logo';
import { ProgressBar } from '../../components/ProgressBar';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { toLocalDate } from '../../format';
import { selectSubscriptionStatus, selectToday, selectUser } from '../../store';
import { useSubscriptionSummary } from './useSubscriptionSummary';

/** The subscription's status and end date, and during the trial a countdown. */
export function StatusHero() {
  const { t } = useTranslation();
  const status = useSelector(selectSubscriptionStatus);
  const { title, body } = useSubscriptionSummary();
  return (
    <HeroCard>
      <Row gap="md">
        <Logo size={44} />
        <Stack fill>
          <Text variant="eyebrow" color="accent">
            {t('subscription.product')}
          </Text>
          <Text role="heading" variant="headline">
            {title}
          </Text>
        </Stack>
      </Row>
      {status === 'trial' ? <TrialCountdown /> : null}
      <Text color="secondary">{body}</Text>
    </HeroCard>
  );
}

function TrialCountdown() {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const { subscriptionExpiresAt } = useSelector(selectUser);
  const remainingDayCount = countDaysBetween(today, toLocalDate(subscriptionExpiresAt));
  return (
    <Stack gap="sm">
      <Text variant="display">{t('subscription.daysLeft', { count: remainingDayCount })}</Text>
      <ProgressBar share={Math.min(remainingDayCount / TRIAL_DAY_COUNT, 1)} />
    </Stack>
  );
}
