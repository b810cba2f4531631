import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getKindLabel } from '../../coach';
import { Badge } from '../../components/Badge';
import { formatDuration, formatWeekday, toInstant, toLocalTime } from '../../format';
import { useServices } from '../../platform/services';
import { selectRider } from '../../store';
import { CalendarNotice } from './CalendarNotice';
import { EventCard } from './EventCard';
import { filterEvents, findFittingKind, NO_FILTERS } from './eventFilters';
import { FilterChips } from './FilterChips';
import { describeRace } from './raceText';
import { ShortList } from './ShortList';

const INITIAL_EVENT_COUNT = 5;

// Compares instants, since converting each of thousands of events to a local date is slow.
function listEventsOn(events, date, nowMs) {
  const firstMs = Math.max(nowMs, Date.parse(toInstant(date, '00:00')));
  const lastMs = Date.parse(toInstant(date, '23:59:59'));
  return events.filter(({ start }) => Date.parse(start) >= firstMs && Date.parse(start) <= lastMs);
}

/**
 * The filters, and the events that are still to start on one day.
 *
 * @param {{ events: import('./eventFilters').RaceEvent[], day: import('./eventFilters').RaceDay }} props
 */
export function DayEvents({ events, day }) {
  const { date, session } = day;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { today, units } = useSelector(selectRider);
  const [filters, setFilters] = useState(NO_FILTERS);
  const categories = [...new Set(events.map(({ category }) => category).filter(Boolean))].sort();
  const dayEvents = listEventsOn(events, date, clock.now()).filter(
    ({ externalId }) => externalId !== session?.raceEntry?.externalEventId,
  );
  const matchingEvents = filterEvents(dayEvents, filters, day);

  function renderFitBadge(kind) {
    const key = date === today ? 'races.calendar.fitsToday' : 'races.calendar.fitsDay';
    return <Badge label={t(key, { kind: getKindLabel(kind), weekday: formatWeekday(date) })} />;
  }

  function renderEvent(event) {
    const time = toLocalTime(event.start);
    const fittingKind = findFittingKind(event, day);
    return (
      <EventCard
        key={event.externalId}
        time={time}
        timeCaption={formatDuration(event.durationS)}
        name={event.name}
        details={describeRace(event, units)}
        badge={fittingKind ? renderFitBadge(fittingKind) : null}
        icon={Plus}
        hint={t('races.calendar.add', { name: event.name, time })}
        onPress={() => navigation.navigate('RaceEvent', { event })}
      />
    );
  }

  if (dayEvents.length === 0) return <CalendarNotice state="empty" date={date} />;
  return (
    <>
      <FilterChips filters={filters} categories={categories} onChange={setFilters} />
      {matchingEvents.length === 0 ? (
        <CalendarNotice state="filtered" date={date} onAction={() => setFilters(NO_FILTERS)} />
      ) : null}
      <ShortList
        key={date}
        items={matchingEvents}
        initialCount={INITIAL_EVENT_COUNT}
        renderItem={renderEvent}
      />
    </>
  );
}
