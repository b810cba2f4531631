import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useServices } from '../../platform/services';
import { selectSubscriptionStatus } from '../../store';
import { BenefitSection } from '../Paywall/BenefitSection';
import { StatusHero } from './StatusHero';

/**
 * What an entitled rider has, until when, and where to change it.
 *
 * @param {{ navigation: object }} props
 */
export function SubscriptionScreen({ navigation }) {
  const { t } = useTranslation();
  const { browser } = useServices();
  const status = useSelector(selectSubscriptionStatus);
  const footer =
    status === 'active' ? (
      <Button
        variant="raised"
        icon={ExternalLink}
        label={t('subscription.manage')}
        onPress={browser.openStoreSubscriptions}
      />
    ) : (
      <Button label={t('paywall.seePlans')} onPress={() => navigation.navigate('Paywall')} />
    );
  return (
    <Screen
      header={<BackHeader title={t('subscription.title')} onBack={navigation.goBack} />}
      footer={footer}
    >
      <StatusHero />
      <BenefitSection />
    </Screen>
  );
}
