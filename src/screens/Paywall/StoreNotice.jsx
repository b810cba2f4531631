import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { describeApiError } from '../../api';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Skeleton } from '../../components/Skeleton';

const PLAN_HEIGHTS = [66, 66];

/**
 * Stands in for the store's plans while they load, after they failed to, or when there are none.
 *
 * @param {{ query: { data?: object[], error?: object, isFetching: boolean, refetch: () => void } }} props
 */
export function StoreNotice({ query: { data, error, isFetching, refetch } }) {
  const { t } = useTranslation();
  if (data?.length > 0) return null;
  if (isFetching) return <Skeleton heights={PLAN_HEIGHTS} />;
  if (!error) {
    return (
      <Banner icon={Store} title={t('paywall.noStoreTitle')} body={t('paywall.noStoreBody')} />
    );
  }
  return (
    <Banner
      tone="caution"
      icon={CircleAlert}
      title={t('paywall.noPricesTitle')}
      body={describeApiError(error)}
    >
      <Button isCompact variant="raised" label={t('paywall.reloadPrices')} onPress={refetch} />
    </Banner>
  );
}
