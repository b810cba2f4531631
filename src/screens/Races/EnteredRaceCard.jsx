import { getWeekday } from '@peakward/training';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getSessionTitle } from '../../coach';
import { Badge } from '../../components/Badge';
import { formatDuration, getWeekdayNames } from '../../format';
import { formatStartTime } from '../../plan/raceTimes';
import { selectRider } from '../../store';
import { EventCard } from './EventCard';
import { describeRace } from './raceText';

/**
 * A race that is in the plan.
 *
 * @param {{ race: import('@peakward/training').Session }} props
 */
export function EnteredRaceCard({ race }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { units } = useSelector(selectRider);
  const details = [
    race.raceEntry && describeRace(race.raceEntry, units),
    formatDuration(race.durationS),
  ];
  const status = t(race.status === 'done' ? 'session.status.done' : 'races.calendar.inPlan');
  return (
    <EventCard
      time={getWeekdayNames(getWeekday(race.date)).short}
      timeCaption={formatStartTime(race)}
      name={getSessionTitle(race)}
      details={details.filter(Boolean).join(' · ')}
      badge={<Badge tone="good" icon={Check} label={status} />}
      icon={ChevronRight}
      onPress={() => navigation.navigate('Session', { sessionId: race.id })}
    />
  );
}
