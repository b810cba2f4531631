import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { api } from '../../api';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { formatWeekday } from '../../format';
import { preferencesChanged, selectIsOnline } from '../../store';
import { selectExpiryNotice } from './selectExpiryNotice';

/** Says what stays and what stops, shortly before and after a trial or a subscription ends. */
export function ExpiryBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const notice = useSelector(selectExpiryNotice);
  const isOnline = useSelector(selectIsOnline);
  const { data: capabilities } = api.endpoints.getCapabilities.useQuery(undefined, {
    skip: !notice || !isOnline,
  });
  if (!notice) return null;

  const { id, status, expiryDate, remainingDayCount } = notice;
  const title = t(`subscription.expiry.${status}.title`, {
    count: remainingDayCount,
    weekday: formatWeekday(expiryDate),
  });
  const sentences = [t(`subscription.expiry.${status}.body`), t('subscription.expiry.kept')];
  if (capabilities?.hasStore === false) sentences.push(t('subscription.expiry.noStore'));

  return (
    <Banner icon={Hourglass} title={title} body={sentences.join(' ')}>
      <Row gap="sm" wrap>
        {capabilities?.hasStore ? <PlansButton isSubscribed={status === 'active'} /> : null}
        <Button
          fill
          isCompact
          variant="raised"
          label={t('common.gotIt')}
          onPress={() => dispatch(preferencesChanged({ dismissedExpiryNoticeId: id }))}
        />
      </Row>
    </Banner>
  );
}

// A running subscription is renewed in the app store, so the paywall has nothing to sell for it.
function PlansButton({ isSubscribed }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      fill
      isCompact
      variant="raised"
      label={t(isSubscribed ? 'subscription.expiry.manage' : 'paywall.seePlans')}
      onPress={() => navigation.navigate(isSubscribed ? 'Subscription' : 'Paywall')}
    />
  );
}
