import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/Button';
import { DateGutter } from '../../components/DateGutter';
import { FitBadge } from '../../components/FitBadge';
import { RestDayRow } from '../../components/RestDayRow';
import { SessionCard } from '../../components/SessionCard';
import { THUMBNAIL_SIZE } from '../../components/SessionThumbnail';
import { Stack } from '../../components/Stack';
import { formatDay } from '../../format';
import { checkMove } from '../../plan/checkMove';
import { useSessionWithEstimate } from '../../plan/useSessionWithEstimate';
import { selectPlan, selectPlanContext } from '../../store';
import { createStylesHook, radii, spacing } from '../../theme';
import { ActivityCard } from '../Activity/ActivityCard';

function GoalCard({ session, ...cardProps }) {
  return <SessionCard session={useSessionWithEstimate(session)} {...cardProps} />;
}

// Only the goal's row pays for the estimate's query and subscriptions.
function DaySessionCard(props) {
  return props.session.role === 'goalEvent' ? <GoalCard {...props} /> : <SessionCard {...props} />;
}

/**
 * One day of the plan. While a session is dragged, it says whether that session fits here.
 *
 * @type {import('react').FC<{ day: import('./selectPlanItems').DayItem, draggedSession?: object, isDropTarget: boolean }>}
 */
export const DayRow = memo(function DayRow({ day, draggedSession, isDropTarget }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const plan = useSelector(selectPlan);
  const context = useSelector(selectPlanContext);
  const { date, entries, unplannedRides, isTimeOff } = day;
  const isOrigin = draggedSession?.date === date;
  const fit =
    draggedSession && !isOrigin
      ? checkMove(plan, { sessionId: draggedSession.id, date }, context)
      : null;
  const isPast = date < context.today;

  return (
    <View
      style={[
        styles.row,
        isOrigin && styles.origin,
        isDropTarget && fit && (fit.isAllowed ? styles.allowed : styles.refused),
      ]}
    >
      <DateGutter date={date} isToday={date === context.today}>
        <Stack gap="sm" style={draggedSession ? styles.inert : null}>
          {entries.map(({ session, activity }, index) => (
            <DaySessionCard
              key={index}
              session={session}
              activity={activity}
              {...(fit && { accessory: <View style={styles.fitSpace} /> })}
              onPress={
                draggedSession
                  ? undefined
                  : () => navigation.navigate('Session', { sessionId: session.id })
              }
            />
          ))}
          {unplannedRides.map((activity, index) => (
            <ActivityCard isDone key={index} activity={activity} />
          ))}
          {entries.length + unplannedRides.length === 0 ? (
            <RestDayRow label={t(isTimeOff ? 'timeOff.label' : 'plan.restDay')}>
              {draggedSession || (isTimeOff && !isPast) ? null : (
                <IconButton
                  variant="quiet"
                  icon={Plus}
                  label={t(isPast ? 'plan.addRideOn' : 'plan.addSessionOn', {
                    day: formatDay(date),
                  })}
                  onPress={() => navigation.navigate(isPast ? 'AddRide' : 'AddSession', { date })}
                />
              )}
            </RestDayRow>
          ) : null}
        </Stack>
      </DateGutter>
      {fit ? (
        <View style={styles.fit}>
          <FitBadge fit={fit} />
        </View>
      ) : null}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: {
    marginHorizontal: spacing.sm,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: colors.transparent,
  },
  origin: { borderColor: colors.muted, borderStyle: 'dashed' },
  allowed: { borderColor: colors.good },
  refused: { borderColor: colors.caution },
  fitSpace: { width: THUMBNAIL_SIZE.width },
  inert: { pointerEvents: 'none' },
  // An overlay, because a row that changed height would move the days under the finger.
  fit: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 14,
    maxWidth: '55%',
    justifyContent: 'center',
  },
}));
