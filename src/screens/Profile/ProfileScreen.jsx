import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Link from 'lucide-react-native/icons/link';
import Mountain from 'lucide-react-native/icons/mountain';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { List, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { selectIsAdaptationLocked, selectSport } from '../../store';
import { useSubscriptionSummary } from '../Subscription/useSubscriptionSummary';
import { ProfileHero } from './ProfileHero';

const TRAINING_ROWS = [
  { routeName: 'Numbers', icon: Gauge, textKey: 'numbers' },
  { routeName: 'Courses', icon: Mountain, textKey: 'profile.courses' },
  { routeName: 'Recovery', icon: HeartPulse, textKey: 'recovery' },
  { routeName: 'Devices', icon: Bluetooth, textKey: 'devices', sport: 'cycle' },
  { routeName: 'OutdoorSensors', icon: Bluetooth, textKey: 'running.sensors', sport: 'run' },
  { routeName: 'Connections', icon: Link, textKey: 'connections' },
];

/**
 * The rider's main numbers, and the way to everything about the account.
 *
 * @param {{ navigation: object }} props
 */
export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const isLocked = useSelector(selectIsAdaptationLocked);
  const subscription = useSubscriptionSummary();
  const sport = useSelector(selectSport);
  const rows = TRAINING_ROWS.filter((row) => (row.sport ?? sport) === sport);
  return (
    <Screen header={<BackHeader title={t('profile.title')} onBack={navigation.goBack} />}>
      <ProfileHero />
      <Section title={t('profile.training')}>
        <Card isFlush>
          <List>
            {rows.map(({ routeName, icon, textKey }) => (
              <ListRow
                key={routeName}
                icon={icon}
                title={t(`${textKey}.title`)}
                subtitle={t(`${textKey}.hint`)}
                onPress={() => navigation.navigate(routeName, { sport })}
              />
            ))}
          </List>
        </Card>
      </Section>
      <Section title={t('profile.account')}>
        <Card isFlush>
          <List>
            <ListRow
              icon={Sparkles}
              title={t('subscription.title')}
              subtitle={subscription.title}
              onPress={() => navigation.navigate(isLocked ? 'Paywall' : 'Subscription')}
            />
            <ListRow
              icon={Settings}
              title={t('preferences.title')}
              subtitle={t('preferences.hint')}
              onPress={() => navigation.navigate('Settings')}
            />
          </List>
        </Card>
      </Section>
    </Screen>
  );
}
