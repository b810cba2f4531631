import { useNavigation, useRoute } from '@react-navigation/native';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getSessionTitle } from '../../coach';
import { Button } from '../../components/Button';
import { Row, Stack } from '../../components/Stack';
import { useReplan } from '../../hooks/useReplan';
import { isOpenSession } from '../../plan/sessionStatus';
import { selectPlan, selectToday } from '../../store';
import { SessionActions } from '../Session/SessionActions';

/** @import { Session } from '@peakward/training' */

const SECONDARY = { fill: true, isCompact: true, variant: 'secondary' };

/**
 * What the rider can do with a race, given its status and date.
 *
 * @param {{ race: Session, pendingWarmup: Session | null }} props
 */
export function RaceActions({ race, pendingWarmup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const activityId = useSelector(selectPlan).activityIdBySessionId[race.id];
  // The race's own screen has nothing left to show once the race is removed.
  const replan = useReplan({ closes: useRoute().name === 'Session' ? 'sheet' : undefined });
  const isToday = race.date === today;

  if (activityId) {
    return (
      <Button
        icon={ChartSpline}
        label={t('races.analysis.title')}
        onPress={() => navigation.navigate('RaceAnalysis', { activityId })}
      />
    );
  }
  if (!isOpenSession(race)) return <SessionActions session={race} />;
  return (
    <Stack gap="sm">
      {isToday && pendingWarmup ? (
        <Button
          icon={Play}
          label={t('races.entry.rideWarmup')}
          onPress={() => navigation.navigate('RideSetup', { sessionId: pendingWarmup.id })}
        />
      ) : null}
      <Row gap="sm" wrap>
        {isToday ? (
          <Button
            {...SECONDARY}
            icon={Check}
            label={t('session.markDone')}
            onPress={() => navigation.navigate('AddRide', { sessionId: race.id })}
          />
        ) : null}
        <Button
          {...SECONDARY}
          icon={X}
          label={t('races.entry.remove')}
          accessibilityLabel={t('races.entry.removeLabel', { name: getSessionTitle(race) })}
          onPress={() => replan({ type: 'removeRace', raceId: race.raceEntryId })}
        />
      </Row>
    </Stack>
  );
}
