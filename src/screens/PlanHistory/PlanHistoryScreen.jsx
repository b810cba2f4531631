import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { api } from '../../api';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { selectPlanId } from '../../store';
import { spacing } from '../../theme';
import { PagedList } from '../Loading/PagedList';
import { SyncStatus } from '../Today/SyncStatus';
import { VersionRow } from './VersionRow';

/**
 * Every version of the plan with its cause, newest first. The server keeps them.
 *
 * @param {{ navigation: object }} props
 */
export function PlanHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const planId = useSelector(selectPlanId);
  const query = api.endpoints.planVersionPages.useInfiniteQuery({ planId });

  return (
    <Screen
      hasOwnList
      header={<BackHeader title={t('history.title')} onBack={navigation.goBack} />}
    >
      <PagedList
        query={query}
        data={query.data?.pages.flatMap((page) => page.versions)}
        keyExtractor={({ version }) => String(version)}
        renderItem={({ item }) => (
          <VersionRow
            version={item}
            onPress={() => navigation.navigate('PlanVersion', { version: item.version })}
          />
        )}
        ListHeaderComponent={
          <Stack gap="md" style={styles.header}>
            <Headline titleKey="history.headline" body={t('history.body')} />
            {query.data ? <SyncStatus /> : null}
          </Stack>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.xs, paddingBottom: spacing.lg } });
