import FileUp from 'lucide-react-native/icons/file-up';
import Link from 'lucide-react-native/icons/link';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { List, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { selectRecoveryConsentId } from '../../store';
import { HealthStoreCard } from '../Connections/HealthStoreCard';
import { PrivacyCard } from './PrivacyCard';
import { useSwitchOff } from './useSwitchOff';

/**
 * Where recovery data comes from, its terms, and the switch.
 *
 * @param {{ navigation: object }} props
 */
export function RecoverySettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const isEnabled = useSelector(selectRecoveryConsentId) !== null;
  const { switchCard, switchOffSheet } = useSwitchOff();

  useEffect(() => {
    if (!isEnabled) navigation.popTo('Recovery');
  }, [isEnabled, navigation]);

  return (
    <>
      <Screen
        header={<BackHeader title={t('recovery.sources.title')} onBack={navigation.goBack} />}
      >
        <Headline titleKey="recovery.sources.headline" body={t('recovery.sources.body')} />
        <HealthStoreCard scope="recovery" />
        <Card isFlush>
          <List>
            <ListRow
              icon={Link}
              title={t('recovery.sources.platform')}
              subtitle={t('recovery.sources.platformHint')}
              onPress={() => navigation.navigate('Connections')}
            />
            <ListRow
              icon={FileUp}
              title={t('recovery.sources.file')}
              subtitle={t('recovery.sources.fileHint')}
              onPress={() => navigation.navigate('RecoveryImport')}
            />
          </List>
        </Card>
        {switchCard}
        <PrivacyCard />
      </Screen>
      {switchOffSheet}
    </>
  );
}
