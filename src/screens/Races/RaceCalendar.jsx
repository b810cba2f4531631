import { useDispatch, useSelector } from 'react-redux';
import { api, describeApiError } from '../../api';
import { Skeleton } from '../../components/Skeleton';
import { useTask } from '../../hooks/useTask';
import { linkProvider, selectIsOnline } from '../../store';
import { CalendarNotice } from './CalendarNotice';
import { DayEvents } from './DayEvents';

const EVENT_HEIGHTS = [96, 76];

/**
 * The racing platform's events on one day, or why there is no calendar.
 *
 * @param {{ day: import('./eventFilters').RaceDay }} props
 */
export function RaceCalendar({ day }) {
  const { date } = day;
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const { data, error, isFetching, refetch } = api.endpoints.getRaceCalendar.useQuery();
  const linkTask = useTask();

  if (data?.status === 'linked') return <DayEvents events={data.events} day={day} />;
  if (!isOnline) return <CalendarNotice state="offline" date={date} />;
  if (error && !isFetching) {
    const body = describeApiError(error);
    return <CalendarNotice state="failed" date={date} body={body} onAction={refetch} />;
  }
  if (!data) return <Skeleton heights={EVENT_HEIGHTS} />;
  if (data.status === 'notConfigured') return <CalendarNotice state={data.status} date={date} />;
  return (
    <CalendarNotice
      state={data.status}
      date={date}
      platformName={data.platformName}
      body={linkTask.error ? describeApiError(linkTask.error) : undefined}
      isBusy={linkTask.isBusy || isFetching}
      onAction={() => linkTask.runTask(() => dispatch(linkProvider('racingPlatform')))}
    />
  );
}
