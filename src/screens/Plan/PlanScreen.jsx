import { getWeekStartDate } from '@peakward/training';
import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/Button';
import { TabHeader } from '../../components/Header';
import { Screen, useRefreshProps } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useReplan } from '../../hooks/useReplan';
import {
  refreshRiderState,
  selectIsGoalAhead,
  selectPlanId,
  selectSeasonWeeks,
  selectToday,
  selectWeeks,
} from '../../store';
import { spacing } from '../../theme';
import { SyncStatus } from '../Today/SyncStatus';
import { DayRow } from './DayRow';
import { DragPreview } from './DragPreview';
import { selectPlanItems } from './selectPlanItems';
import { useSessionDrag } from './useSessionDrag';
import { WeekHeading } from './WeekHeading';
import { WeekPicker } from './WeekPicker';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60, minimumViewTime: 0 };
const CONTENT_STYLE = { paddingBottom: spacing.lg };

const getItemKey = (item) => `${item.type}:${item.date}`;
const getItemType = (item) => item.type;

/**
 * The season, week by week. Tap a session to open it, or long-press to move it.
 *
 * @param {{ navigation: object }} props
 */
export function PlanScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const replan = useReplan();
  const today = useSelector(selectToday);
  const planId = useSelector(selectPlanId);
  const items = useSelector(selectPlanItems);
  const seasonWeeks = useSelector(selectSeasonWeeks);
  const allWeeks = useSelector(selectWeeks);
  const isGoalAhead = useSelector(selectIsGoalAhead);
  const refreshProps = useRefreshProps(() => dispatch(refreshRiderState()));
  const listRef = useRef(null);
  const currentStartDate = getWeekStartDate(today);
  const [visibleStartDate, setVisibleStartDate] = useState(currentStartDate);

  // A new plan, week or rollover starts the list again at the current week. That waits for focus, as
  // a hidden list cannot measure its rows and would land on another week.
  const isFocused = useIsFocused();
  const currentListKey = `${planId}:${allWeeks[0].startDate}:${currentStartDate}`;
  const [listKey, setListKey] = useState(currentListKey);
  if (isFocused && listKey !== currentListKey) setListKey(currentListKey);

  const findWeekIndex = (startDate) =>
    Math.max(
      0,
      items.findIndex((item) => item.date >= startDate),
    );
  const scrollToWeek = (startDate) =>
    listRef.current.scrollToIndex({ index: findWeekIndex(startDate), animated: false });
  const scrollToCurrentWeek = useEffectEvent(
    () => navigation.isFocused() && scrollToWeek(currentStartDate),
  );
  useEffect(() => navigation.addListener('tabPress', () => scrollToCurrentWeek()), [navigation]);

  function dropSession(session, date) {
    if (date === session.date) navigation.navigate('Move', { sessionId: session.id });
    else replan({ type: 'moveSession', sessionId: session.id, date });
  }
  const { gesture, touchY, drag } = useSessionDrag({ listRef, items, today, onDrop: dropSession });

  function renderItem({ item }) {
    if (item.type === 'week') return <WeekHeading week={item.week} today={today} />;
    return (
      <DayRow
        day={item}
        draggedSession={drag?.session}
        isDropTarget={drag?.targetDate === item.date}
      />
    );
  }

  function trackVisibleWeek({ viewableItems: [first] }) {
    if (first?.item) setVisibleStartDate(first.item.week.startDate);
  }

  const weekIndex = seasonWeeks.findIndex((week) => week.startDate === visibleStartDate);
  const eyebrow =
    weekIndex < 0
      ? t('plan.afterGoal')
      : t('plan.eyebrow', {
          phase: t(`common.phase.${seasonWeeks[weekIndex].phase}`),
          week: weekIndex + 1,
          weekCount: seasonWeeks.length,
        });

  return (
    <Screen
      hasOwnList
      isAboveTabBar
      header={
        <>
          <TabHeader eyebrow={eyebrow} title={t('plan.title')}>
            <IconButton
              icon={History}
              label={t('history.title')}
              onPress={() => navigation.navigate('PlanHistory')}
            />
            <IconButton
              icon={SlidersHorizontal}
              label={t('settings.title')}
              onPress={() => navigation.navigate('PlanSettings')}
            />
          </TabHeader>
          <SyncStatus />
          <WeekPicker
            weeks={isGoalAhead ? seasonWeeks : allWeeks}
            currentStartDate={currentStartDate}
            selectedStartDate={visibleStartDate}
            onSelect={scrollToWeek}
          />
        </>
      }
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Stack fill collapsable={false}>
          <FlashList
            key={listKey}
            ref={listRef}
            data={items}
            renderItem={renderItem}
            keyExtractor={getItemKey}
            getItemType={getItemType}
            initialScrollIndex={findWeekIndex(currentStartDate)}
            viewabilityConfig={VIEWABILITY_CONFIG}
            onViewableItemsChanged={trackVisibleWeek}
            contentContainerStyle={CONTENT_STYLE}
            {...refreshProps}
          />
          {drag ? <DragPreview session={drag.session} touchY={touchY} /> : null}
        </Stack>
      </GestureDetector>
    </Screen>
  );
}
