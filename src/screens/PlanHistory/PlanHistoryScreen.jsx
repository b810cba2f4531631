import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { api } from '../../api';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { selectIsOnline, selectPendingCommands, selectPlanId } from '../../store';
import { spacing } from '../../theme';
import { SyncStatus } from '../Today/SyncStatus';
import { QueryFallback } from './QueryFallback';
import { VersionRow } from './VersionRow';

/**
 * Every version of the plan with its cause, newest first. The server keeps them.
 *
 * @param {{ navigation: object }} props
 */
export function PlanHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const planId = useSelector(selectPlanId);
  const isOnline = useSelector(selectIsOnline);
  const hasPendingCommands = useSelector(selectPendingCommands).length > 0;
  const [fetchVersions, query] = api.endpoints.listPlanVersions.useLazyQuery();
  const { data, error, isFetching } = query;
  const refetch = () => fetchVersions({ planId });

  // A version exists only once its command has synced, so the list reloads when the outbox drains.
  useEffect(() => {
    if (isOnline) fetchVersions({ planId });
  }, [fetchVersions, planId, isOnline, hasPendingCommands]);

  function fetchOlderVersions() {
    if (data?.nextBeforeVersion && !isFetching) {
      fetchVersions({ planId, beforeVersion: data.nextBeforeVersion });
    }
  }

  return (
    <Screen
      hasOwnList
      header={<BackHeader title={t('history.title')} onBack={navigation.goBack} />}
    >
      <FlashList
        data={data?.versions}
        keyExtractor={({ version }) => String(version)}
        renderItem={({ item }) => (
          <VersionRow
            version={item}
            onPress={() => navigation.navigate('PlanVersion', { version: item.version })}
          />
        )}
        onEndReached={fetchOlderVersions}
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: insets.bottom + spacing.lg,
        }}
        ListHeaderComponent={
          <Stack gap="md" style={styles.header}>
            <Headline titleKey="history.headline" body={t('history.body')} />
            {data ? <SyncStatus /> : null}
          </Stack>
        }
        ListFooterComponent={
          !data || error || data.nextBeforeVersion ? (
            <QueryFallback query={{ error, isFetching, refetch }} />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.xs, paddingBottom: spacing.lg } });
