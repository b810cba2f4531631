import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import licences from './licences.json';

/**
 * The open-source packages that the app is built from.
 *
 * @param {{ navigation: object }} props
 */
export function LicencesScreen({ navigation }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [openPackage, setOpenPackage] = useState(null);
  return (
    <>
      <Screen
        hasOwnList
        header={<BackHeader title={t('licences.title')} onBack={navigation.goBack} />}
      >
        <FlashList
          data={licences.packages}
          keyExtractor={({ name }) => name}
          contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottom }}
          ListHeaderComponent={<Headline titleKey="licences.headline" body={t('licences.body')} />}
          renderItem={({ item }) => (
            <ListRow
              title={item.name}
              subtitle={item.licence}
              onPress={() => setOpenPackage(item)}
            />
          )}
        />
      </Screen>
      {openPackage ? (
        <Sheet
          eyebrow={openPackage.licence}
          title={openPackage.name}
          body={openPackage.notice}
          onClose={() => setOpenPackage(null)}
        >
          <Text variant="caption" color="secondary">
            {licences.texts[openPackage.textIndex] ?? t('licences.noText', openPackage)}
          </Text>
        </Sheet>
      ) : null}
    </>
  );
}
