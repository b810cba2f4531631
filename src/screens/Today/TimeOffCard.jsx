import { countDaysBetween } from '@peakward/training';
import { useNavigation } from '@react-navigation/native';
import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { formatDay } from '../../format';
import { useReplan } from '../../hooks/useReplan';
import { getRangeEndDate } from '../../plan/dateRanges';
import { selectToday } from '../../store';
import { DayCard } from './DayCard';

/**
 * Shown during time off, with the ways to change its end.
 *
 * @param {{ timeOff: import('@peakward/training').DateRange }} props
 */
export function TimeOffCard({ timeOff }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const replan = useReplan();
  const today = useSelector(selectToday);
  const { startDate } = timeOff;
  const endTimeOff = () =>
    replan({ type: 'addTimeOff', startDate, dayCount: countDaysBetween(startDate, today) });

  return (
    <DayCard
      icon={Plane}
      title={t('timeOff.awayUntil', { day: formatDay(getRangeEndDate(timeOff)) })}
      body={t('timeOff.awayBody')}
    >
      <Button
        fill
        isCompact
        variant="secondary"
        label={t('timeOff.change')}
        onPress={() => navigation.navigate('TimeOff', timeOff)}
      />
      <Button fill isCompact variant="tinted" label={t('timeOff.backEarly')} onPress={endTimeOff} />
    </DayCard>
  );
}
