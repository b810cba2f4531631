import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TextField } from '../../components/Field';
import { BackHeader } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { MessageState } from '../../components/MessageState';
import { Screen } from '../../components/Screen';
import { searchCities } from '../../games/pin';
import { spacing } from '../../theme';

/**
 * Places a Secret Stage's pin without the map: with a screen reader, or without map tiles.
 *
 * @param {{ navigation: object, route: { params: { runId: string } } }} props
 */
export function CityPickerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');

  function placePin({ latitude, longitude }) {
    const pin = { latitude, longitude };
    navigation.popTo('SecretStage', { runId: route.params.runId, pin, area: pin });
  }

  const header = (
    <>
      <BackHeader title={t('games.cities.title')} onBack={navigation.goBack} />
      <TextField
        label={t('games.cities.search')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
      />
    </>
  );
  return (
    <Screen hasOwnList header={header}>
      <FlashList
        data={searchCities(query)}
        keyExtractor={({ name }) => name}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: city }) => (
          <ListRow title={city.name} subtitle={city.country} onPress={() => placePin(city)} />
        )}
        ListEmptyComponent={
          <MessageState
            icon={SearchX}
            title={t('games.cities.emptyTitle')}
            body={t('games.cities.emptyBody')}
          />
        }
        contentContainerStyle={{ paddingHorizontal: spacing.xl, paddingBottom: insets.bottom }}
      />
    </Screen>
  );
}
