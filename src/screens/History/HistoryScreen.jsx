import { getHistoryStartDate } from '@peakward/training';
import FileUp from 'lucide-react-native/icons/file-up';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { api } from '../../api';
import { Button, IconButton } from '../../components/Button';
import { DateGutter } from '../../components/DateGutter';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { MessageState } from '../../components/MessageState';
import { Screen, useRefreshProps } from '../../components/Screen';
import { ICON_BY_SPORT } from '../../components/sportIcons';
import { Stack } from '../../components/Stack';
import {
  refreshRiderState,
  selectActivities,
  selectOptimisticCommands,
  selectPlan,
  selectRider,
} from '../../store';
import { spacing } from '../../theme';
import { ActivityCard } from '../Activity/ActivityCard';
import { PagedList } from '../Loading/PagedList';
import { groupByWeek } from './groupByWeek';
import { RecentWeeksCard } from './RecentWeeksCard';
import { WeekHeading } from './WeekHeading';

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;

/**
 * Every ride, by week. The plan's own rides come from the phone's cache, so they show offline;
 * older ones are paged from the server.
 *
 * @param {{ navigation: object }} props
 */
export function HistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { today, sport } = useSelector(selectRider);
  const cachedActivities = useSelector(selectActivities);
  const optimisticCommands = useSelector(selectOptimisticCommands);
  const beforeDate = getHistoryStartDate(useSelector(selectPlan));
  const query = api.endpoints.activityPages.useInfiniteQuery({ beforeDate });
  const refreshProps = useRefreshProps(() => dispatch(refreshRiderState()));
  const openImport = () => navigation.navigate('Import');

  const rows = useMemo(() => {
    const deletedIds = optimisticCommands
      .filter(({ operationId }) => operationId === 'deleteActivity')
      .map(({ pathParams }) => pathParams.activityId);
    const olderActivities = (query.data?.pages ?? [])
      .flatMap((page) => page.activities)
      .filter(({ id }) => !deletedIds.includes(id));
    return groupByWeek([
      ...cachedActivities.filter(({ date }) => date >= beforeDate),
      ...olderActivities,
    ]);
  }, [cachedActivities, beforeDate, query.data, optimisticCommands]);

  function renderRow({ item }) {
    if (item.type === 'week') return <WeekHeading week={item} />;
    const { activity, isFirstOfDay } = item;
    return (
      <View style={styles.ride}>
        <DateGutter
          date={activity.date}
          isToday={activity.date === today}
          isDateHidden={!isFirstOfDay}
        >
          <ActivityCard activity={activity} />
        </DateGutter>
      </View>
    );
  }

  return (
    <Screen
      hasOwnList
      header={
        <BackHeader
          title={t('rides.history')}
          onBack={navigation.goBack}
          action={<IconButton icon={FileUp} label={t('import.open')} onPress={openImport} />}
        />
      }
    >
      <PagedList
        query={query}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        ListHeaderComponent={
          <Stack gap="md" style={rows.length === 0 ? styles.headerWithoutRows : null}>
            <Headline titleKey="rides.headline" />
            <RecentWeeksCard />
          </Stack>
        }
        ListEmptyComponent={
          <MessageState
            icon={ICON_BY_SPORT[sport]}
            title={t('rides.emptyTitle')}
            body={t('rides.emptyBody')}
          >
            <Button icon={FileUp} label={t('import.open')} onPress={openImport} />
          </MessageState>
        }
        {...refreshProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  ride: { paddingBottom: spacing.sm },
  headerWithoutRows: { paddingBottom: spacing.md },
});
