import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { DateGutter } from '../../components/DateGutter';
import { RestDayRow } from '../../components/RestDayRow';
import { SessionCard } from '../../components/SessionCard';
import { Stack } from '../../components/Stack';
import { isOpenSession } from '../../plan/sessionStatus';
import { useSessionWithEstimate } from '../../plan/useSessionWithEstimate';
import { selectPlan, selectRider } from '../../store';
import { ActivityCard } from '../Activity/ActivityCard';
import { selectPlanItems } from '../Plan/selectPlanItems';
import { describeTaperSession } from './taperText';

function TaperEntry({ taper, session, activity }) {
  const navigation = useNavigation();
  const rider = useSelector(selectRider);
  const { goalEvent } = useSelector(selectPlan).settings;
  const subtitle = describeTaperSession(useSessionWithEstimate(session), {
    taper,
    goalEvent,
    rider,
  });
  return (
    <SessionCard
      session={session}
      activity={activity}
      subtitle={isOpenSession(session) ? subtitle : undefined}
      onPress={() => navigation.navigate('Session', { sessionId: session.id })}
    />
  );
}

/**
 * The days of the taper, with the same sessions and rides as the Plan tab.
 *
 * @param {{ taper: object }} props
 */
export function TaperDays({ taper }) {
  const { t } = useTranslation();
  const rider = useSelector(selectRider);
  const { goalEvent } = useSelector(selectPlan).settings;
  const days = useSelector(selectPlanItems).filter(
    ({ type, date }) => type === 'day' && date >= taper.days[0].date && date <= goalEvent.date,
  );

  function renderDay({ date, entries, unplannedRides, isTimeOff }) {
    return (
      <DateGutter key={date} date={date} isToday={date === rider.today}>
        <Stack gap="sm">
          {entries.map((entry) => (
            <TaperEntry key={entry.session.id} taper={taper} {...entry} />
          ))}
          {unplannedRides.map((activity) => (
            <ActivityCard isDone key={activity.id} activity={activity} />
          ))}
          {entries.length + unplannedRides.length === 0 ? (
            <RestDayRow label={t(isTimeOff ? 'timeOff.label' : 'plan.restDay')} />
          ) : null}
        </Stack>
      </DateGutter>
    );
  }

  return <Stack gap="sm">{days.map(renderDay)}</Stack>;
}
