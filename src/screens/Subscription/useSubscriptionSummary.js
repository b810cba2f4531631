import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { formatFullDate, toLocalDate } from '../../format';
import { selectSubscriptionStatus, selectUser } from '../../store';

/** @returns {{ title: string, body: string }} Where the rider's subscription stands, in words. */
export function useSubscriptionSummary() {
  const { t } = useTranslation();
  const { subscriptionExpiresAt, willSubscriptionRenew } = useSelector(selectUser);
  const status = useSelector(selectSubscriptionStatus);
  const key = status === 'active' && willSubscriptionRenew ? 'renewing' : status;
  const day = subscriptionExpiresAt && formatFullDate(toLocalDate(subscriptionExpiresAt));
  return {
    title: t(`subscription.statuses.${key}.title`),
    body: t(`subscription.statuses.${key}.body`, { day }),
  };
}
