import { addDays, getWeekStartDate } from '@peakward/training';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { describeRefusalBriefly } from '../../coach';
import { IconButton } from '../../components/Button';
import { FitBadge } from '../../components/FitBadge';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { formatWeekday } from '../../format';
import { refreshRiderState, selectIsAdaptationLocked, selectPlan, selectToday } from '../../store';
import { SyncStatus } from '../Today/SyncStatus';
import { DayStrip } from './DayStrip';
import { EnteredRaceCard } from './EnteredRaceCard';
import { LockedRaces } from './LockedRaces';
import { PastRaces } from './PastRaces';
import { RaceCalendar } from './RaceCalendar';
import { formatWeekRange } from './raceText';
import { RoomBanner } from './RoomBanner';
import { selectRaceRoom } from './selectRaceRoom';

/**
 * The week's room for racing, the platform's events by day, and past races.
 *
 * @param {{ navigation: object, route: { params?: { date: string } } }} props `date` is the selected
 *   day, so that a refusal can lead to another week.
 */
export function RacesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const isLocked = useSelector(selectIsAdaptationLocked);
  const { endDate } = useSelector(selectPlan);
  const date = route.params?.date > today ? route.params.date : today;
  const room = useSelector((state) => selectRaceRoom(state, date));
  const { weekStartDate, days, races } = room;
  const day = days.find((other) => other.date === date);
  const isCurrentWeek = weekStartDate === getWeekStartDate(today);
  const selectDate = (nextDate) => navigation.setParams({ date: nextDate });

  const eyebrow = isCurrentWeek
    ? t('races.eyebrow')
    : t('races.eyebrowWeek', { range: formatWeekRange(weekStartDate) });
  const headerButtons = (
    <>
      <IconButton
        icon={ChevronLeft}
        label={t('races.previousWeek')}
        isDisabled={isCurrentWeek}
        onPress={() => selectDate(addDays(date, -7))}
      />
      <IconButton
        icon={ChevronRight}
        label={t('races.nextWeek')}
        isDisabled={addDays(weekStartDate, 7) > endDate}
        onPress={() => selectDate(addDays(date, 7))}
      />
      <IconButton
        icon={Plus}
        label={t('races.addByHand')}
        onPress={() => navigation.navigate('AddRace', { date })}
      />
    </>
  );

  return (
    <Screen
      isAboveTabBar
      onRefresh={() => dispatch(refreshRiderState())}
      header={
        <>
          <TabHeader eyebrow={eyebrow} title={t('races.title')}>
            {isLocked ? null : headerButtons}
          </TabHeader>
          <SyncStatus />
        </>
      }
    >
      <RoomBanner room={room} onShowWeek={isLocked ? undefined : selectDate} />
      {races.map((race) => (
        <EnteredRaceCard key={race.id} race={race} />
      ))}
      {isLocked ? (
        <LockedRaces />
      ) : (
        <>
          <DayStrip days={days} today={today} value={date} onChange={selectDate} />
          {day.refusal && !room.refusal ? <DayRefusal day={day} /> : null}
          <RaceCalendar day={day} />
          <PastRaces />
        </>
      )}
    </Screen>
  );
}

// The banner speaks for the week, so a day that is ruled out in a week with room needs its own word.
function DayRefusal({ day: { date, refusal } }) {
  const { t } = useTranslation();
  const label = t('races.calendar.dayRefused', {
    weekday: formatWeekday(date),
    reason: describeRefusalBriefly(refusal),
  });
  return (
    <Row>
      <FitBadge fit={{ isAllowed: false, label }} />
    </Row>
  );
}
