import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { selectRider } from '../../store';
import { describeRoom, formatWeekRange } from './raceText';

/**
 * Says whether the week has room for another race, and leads to the next week that has.
 *
 * @param {{ room: import('./raceText').RaceRoom, onShowWeek?: (date: string) => void }} props
 */
export function RoomBanner({ room, onShowWeek }) {
  const { t } = useTranslation();
  const text = describeRoom(room, useSelector(selectRider));
  const { refusal, nextWeekStartDate, nextWeekBestDate } = room;
  if (!refusal) return <Banner tone="good" icon={CircleCheck} {...text} />;
  return (
    <Banner tone="caution" icon={CalendarX} {...text}>
      {nextWeekStartDate && onShowWeek ? (
        <Button
          isCompact
          variant="raised"
          label={t('races.room.showWeek', { range: formatWeekRange(nextWeekStartDate) })}
          onPress={() => onShowWeek(nextWeekBestDate)}
        />
      ) : null}
    </Banner>
  );
}
