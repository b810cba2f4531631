import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { List, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { formatDayRange, getWeekdayNames, WEEKDAYS_FROM_MONDAY } from '../../format';
import { findRangeOn, getRangeEndDate } from '../../plan/dateRanges';
import { selectIsGoalAhead, selectPlan, selectRider } from '../../store';
import { describeGoal } from '../Taper/taperText';

/**
 * What the plan is built around: the goal, the normal week, time off and illness.
 *
 * @param {{ navigation: object }} props
 */
export function PlanSettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const rider = useSelector(selectRider);
  const { settings, timeOff, illnesses } = useSelector(selectPlan);
  const isGoalAhead = useSelector(selectIsGoalAhead);
  const illness = findRangeOn(illnesses, rider.today);
  const days = WEEKDAYS_FROM_MONDAY.filter((weekday) => settings.availableDays.includes(weekday))
    .map((weekday) => getWeekdayNames(weekday).short)
    .join(', ');

  return (
    <Screen header={<BackHeader title={t('settings.title')} onBack={navigation.goBack} />}>
      <Headline titleKey="settings.headline" body={t('settings.body')} />
      <Card isFlush>
        <List>
          {isGoalAhead ? (
            <ListRow
              icon={Flag}
              title={settings.goalEvent.name}
              subtitle={describeGoal(settings.goalEvent, rider)}
              onPress={() => navigation.navigate('EditPlan', { section: 'goal' })}
            />
          ) : null}
          <ListRow
            icon={CalendarDays}
            title={t('settings.week')}
            subtitle={t('settings.weekSummary', { hours: settings.hoursPerWeek, days })}
            onPress={() => navigation.navigate('EditPlan', { section: 'week' })}
          />
        </List>
      </Card>
      <Card isFlush>
        <List>
          {timeOff
            .filter((range) => getRangeEndDate(range) >= rider.today)
            .map((range) => (
              <ListRow
                key={range.startDate}
                icon={Plane}
                title={t('timeOff.label')}
                subtitle={formatDayRange(range.startDate, getRangeEndDate(range))}
                onPress={() => navigation.navigate('TimeOff', range)}
              />
            ))}
          <ListRow
            icon={Plus}
            title={t('timeOff.add')}
            subtitle={t('timeOff.addHint')}
            onPress={() => navigation.navigate('TimeOff')}
          />
          <ListRow
            icon={Thermometer}
            title={t(illness ? 'illness.stillIll' : 'illness.report')}
            subtitle={t('illness.reportHint')}
            onPress={() => navigation.navigate('Illness', { illness })}
          />
        </List>
      </Card>
      <Card isFlush>
        <ListRow
          icon={Target}
          title={t('settings.newGoal')}
          subtitle={t('settings.newGoalHint')}
          onPress={() => navigation.navigate('NextGoal')}
        />
      </Card>
    </Screen>
  );
}
