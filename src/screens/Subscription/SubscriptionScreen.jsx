import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useServices } from '../../platform/services';
import { selectSubscriptionStatus } from '../../store';
import { BenefitList } from '../Paywall/BenefitList';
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
      <Section title={t('subscription.benefits')}>
        <Card isFlush>
          <BenefitList />
        </Card>
      </Section>
    </Screen>
  );
}
