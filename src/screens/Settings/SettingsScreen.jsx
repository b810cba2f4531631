import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { List, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useLegalPages } from '../../hooks/useLegalPages';
import { selectUser } from '../../store';
import { DisplayCard } from './DisplayCard';
import { ExportRow } from './ExportRow';
import { NotificationsCard } from './NotificationsCard';

/** @param {{ navigation: object }} props */
export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { email } = useSelector(selectUser);
  const { openTerms, openPrivacy } = useLegalPages();
  return (
    <Screen header={<BackHeader title={t('preferences.title')} onBack={navigation.goBack} />}>
      <Section title={t('preferences.display')}>
        <DisplayCard />
      </Section>
      <Section title={t('preferences.notifications')}>
        <NotificationsCard />
      </Section>
      <Section title={t('profile.account')}>
        <Card isFlush>
          <List>
            <ListRow
              icon={KeyRound}
              title={t('passkeys.title')}
              subtitle={t('passkeys.hint')}
              onPress={() => navigation.navigate('Passkeys')}
            />
            <ExportRow />
            <ListRow
              icon={LogOut}
              title={t('signOut.action')}
              subtitle={email}
              onPress={() => navigation.navigate('SignOut')}
            />
            <ListRow
              icon={Trash}
              title={t('deletion.title')}
              subtitle={t('deletion.hint')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </List>
        </Card>
      </Section>
      <Section title={t('preferences.about')}>
        <Card isFlush>
          <List>
            <ListRow icon={ShieldCheck} title={t('preferences.privacy')} onPress={openPrivacy} />
            <ListRow icon={FileText} title={t('preferences.terms')} onPress={openTerms} />
            <ListRow
              icon={Scale}
              title={t('licences.title')}
              onPress={() => navigation.navigate('Licences')}
            />
          </List>
        </Card>
      </Section>
    </Screen>
  );
}
